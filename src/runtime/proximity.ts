import { SECOND_MS } from '../domain/time';
import type { RuntimeContext } from './context';

const NEAR_DURATION_MS = SECOND_MS;

/** Locks the screen 1 s after a far-to-near change. A sensor stuck at near never locks it. */
export function startProximity(context: RuntimeContext): void {
  const { device } = context;
  const nearTimer = context.createTimer();
  let wasFar = false;

  context.addCleanup(
    device.onProximity((isNear) => {
      if (!isNear) nearTimer.cancel();
      else if (wasFar) nearTimer.start(NEAR_DURATION_MS, () => device.lockScreen());
      wasFar = !isNear;
    }),
  );
  context.watch(
    ({ settings, capabilities, permissions, screen, audio }) =>
      settings.isProximityOn &&
      capabilities.hasProximitySensor &&
      permissions.accessibility &&
      screen.isScreenOn &&
      !audio.isInCall,
    (isEnabled) => {
      wasFar = false;
      nearTimer.cancel();
      device.setProximityEnabled(isEnabled);
    },
  );
}
