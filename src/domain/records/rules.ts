import { z } from 'zod/v3';

import {
  createIntegerSchema,
  createListSchema,
  createRecordSchema,
  nullablePercentSchema,
  nullableTimeSchema,
} from './schemaHelpers';

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** A damaged trigger, time or action drops the item: a guessed value would change the volume. */
const scheduleSchema = z.object({
  id: z.string().min(1),
  name: z.string().catch(''),
  trigger: z.enum(['time', 'headphones']),
  start: timeOfDaySchema.default('22:00'),
  end: timeOfDaySchema.default('07:00'),
  /** The weekdays on which the range starts; 0 is Sunday. */
  days: z.array(createIntegerSchema({ min: 0, max: 6 })).default(WEEKDAYS),
  action: z.enum(['setVolume', 'mute', 'restore']),
  volumePct: nullablePercentSchema,
  enabled: z.boolean().catch(true),
});

export type Schedule = z.infer<typeof scheduleSchema>;

/** In order of creation. */
export const schedulesSchema = createListSchema(scheduleSchema, (schedule) => schedule.id);

const appRuleSchema = z.object({
  packageName: z.string().min(1),
  label: z.string().catch(''),
  hide: z.boolean().catch(false),
  volumePct: nullablePercentSchema,
  brightnessPct: nullablePercentSchema,
});

export type AppRule = z.infer<typeof appRuleSchema>;

/** In order of creation. */
export const appRulesSchema = createListSchema(appRuleSchema, (rule) => rule.packageName);

export const smartSettingsSchema = createRecordSchema({
  hideInGames: z.boolean().catch(false),
  hideInVideo: z.boolean().catch(false),
});

const savedVolumeSchema = z.object({
  outputId: z.string(),
  /** The index from before the first rule. */
  index: z.number().int().min(0),
  /** The key of the rule whose level this output has received. */
  appliedRuleKey: z.string().nullable().catch(null),
});

export type SavedVolume = z.infer<typeof savedVolumeSchema>;

export const volumeRuleStateSchema = createRecordSchema({
  savedVolumes: createListSchema(savedVolumeSchema, (saved) => saved.outputId).catch([]),
  overriddenRuleKey: z.string().nullable().catch(null),
  /** The start time of the headphones schedules, for "the latest start wins". */
  headphonesConnectedAt: nullableTimeSchema,
});

export type VolumeRuleState = z.infer<typeof volumeRuleStateSchema>;

export const brightnessRuleStateSchema = createRecordSchema({
  /** The setting from before the first app rule. */
  savedBrightness: z
    .object({ level: z.number().int().min(0), isAutomatic: z.boolean() })
    .nullable()
    .catch(null),
  appliedRuleKey: z.string().nullable().catch(null),
});
