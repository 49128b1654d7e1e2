import type { Command, Device } from '../../src/services/device';
import { createAudioApi } from './audioApi';
import type { FakeClock } from './clock';
import { createEmitter } from './emitter';
import type { PhoneState } from './phoneState';
import { createQueryApi, createSystemApi } from './systemApi';

/** Android reports a volume change this late while the app is in the background. */
const VOLUME_EVENT_DELAY_MS = 500;

interface ProcessHost {
  state: PhoneState;
  clock: FakeClock;
  update(change: Partial<PhoneState>): void;
  setAlarm(time: number | null): void;
  onRuntimeReady(): void;
}

export type FakeProcess = ReturnType<typeof createFakeProcess>;

/** One life of the app's process: its `Device`, with the listeners and timers that die with it. */
export function createFakeProcess({ state, clock, update, setAlarm, onRuntimeReady }: ProcessHost) {
  const cancelFunctions = new Set<() => void>();
  const events = {
    onClockChange: createEmitter(),
    onAlarm: createEmitter(),
    onPermissionsChange: createEmitter(),
    onOutsideTouch: createEmitter(),
    onDisplayChange: createEmitter(),
    onKeyboardHeight: createEmitter(),
    onScreenStateChange: createEmitter(),
    onVolumeChange: createEmitter(),
    onHeadphones: createEmitter(),
    onAudioStateChange: createEmitter(),
    onEffectControlChange: createEmitter(),
    onForegroundApp: createEmitter(),
    onProximity: createEmitter<boolean>(),
    onCommand: createEmitter<Command>(),
  };
  const subscriptions = Object.fromEntries(
    Object.entries(events).map(([name, emitter]) => [name, emitter.subscribe]),
  ) as Pick<Device, keyof typeof events>;

  function startTimer(durationMs: number, callback: () => void): () => void {
    const cancel = () => {
      cancelFunctions.delete(cancel);
      cancelTimer();
    };
    const cancelTimer = clock.startTimer(durationMs, () => {
      cancelFunctions.delete(cancel);
      callback();
    });
    cancelFunctions.add(cancel);
    return cancel;
  }

  const liveDevice: Device = {
    ...subscriptions,
    ...createQueryApi(state),
    ...createSystemApi(state, update),
    ...createAudioApi(state, () => {
      startTimer(VOLUME_EVENT_DELAY_MS, () => events.onVolumeChange.emit());
    }),
    getClock: clock.read,
    startTimer,
    setAlarm,
    notifyRuntimeReady: onRuntimeReady,
  };
  const device = { ...liveDevice };

  return {
    device,
    events,
    getListenerCount: () =>
      Object.values(events).reduce((count, emitter) => count + emitter.getListenerCount(), 0),
    /** Promise chains of the dead process can still run. They reach a detached copy of the phone. */
    kill() {
      for (const cancel of [...cancelFunctions]) cancel();
      const detachedState = { ...state, indices: { ...state.indices }, volumeWrites: [] };
      Object.assign(device, {
        ...createSystemApi(detachedState, () => undefined),
        ...createAudioApi(detachedState, () => undefined),
        startTimer: () => () => undefined,
        setAlarm: () => undefined,
        notifyRuntimeReady: () => undefined,
      });
    },
  };
}
