import { isPremiumGesture } from './bindings';
import {
  type AppRule,
  BOOST_RANGE,
  DEFAULT_RECORDS,
  type GestureBinding,
  type PanelBarId,
  type Records,
  type Schedule,
} from './records';
import { DEFAULT_STYLE_ID, isPremiumStyle, type StyleId } from './styles';

export const LIST_LIMITS = {
  schedules: { freeCount: 2, maxCount: 100 },
  appRules: { freeCount: 3, maxCount: 500 },
};

export function isPremiumBar(barId: PanelBarId): boolean {
  return barId === 'boost' || barId === 'dimming';
}

/** The settings that are in force, after the tier and the child limit. */
export interface EffectiveSettings {
  styleId: StyleId;
  bindings: GestureBinding[];
  schedules: Schedule[];
  appRules: AppRule[];
  hideInGames: boolean;
  hideInVideo: boolean;
  /** Null while the child limit is off. */
  limitPct: number | null;
  isHearingWarningOn: boolean;
  boostPct: number;
  bands: number[];
  dimPct: number;
  isProximityOn: boolean;
}

function takeActiveItems<Item>(items: Item[], freeCount: number, isPremium: boolean): Item[] {
  return isPremium ? items : items.slice(0, freeCount);
}

/** A lapse changes only this result, never a record, so a renewal brings everything back. */
export function getEffectiveSettings(records: Records, isPremium: boolean): EffectiveSettings {
  const { smartSettings, soundSettings, extrasSettings } = isPremium ? records : DEFAULT_RECORDS;
  const { styleId } = records.overlayConfig;
  const { childLimitOn, maxVolumePct } = records.hearingSettings;
  const enabledSchedules = records.schedules.filter((schedule) => schedule.enabled);
  return {
    styleId: isPremium || !isPremiumStyle(styleId) ? styleId : DEFAULT_STYLE_ID,
    bindings: isPremium
      ? records.gestureBindings
      : records.gestureBindings.filter(({ gesture }) => !isPremiumGesture(gesture)),
    schedules: takeActiveItems(enabledSchedules, LIST_LIMITS.schedules.freeCount, isPremium),
    appRules: takeActiveItems(records.appRules, LIST_LIMITS.appRules.freeCount, isPremium),
    hideInGames: smartSettings.hideInGames,
    hideInVideo: smartSettings.hideInVideo,
    limitPct: childLimitOn ? maxVolumePct : null,
    isHearingWarningOn: isPremium,
    boostPct: childLimitOn ? BOOST_RANGE.min : soundSettings.boostPct,
    bands: soundSettings.bands.map((gainDb) => (childLimitOn ? Math.min(gainDb, 0) : gainDb)),
    dimPct: extrasSettings.extraDimPct,
    isProximityOn: extrasSettings.proximityOff,
  };
}
