import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { getTouchActions } from '../domain/bindings';
import { MOVE_DIRECTIONS, movePlacement } from '../domain/geometry';
import { GESTURE_IDS, type TargetId } from '../domain/records';
import { useAppState, useRuntime } from '../hooks/useRuntime';
import { selectPlacement } from '../store/selectors';
import { SPRINGS } from '../theme/metrics';
import { TargetFace } from './TargetFace';
import { useAppearance, useIsAnimating } from './useAppearance';

const PRESSED_SCALE = 0.88;

/** A screen reader cannot drag or swipe the keys, so each gesture and move is a named action. */
function useKeyAccessibility(target: TargetId) {
  const { t } = useTranslation();
  const { actions, popover, store } = useRuntime();
  const touchActions = useAppState((state) => getTouchActions(state.settings.bindings, target));
  const gestures = GESTURE_IDS.filter(
    (gesture) => gesture !== 'tap' && ![touchActions.tap, 'none'].includes(touchActions[gesture]),
  );

  function runAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    const direction = MOVE_DIRECTIONS.find((name) => name === actionName);
    popover.slideOut();
    if (direction) {
      const placement = movePlacement(selectPlacement(store.getState()), direction);
      void store.updateRecord('overlayConfig', placement);
    } else {
      actions.runAction(touchActions[gestures.find((name) => name === actionName) ?? 'tap']);
    }
  }

  return {
    'aria-label': t(`actions.${touchActions.tap}`),
    accessibilityActions: [
      { name: 'activate' },
      ...gestures.map((name) => ({ name, label: t(`actions.${touchActions[name]}`) })),
      ...MOVE_DIRECTIONS.map((name) => ({ name, label: t(`overlay.${name}`) })),
    ],
    onAccessibilityAction: runAccessibilityAction,
  };
}

interface ControlKeyProps {
  target: TargetId;
  size: number;
  pressedTarget: SharedValue<TargetId | null>;
}

export function ControlKey({ target, size, pressedTarget }: ControlKeyProps) {
  const appearance = useAppearance();
  const isAnimating = useIsAnimating();
  const roundness = useAppState((state) => state.records.overlayConfig.roundness);
  const accessibilityProps = useKeyAccessibility(target);
  const pressStyle = useAnimatedStyle(() => {
    const scale = pressedTarget.get() === target ? PRESSED_SCALE : 1;
    return { transform: [{ scale: withSpring(scale, SPRINGS.control) }] };
  });

  return (
    <View testID={`overlay-button-${target}`} accessible role="button" {...accessibilityProps}>
      <Animated.View style={pressStyle}>
        <TargetFace
          target={target}
          appearance={appearance}
          size={size}
          roundness={roundness}
          isAnimating={isAnimating}
        />
      </Animated.View>
    </View>
  );
}
