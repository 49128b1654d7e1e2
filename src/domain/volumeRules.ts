import type { Clock, VolumeLevel } from './deviceState';
import type { AppRule, SavedVolume, Schedule, VolumeRuleState } from './records';
import { findActiveSchedule } from './schedules';
import { getLimitIndex, getRequestedIndex, getRuleIndex, type VolumeRequest } from './volumeLevels';

export interface VolumeRule {
  /** Changes with the rule, its run and its level. A new key sets the level again. */
  key: string;
  name: string;
  pct: number;
}

export type VolumeNotice =
  { kind: 'childLimit'; pct: number } | { kind: 'ruleBound'; name: string; pct: number };

export interface VolumeInput {
  state: VolumeRuleState;
  clock: Clock;
  /** Freshly read from the device. */
  level: VolumeLevel;
  schedules: Schedule[];
  foregroundRule: AppRule | undefined;
  limitPct: number | null;
  /** False while a record cannot be read. Rules then neither start nor end. */
  areRecordsLoaded: boolean;
  /** False while `state` is being stored. A rule writes only after its saved volume is safe. */
  isStateStored: boolean;
  /** The user's input, if that is the trigger. */
  request?: VolumeRequest;
}

export interface VolumeDecision {
  /** The index to write, if it differs from the current one. */
  index: number;
  /** The state to keep once the device has `index`. */
  state: VolumeRuleState;
  rule: VolumeRule | null;
  /** The schedule in force, unless an app rule outranks it. */
  scheduleId: string | null;
  notice: VolumeNotice | null;
}

function selectRule(input: VolumeInput, headphonesConnectedAt: number | null) {
  const { foregroundRule } = input;
  if (foregroundRule && foregroundRule.volumePct !== null) {
    const { packageName, label, volumePct } = foregroundRule;
    const rule = { key: `${packageName}:${volumePct}`, name: label, pct: volumePct };
    return { rule, scheduleId: null };
  }
  const active = findActiveSchedule(input.schedules, input.clock, headphonesConnectedAt);
  if (!active) return { rule: null, scheduleId: null };
  const { id, name, action, volumePct } = active.schedule;
  const pct = { setVolume: volumePct, mute: 0, restore: null }[action];
  const rule = pct === null ? null : { key: `${id}:${active.runId}:${pct}`, name, pct };
  return { rule, scheduleId: id };
}

interface RuleStep {
  saved: SavedVolume | undefined;
  /** The level that the rule or the restore sets in this step. */
  index?: number;
}

/** A rule's life on one output: save the index, set the level once, restore the index. */
function getRuleStep(
  { level, areRecordsLoaded, isStateStored }: VolumeInput,
  rule: VolumeRule | null,
  saved: SavedVolume | undefined,
): RuleStep {
  if (!level.isOutputSettled || !areRecordsLoaded) return { saved };
  if (!rule) return { saved: undefined, index: saved?.index };
  if (!saved) {
    return { saved: { outputId: level.outputId, index: level.index, appliedRuleKey: null } };
  }
  if (saved.appliedRuleKey === rule.key || !isStateStored) return { saved };
  return { saved: { ...saved, appliedRuleKey: rule.key }, index: getRuleIndex(rule.pct, level) };
}

function applyBounds(
  requestedIndex: number,
  { level, limitPct }: VolumeInput,
  boundingRule: VolumeRule | null,
): Pick<VolumeDecision, 'index' | 'notice'> {
  const limitIndex = getLimitIndex(limitPct, level);
  if (boundingRule) {
    const { name, pct } = boundingRule;
    const ruleIndex = getRuleIndex(pct, level);
    if (requestedIndex > ruleIndex && ruleIndex < limitIndex) {
      return { index: ruleIndex, notice: { kind: 'ruleBound', name, pct } };
    }
  }
  if (limitPct !== null && requestedIndex > limitIndex) {
    return { index: limitIndex, notice: { kind: 'childLimit', pct: limitPct } };
  }
  return { index: requestedIndex, notice: null };
}

function replaceSavedVolume(
  savedVolumes: SavedVolume[],
  previous: SavedVolume | undefined,
  next: SavedVolume | undefined,
): SavedVolume[] {
  if (next === previous) return savedVolumes;
  const others = savedVolumes.filter((saved) => saved !== previous);
  return next ? [...others, next] : others;
}

/**
 * Decides the media volume, for every trigger. The precedence is child limit, app rule, schedule,
 * user. It depends only on the current values, so a repeated or late event changes nothing.
 */
export function evaluateVolume(input: VolumeInput): VolumeDecision {
  const { state, level, request, clock } = input;
  const headphonesConnectedAt = level.isHeadphones
    ? (state.headphonesConnectedAt ?? clock.now)
    : null;
  const { rule, scheduleId } = selectRule(input, headphonesConnectedAt);
  const saved = state.savedVolumes.find(({ outputId }) => outputId === level.outputId);
  const step = getRuleStep(input, rule, saved);
  const isOverridden = rule !== null && rule.key === state.overriddenRuleKey;
  const isBounding = rule !== null && step.saved?.appliedRuleKey === rule.key && !isOverridden;

  const requestedIndex = request ? getRequestedIndex(request, level) : (step.index ?? level.index);
  const { index, notice } = applyBounds(
    Math.min(requestedIndex, level.maxIndex),
    input,
    isBounding && level.isOutputSettled ? rule : null,
  );
  const isSetByRule = !request && step.index !== undefined;
  return {
    index,
    rule,
    scheduleId,
    notice: isSetByRule ? null : notice,
    state: {
      savedVolumes: replaceSavedVolume(state.savedVolumes, saved, step.saved),
      overriddenRuleKey: isOverridden ? rule.key : null,
      headphonesConnectedAt,
    },
  };
}
