import { useLayoutEffect, useMemo, useState } from 'react';
import type { AccessibilityActionEvent, ViewProps } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import { clamp, type Range } from '../domain/math';
import { playHaptic } from '../services/haptics';

/** A drag that starts this close to the thumb moves it without a jump. */
const THUMB_REACH = 24;
/** A scroll view takes over a vertical move at this distance. */
const SCROLL_SLOP = 8;
/** A fader must activate before the scroll view; a horizontal slider must let it go first. */
const VERTICAL_ACTIVATION_DISTANCE = 3;
const HORIZONTAL_ACTIVATION_DISTANCE = 10;
const MAX_ACCESSIBILITY_STEP_COUNT = 15;

export interface SliderOptions {
  label: string;
  value: number;
  valueText: string;
  range: Range;
  step?: number;
  /** The physical direction in which the value grows. */
  direction: 'right' | 'left' | 'up';
  /** The distance between the positions of `range.min` and `range.max`. */
  travel: number;
  /** The offset of the travel inside the touch view. Null makes a touch never jump the value. */
  travelInset: number | null;
  isDisabled?: boolean;
  /** Called for each new value with `isFinal` false, then once with `isFinal` true. */
  onChange(value: number, isFinal: boolean): void;
  onTouchChange?(isTouching: boolean): void;
  /** Replaces the default step of the screen reader's increment and decrement. */
  onAdjust?(direction: 1 | -1): void;
}

interface PointerEvent {
  x: number;
  y: number;
  absoluteX: number;
  absoluteY: number;
}

function getBounds(distance: number): [number, number] {
  return [-distance, distance];
}

function snapValue(value: number, { range, step = 1 }: SliderOptions): number {
  return clamp(range.min + Math.round((value - range.min) / step) * step, range.min, range.max);
}

function createSliderDrag(initialOptions: SliderOptions) {
  let options = initialOptions;
  let start = { value: 0, absoluteX: 0, absoluteY: 0 };
  let lastValue: number | null = null;

  const getValuePerDp = () => (options.range.max - options.range.min) / Math.max(1, options.travel);

  function getValueAt({ x, y }: PointerEvent): number {
    const { direction, travel, travelInset, range, value } = options;
    if (travelInset === null) return value;
    const offset = (direction === 'up' ? y : x) - travelInset;
    return range.min + (direction === 'right' ? offset : travel - offset) * getValuePerDp();
  }

  return {
    setOptions(nextOptions: SliderOptions) {
      options = nextOptions;
    },
    begin(event: PointerEvent) {
      const touchedValue = getValueAt(event);
      const isOnThumb = Math.abs(touchedValue - options.value) <= THUMB_REACH * getValuePerDp();
      start = { ...event, value: isOnThumb ? options.value : touchedValue };
      options.onTouchChange?.(true);
    },
    move({ absoluteX, absoluteY }: PointerEvent) {
      const distance = {
        right: absoluteX - start.absoluteX,
        left: start.absoluteX - absoluteX,
        up: start.absoluteY - absoluteY,
      }[options.direction];
      const value = snapValue(start.value + distance * getValuePerDp(), options);
      if (value === (lastValue ?? options.value)) return;
      lastValue = value;
      if (value === options.range.min || value === options.range.max) playHaptic('selection');
      options.onChange(value, false);
    },
    finish() {
      if (lastValue !== null) options.onChange(lastValue, true);
      lastValue = null;
      options.onTouchChange?.(false);
    },
    tap(event: PointerEvent) {
      const value = snapValue(getValueAt(event), options);
      if (options.travelInset !== null && value !== options.value) options.onChange(value, true);
    },
  };
}

function getAccessibilityProps(options: SliderOptions): ViewProps {
  const { value, range, step = 1, isDisabled = false } = options;
  function adjustValue({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const distance = Math.max(step, (range.max - range.min) / MAX_ACCESSIBILITY_STEP_COUNT);
    if (options.onAdjust) options.onAdjust(direction);
    else options.onChange(snapValue(value + direction * distance, options), true);
  }
  return {
    accessible: true,
    role: 'slider',
    tabIndex: 0,
    'aria-label': options.label,
    'aria-valuemin': range.min,
    'aria-valuemax': range.max,
    'aria-valuenow': value,
    'aria-valuetext': options.valueText,
    'aria-disabled': isDisabled,
    accessibilityActions: isDisabled ? [] : [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: adjustValue,
  };
}

/** The touch and screen reader behavior of every slider, fader and overlay bar. */
export function useSlider(options: SliderOptions) {
  const [drag] = useState(() => createSliderDrag(options));
  useLayoutEffect(() => drag.setOptions(options));

  const isVertical = options.direction === 'up';
  const isEnabled = !options.isDisabled;
  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .runOnJS(true)
      .enabled(isEnabled)
      .maxPointers(1)
      .onBegin(drag.begin)
      .onStart(drag.move)
      .onUpdate(drag.move)
      .onFinalize(drag.finish);
    if (isVertical) pan.activeOffsetY(getBounds(VERTICAL_ACTIVATION_DISTANCE));
    else {
      pan
        .activeOffsetX(getBounds(HORIZONTAL_ACTIVATION_DISTANCE))
        .failOffsetY(getBounds(SCROLL_SLOP));
    }
    const tap = Gesture.Tap().runOnJS(true).enabled(isEnabled).maxDistance(SCROLL_SLOP);
    return Gesture.Race(pan, tap.onStart(drag.tap));
  }, [drag, isEnabled, isVertical]);

  const { value, range } = options;
  return {
    gesture,
    accessibilityProps: getAccessibilityProps(options),
    ratio: clamp((value - range.min) / (range.max - range.min), 0, 1),
  };
}
