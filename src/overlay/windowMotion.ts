import { cancelAnimation, makeMutable, withSpring } from 'react-native-reanimated';

import type { Point } from '../domain/geometry';
import { SPRINGS } from '../theme/metrics';

export type WindowMotion = ReturnType<typeof createWindowMotion>;

/**
 * The position of the controls window. A drag calls `onMove` directly. A spring runs on the shared
 * values `x` and `y`, and a reaction passes each of its frames to `forwardSpringFrame`.
 */
export function createWindowMotion(onMove: (position: Point) => void) {
  const x = makeMutable(0);
  const y = makeMutable(0);
  let position: Point = { x: 0, y: 0 };
  let isSpringActive = false;

  function setPosition(nextPosition: Point) {
    position = nextPosition;
    onMove(position);
  }

  function stop() {
    if (!isSpringActive) return;
    isSpringActive = false;
    cancelAnimation(x);
    cancelAnimation(y);
  }

  return {
    x,
    y,
    stop,
    getPosition: () => position,
    jumpTo(target: Point) {
      stop();
      setPosition(target);
    },
    /** Without `velocity`, a running spring keeps its own. */
    springTo(target: Point, velocity?: Point) {
      if (!isSpringActive) {
        if (target.x === position.x && target.y === position.y) return;
        x.set(position.x);
        y.set(position.y);
      }
      isSpringActive = true;
      x.set(withSpring(target.x, { ...SPRINGS.dock, velocity: velocity?.x ?? 0 }));
      y.set(withSpring(target.y, { ...SPRINGS.dock, velocity: velocity?.y ?? 0 }));
    },
    forwardSpringFrame(frame: Point) {
      // A frame from the UI thread can arrive after the finger has caught the window.
      if (isSpringActive) setPosition(frame);
    },
  };
}
