import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { normalizeDigits } from './text';

export const PIN_LENGTH = 4;
export const MAX_PIN_ATTEMPTS = 5;

function normalizePin(pin: string): string {
  return normalizeDigits(pin).trim();
}

/** `salt` must not contain a colon. */
export function hashPin(pin: string, salt: string): string {
  return `${salt}:${bytesToHex(sha256(utf8ToBytes(salt + normalizePin(pin))))}`;
}

export function matchesPin(pin: string, pinHash: string): boolean {
  return hashPin(pin, pinHash.slice(0, pinHash.indexOf(':'))) === pinHash;
}
