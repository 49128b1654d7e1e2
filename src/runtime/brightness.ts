import { getBrightnessLevel } from '../domain/brightness';
import type { Message } from '../domain/messages';
import { selectForegroundRule } from '../store/selectors';
import type { RuntimeContext } from './context';
import type { PopoverController } from './popover';

export interface BrightnessController {
  /** Returns the reason if the brightness did not change. */
  changeBrightness(pct: number): Message | null;
}

export function startBrightness(
  context: RuntimeContext,
  popover: PopoverController,
): BrightnessController {
  const { device, store } = context;
  let isSaving = false;

  function writeBrightness(level: number, isAutomatic: boolean): Message | null {
    if (!store.getState().permissions.writeSettings) {
      return { kind: 'brightnessPermissionRequired' };
    }
    const current = device.getBrightness();
    const isChange = current.level !== level || current.isAutomatic !== isAutomatic;
    const brightness = isChange ? device.setBrightness(level, isAutomatic) : current;
    store.setState({ brightness });
    const isAccepted =
      brightness.isAutomatic === isAutomatic && (isAutomatic || brightness.level === level);
    return isAccepted ? null : { kind: 'brightnessRefused' };
  }

  function changeBrightness(pct: number) {
    return writeBrightness(getBrightnessLevel(pct, store.getState().brightness.maxLevel), false);
  }

  async function saveCurrentBrightness() {
    const { level, isAutomatic } = device.getBrightness();
    isSaving = true;
    await store.updateRecord('brightnessRuleState', { savedBrightness: { level, isAutomatic } });
    isSaving = false;
    applyRule();
  }

  /** As with the volume: store the user's setting, set the rule's level once, then restore. */
  function applyRule() {
    const state = store.getState();
    if (isSaving || state.unreadableRecords.length > 0) return;
    if (!state.permissions.writeSettings) return;
    const { savedBrightness, appliedRuleKey } = state.records.brightnessRuleState;
    const rule = selectForegroundRule(state);

    if (!rule || rule.brightnessPct === null) {
      if (!savedBrightness) return;
      const failure = writeBrightness(savedBrightness.level, savedBrightness.isAutomatic);
      if (failure) return popover.showMessage(failure);
      void store.updateRecord('brightnessRuleState', {
        savedBrightness: null,
        appliedRuleKey: null,
      });
      return;
    }
    if (!savedBrightness) return void saveCurrentBrightness();
    const ruleKey = `${rule.packageName}:${rule.brightnessPct}`;
    if (ruleKey === appliedRuleKey) return;
    const failure = changeBrightness(rule.brightnessPct);
    if (failure) return popover.showMessage(failure);
    void store.updateRecord('brightnessRuleState', { appliedRuleKey: ruleKey });
  }

  context.watch(
    (state) => [
      selectForegroundRule(state),
      state.permissions.writeSettings,
      state.unreadableRecords,
    ],
    applyRule,
  );

  return { changeBrightness };
}
