import { z } from 'zod/v3';

import { DEFAULT_RECORDS, parseRecord, type RecordName, type Records } from '../domain/records';
import type { KeyValueStorage } from '../services/storage';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ data: z.unknown() });

export function getStorageKey(name: RecordName): string {
  return `azrar.${name}`;
}

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns undefined for damaged text, which every record schema accepts as "all fields invalid". */
function readEnvelope(name: RecordName, text: string): unknown {
  try {
    return envelopeSchema.parse(JSON.parse(text)).data;
  } catch {
    console.warn(`Record ${name} is not a valid envelope`);
    return undefined;
  }
}

/** Rejects if `storage` cannot be read. Damaged content never rejects. */
export async function loadRecord<Name extends RecordName>(
  storage: KeyValueStorage,
  name: Name,
): Promise<Records[Name]> {
  const text = await storage.getItem(getStorageKey(name));
  return text === null ? DEFAULT_RECORDS[name] : parseRecord(name, readEnvelope(name, text));
}

export function saveRecord<Name extends RecordName>(
  storage: KeyValueStorage,
  name: Name,
  record: Records[Name],
): Promise<void> {
  return storage.setItem(getStorageKey(name), serializeRecord(record));
}
