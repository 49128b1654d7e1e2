import { flushPromises } from '../dev/fakes/clock';
import { createEnvironment } from '../dev/fakes/environment';
import { createControlsController } from '../src/overlay/controlsController';
import { startRuntime } from '../src/runtime/runtime';
import { selectGroupLayout } from '../src/store/selectors';
import { createFakeAds } from './ads.fake';
import { buildOptions } from './fixtures';

const ORIGIN = { x: 0, y: 0 };

/** A motion whose springs arrive at once. */
function createInstantMotion() {
  const motion = {
    position: ORIGIN,
    springVelocity: undefined,
    getPosition: () => motion.position,
    jumpTo: (position) => (motion.position = position),
    springTo: (position, springVelocity) => Object.assign(motion, { position, springVelocity }),
    stop: () => {},
  };
  return motion;
}

/** The real runtime and touch controller over the fakes, with 15 media steps and a manual clock. */
export function createApp(options = {}) {
  const environment = createEnvironment(buildOptions({ maxIndex: 15, ...options }));
  const { phone, billing, storage } = environment;
  const ads = createFakeAds();
  const motion = createInstantMotion();
  let stopControls;
  let fingerPoint = ORIGIN;

  const app = {
    ...environment,
    ads,
    motion,
    runtime: null,
    controls: null,
    device: null,
    pulseCount: 0,
    getState: () => app.runtime.store.getState(),
    isPopoverOpen: () => app.getState().popoverPhase === 'open',
    getMessage: () => (app.isPopoverOpen() ? app.getState().popover.message : null),
    getMediaIndex: () => phone.getVolume('media').index,
    getNotificationIds: () => phone.state.notifications.map(({ id }) => id),

    async startProcess() {
      app.device = phone.startProcess();
      const playPulse = () => (app.pulseCount += 1);
      app.runtime = await startRuntime({ device: app.device, billing, ads, storage, playPulse });
      const view = { motion, setPressedTarget: () => {}, playHaptic: () => {} };
      app.controls = createControlsController(app.runtime, view);
      stopControls = app.controls.start();
      await flushPromises();
    },
    killProcess() {
      phone.killProcess();
      stopControls();
      app.runtime.dispose();
    },
    async restartProcess() {
      app.killProcess();
      await app.startProcess();
    },
    /** Lets time pass until `localIsoTime`. */
    advanceTo(localIsoTime) {
      const { now, utcOffsetMs } = phone.clock.read();
      return phone.advanceTime(Date.parse(`${localIsoTime}Z`) - utcOffsetMs - now);
    },
    async updateRecord(name, change) {
      await app.runtime.store.updateRecord(name, change);
      await flushPromises();
    },
    runAction(action) {
      app.runtime.actions.runAction(action);
      return flushPromises();
    },
    pressKey(target) {
      const { targets, width, spacing } = selectGroupLayout(app.getState());
      fingerPoint = ORIGIN;
      app.controls.press(ORIGIN, 8 + targets.indexOf(target) * (width + spacing) + width / 2);
    },
    moveFinger(offset) {
      fingerPoint = { ...ORIGIN, ...offset };
      app.controls.move(fingerPoint);
    },
    releaseKey(velocity = ORIGIN) {
      app.controls.release(fingerPoint, velocity);
      return flushPromises();
    },
    tapKey(target) {
      app.pressKey(target);
      return app.releaseKey();
    },
    dragKey(target, offset, velocity = ORIGIN) {
      app.pressKey(target);
      app.moveFinger(offset);
      return app.releaseKey(velocity);
    },
  };
  return app;
}

export async function startApp({ mediaIndex, ...options } = {}) {
  const app = createApp(options);
  if (mediaIndex !== undefined) app.phone.state.indices.speaker = mediaIndex;
  await app.startProcess();
  return app;
}

export function startAppWithOverlay(overlayConfig = {}, { records = {}, ...options } = {}) {
  return startApp({
    ...options,
    records: { ...records, overlayConfig: { enabled: true, ...overlayConfig } },
  });
}
