import type { z } from 'zod/v3';

import { gestureBindingsSchema, overlayConfigSchema, panelBarsSchema } from './overlay';
import {
  appRulesSchema,
  brightnessRuleStateSchema,
  schedulesSchema,
  smartSettingsSchema,
  volumeRuleStateSchema,
} from './rules';
import {
  appSettingsSchema,
  entitlementSchema,
  extrasSettingsSchema,
  hearingSettingsSchema,
  soundSettingsSchema,
} from './settings';

export * from './overlay';
export * from './rules';
export { PERCENT_RANGE } from './schemaHelpers';
export * from './settings';

const RECORD_SCHEMAS = {
  appSettings: appSettingsSchema,
  overlayConfig: overlayConfigSchema,
  panelBars: panelBarsSchema,
  gestureBindings: gestureBindingsSchema,
  schedules: schedulesSchema,
  appRules: appRulesSchema,
  smartSettings: smartSettingsSchema,
  hearingSettings: hearingSettingsSchema,
  soundSettings: soundSettingsSchema,
  extrasSettings: extrasSettingsSchema,
  entitlement: entitlementSchema,
  volumeRuleState: volumeRuleStateSchema,
  brightnessRuleState: brightnessRuleStateSchema,
};

export type RecordName = keyof typeof RECORD_SCHEMAS;
export type Records = { [Name in RecordName]: z.infer<(typeof RECORD_SCHEMAS)[Name]> };

export const RECORD_NAMES = Object.keys(RECORD_SCHEMAS) as RecordName[];

/** Accepts any `value`: an invalid field takes its default and an invalid list item is dropped. */
export function parseRecord<Name extends RecordName>(name: Name, value: unknown): Records[Name] {
  return RECORD_SCHEMAS[name].parse(value) as Records[Name];
}

export const DEFAULT_RECORDS = {
  ...Object.fromEntries(RECORD_NAMES.map((name) => [name, parseRecord(name, undefined)])),
  hearingSettings: parseRecord('hearingSettings', { childLimitOn: false }),
} as Records;
