import { z } from 'zod/v3';

import { MINUTE_MS } from '../time';
import { createIntegerSchema, createRecordSchema, nullableTimeSchema } from './schemaHelpers';

export const appSettingsSchema = createRecordSchema({
  /** Null follows the system language. */
  language: z.enum(['ar', 'en']).nullable().catch(null),
  onboarded: z.boolean().catch(false),
  lastInterstitialAt: nullableTimeSchema,
  /** True once the user was notified of the current revocation of the overlay permission. */
  isRevocationNotified: z.boolean().catch(false),
});

export type Language = NonNullable<z.infer<typeof appSettingsSchema>['language']>;

export const HEARING_RANGES = {
  thresholdPct: { min: 50, max: 100 },
  warnAfterMin: { min: 5, max: 240 },
  maxVolumePct: { min: 15, max: 100 },
};

export const PIN_LOCKOUT_MS = 5 * MINUTE_MS;

export const hearingSettingsSchema = createRecordSchema({
  thresholdPct: createIntegerSchema({ min: 1, max: 100 }).catch(80),
  warnAfterMin: createIntegerSchema({ min: 1, max: 1440 }).catch(60),
  /** A damaged value fails closed. The first-launch value is in `DEFAULT_RECORDS`. */
  childLimitOn: z.boolean().catch(true),
  maxVolumePct: createIntegerSchema(HEARING_RANGES.maxVolumePct).catch(50),
  /** `salt:hash`, with a hexadecimal SHA-256 hash. */
  pinHash: z
    .string()
    .regex(/^[^:]+:[0-9a-f]{64}$/)
    .nullable()
    .catch(null),
  failedPinCount: z.number().int().min(0).catch(0),
  lockoutRemainingMs: z.number().min(0).max(PIN_LOCKOUT_MS).catch(0),
  /** Fractional, so that short sessions add up. */
  loudMinutesToday: z.number().min(0).catch(0),
  /** The local date, as YYYY-MM-DD, that `loudMinutesToday` belongs to. */
  loudDate: z.string().nullable().catch(null),
  lastWarningAt: nullableTimeSchema,
});

export type HearingSettings = z.infer<typeof hearingSettingsSchema>;

export const BOOST_RANGE = { min: 100, max: 200 };
export const BAND_RANGE = { min: -15, max: 15 };
export const BAND_FREQUENCIES_HZ = [60, 230, 910, 3600, 14000];
export const PRESET_IDS = ['flat', 'bass', 'voice', 'treble', 'rock', 'pop', 'night'] as const;

export const soundSettingsSchema = createRecordSchema({
  boostPct: createIntegerSchema(BOOST_RANGE).catch(BOOST_RANGE.min),
  bands: z
    .array(createIntegerSchema(BAND_RANGE).catch(0))
    .length(BAND_FREQUENCIES_HZ.length)
    .catch(BAND_FREQUENCIES_HZ.map(() => 0)),
  preset: z.enum([...PRESET_IDS, 'custom']).catch('flat'),
});

export type SoundSettings = z.infer<typeof soundSettingsSchema>;

/** Android drops touches that pass through an overlay of more than 80% opacity. */
export const DIM_RANGE = { min: 0, max: 80 };

export const extrasSettingsSchema = createRecordSchema({
  proximityOff: z.boolean().catch(false),
  extraDimPct: createIntegerSchema(DIM_RANGE).catch(0),
});

export const entitlementSchema = createRecordSchema({
  /** The store's answer. The ad pass is independent of it. */
  status: z.enum(['free', 'trial', 'premium']).catch('free'),
  expiresAt: nullableTimeSchema,
  /** When the store last confirmed `status`. */
  verifiedAt: nullableTimeSchema,
  adPassUntil: nullableTimeSchema,
});

export type Entitlement = z.infer<typeof entitlementSchema>;
