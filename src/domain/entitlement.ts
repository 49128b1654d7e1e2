import type { Entitlement } from './records';
import { DAY_MS } from './time';

const OFFLINE_CACHE_MS = 7 * DAY_MS;
const AD_PASS_MS = DAY_MS;

export type Tier =
  | { kind: 'free' }
  /** `endsAt` is when the tier lapses unless the store confirms it again. */
  | { kind: 'premium' | 'trial' | 'adPass'; endsAt: number };

export function getTier(entitlement: Entitlement, now: number): Tier {
  const { status, expiresAt, verifiedAt, adPassUntil } = entitlement;
  const cacheEndsAt = (verifiedAt ?? -Infinity) + OFFLINE_CACHE_MS;
  const endsAt = status === 'trial' ? Math.min(expiresAt ?? -Infinity, cacheEndsAt) : cacheEndsAt;
  if (status !== 'free' && now < endsAt) return { kind: status, endsAt };
  if (adPassUntil !== null && now < adPassUntil) return { kind: 'adPass', endsAt: adPassUntil };
  return { kind: 'free' };
}

export function grantAdPass(entitlement: Entitlement, now: number): Entitlement {
  return { ...entitlement, adPassUntil: now + AD_PASS_MS };
}

/** Limits the stored times to what `now` allows, so that a clock set back extends nothing. */
export function clampToClock(entitlement: Entitlement, now: number): Entitlement {
  const { verifiedAt, adPassUntil } = entitlement;
  return {
    ...entitlement,
    verifiedAt: verifiedAt === null ? null : Math.min(verifiedAt, now),
    adPassUntil: adPassUntil === null ? null : Math.min(adPassUntil, now + AD_PASS_MS),
  };
}
