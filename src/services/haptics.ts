import * as Haptics from 'expo-haptics';

const EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  pulse: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticEffect = keyof typeof EFFECTS;

export function playHaptic(effect: HapticEffect): void {
  EFFECTS[effect]().catch((error: unknown) => console.warn(`Haptic ${effect} failed`, error));
}
