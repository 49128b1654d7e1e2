import {
  DEFAULT_RECORDS,
  type Entitlement,
  parseRecord,
  RECORD_NAMES,
  type RecordName,
} from '../../src/domain/records';
import { getStorageKey, serializeRecord } from '../../src/store/persistence';
import { type BillingMode, createFakeBilling } from '../billing.fake';
import { createFakePhone, type FakePhoneOptions } from '../native.fake';
import { createFakeStorage } from './storage';

export interface EnvironmentOptions extends FakePhoneOptions {
  billingMode?: BillingMode;
  /** Partial records over the defaults. Entitlement times may be ISO strings. */
  records?: Partial<Record<RecordName, object>>;
}

function parseEntitlement(seed: object, now: number): Entitlement {
  const entries = Object.entries(seed).map(([field, value]: [string, unknown]) => {
    const isIsoTime = field !== 'status' && typeof value === 'string';
    return [field, isIsoTime ? Date.parse(value.endsWith('Z') ? value : `${value}Z`) : value];
  });
  const entitlement = parseRecord('entitlement', Object.fromEntries(entries));
  if (entitlement.status === 'free') return entitlement;
  return { ...entitlement, verifiedAt: entitlement.verifiedAt ?? now };
}

export type Environment = ReturnType<typeof createEnvironment>;

/** A phone, its storage and a store account that agrees with the seeded entitlement. */
export function createEnvironment(options: EnvironmentOptions) {
  const phone = createFakePhone(options);
  const getNow = () => phone.clock.read().now;
  const billing = createFakeBilling({ getNow, startTimer: phone.clock.startTimer });
  const storage = createFakeStorage();
  const records = { ...options.records };

  billing.state.mode = options.billingMode ?? 'succeed';
  if (records.entitlement) {
    const entitlement = parseEntitlement(records.entitlement, getNow());
    records.entitlement = entitlement;
    billing.state.account = { status: entitlement.status, expiresAt: entitlement.expiresAt };
    billing.state.willRenew = false;
  }
  for (const name of RECORD_NAMES) {
    const seed = records[name];
    if (!seed) continue;
    const record = Array.isArray(seed) ? seed : { ...DEFAULT_RECORDS[name], ...seed };
    storage.items.set(getStorageKey(name), serializeRecord(record));
  }
  return { phone, billing, storage };
}
