import { useEffect, useReducer } from 'react';

import type { Clock } from '../domain/deviceState';
import { useAppState, useRuntime } from './useRuntime';

/** Returns the current clock, and renders again every `intervalMs` while the app is in front. */
export function useTicker(intervalMs: number): Clock {
  const { device } = useRuntime();
  const [isResumed] = useAppState((state) => [state.screen.isActivityResumed, state.clock]);
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);

  useEffect(
    () => (isResumed ? device.startTimer(intervalMs, countTick) : undefined),
    [device, intervalMs, isResumed, tickCount],
  );

  return device.getClock();
}
