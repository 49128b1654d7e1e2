import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRINGS } from '../theme/metrics';

/** A shared value that starts at `target` and follows each change of it with a spring. */
export function useSpringValue(target: number, spring = SPRINGS.control): SharedValue<number> {
  const value = useSharedValue(target);
  useEffect(() => value.set(withSpring(target, spring)), [spring, target, value]);
  return value;
}
