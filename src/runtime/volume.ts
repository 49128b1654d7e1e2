import { isSameJson } from '../domain/collections';
import type { VolumeLevel, VolumeStream } from '../domain/deviceState';
import type { Message } from '../domain/messages';
import type { VolumeRuleState } from '../domain/records';
import { getNextBoundary } from '../domain/schedules';
import { getRequestedIndex, type VolumeRequest } from '../domain/volumeLevels';
import { evaluateVolume } from '../domain/volumeRules';
import { selectForegroundRule } from '../store/selectors';
import type { RuntimeContext } from './context';
import type { PopoverController } from './popover';
import type { Scheduler } from './scheduler';

export interface VolumeController {
  /** Applies the user's input. Returns the reason if the level is not the requested one. */
  changeVolume(stream: VolumeStream, request: VolumeRequest): Message | null;
  /** Removes the bound of the active rule until that rule changes. */
  overrideRule(): void;
}

/** The only writer of the device's volume. */
export function startVolume(
  context: RuntimeContext,
  scheduler: Scheduler,
  popover: PopoverController,
): VolumeController {
  const { device, store } = context;
  let pendingSaveCount = 0;
  let isEvaluating = false;

  /** Returns false if the device kept its previous index. */
  function writeIndex(stream: VolumeStream, index: number, level: VolumeLevel): boolean {
    const isChange = index !== level.index;
    const result = isChange ? device.setVolume(stream, (index / level.maxIndex) * 100) : level;
    store.setState({ volumes: { ...store.getState().volumes, [stream]: result } });
    return !isChange || result.index !== level.index;
  }

  async function saveRuleState(ruleState: VolumeRuleState) {
    if (isSameJson(ruleState, store.getState().records.volumeRuleState)) return;
    pendingSaveCount += 1;
    await store.updateRecord('volumeRuleState', ruleState);
    pendingSaveCount -= 1;
    applyRules();
  }

  function evaluate(request?: VolumeRequest): Message | null {
    const state = store.getState();
    const { schedules, limitPct } = state.settings;
    const clock = device.getClock();
    const level = device.getVolume('media');
    const decision = evaluateVolume({
      state: state.records.volumeRuleState,
      clock,
      level,
      schedules,
      limitPct,
      foregroundRule: selectForegroundRule(state),
      areRecordsLoaded: state.unreadableRecords.length === 0,
      isStateStored: pendingSaveCount === 0,
      request,
    });
    const isWritten = writeIndex('media', decision.index, level);
    if (isWritten) void saveRuleState(decision.state);
    const isSameRule = decision.rule?.key === state.volumeRule?.key;
    store.setState({
      volumeRule: decision.rule,
      activeScheduleId: decision.scheduleId,
      hasRuleFailed: !isWritten && (!request || state.hasRuleFailed),
      isOverridePending:
        decision.notice?.kind === 'ruleBound' || (isSameRule && state.isOverridePending),
    });
    scheduler.setDeadline('schedule', getNextBoundary(schedules, clock));
    if (isWritten) return decision.notice;
    return request ? { kind: 'volumeRefused' } : null;
  }

  /** An evaluation changes the store, which must not start a nested evaluation. */
  function evaluateOnce(request?: VolumeRequest): Message | null {
    if (isEvaluating) return null;
    isEvaluating = true;
    try {
      return evaluate(request);
    } finally {
      isEvaluating = false;
    }
  }

  function applyRules() {
    const notice = evaluateOnce();
    if (notice) popover.showMessage(notice);
  }

  function changeOtherStream(stream: VolumeStream, request: VolumeRequest): Message | null {
    const level = device.getVolume(stream);
    if (writeIndex(stream, getRequestedIndex(request, level), level)) return null;
    return { kind: stream === 'notification' ? 'ringRefused' : 'volumeRefused' };
  }

  context.addCleanup(device.onVolumeChange(applyRules), device.onHeadphones(applyRules));
  context.watch(
    (state) => [
      state.clock,
      state.tier,
      state.records.schedules,
      state.settings.limitPct,
      state.audio.isMediaPlaying,
      state.unreadableRecords,
      selectForegroundRule(state),
    ],
    applyRules,
  );

  return {
    changeVolume(stream, request) {
      return stream === 'media' ? evaluateOnce(request) : changeOtherStream(stream, request);
    },
    overrideRule() {
      const overriddenRuleKey = store.getState().volumeRule?.key ?? null;
      store.setState({ isOverridePending: false });
      void store.updateRecord('volumeRuleState', { overriddenRuleKey });
      popover.dismissMessage();
    },
  };
}
