import type { PermissionName, VolumeStream } from '../src/domain/deviceState';
import { clamp } from '../src/domain/math';
import type { Command, Device } from '../src/services/device';
import { getIndexKey, readVolume } from './fakes/audioApi';
import { createFakeClock, flushPromises } from './fakes/clock';
import { createEmitter } from './fakes/emitter';
import { AZRAR_PACKAGE, LAUNCHER_PACKAGE, VIDEO_PACKAGE } from './fakes/installedApps';
import {
  createPhoneState,
  createProcessState,
  type PhoneOptions,
  type PhoneState,
} from './fakes/phoneState';
import { createFakeProcess, type FakeProcess } from './fakes/process';

export interface FakePhoneOptions extends PhoneOptions {
  /** A local ISO time without an offset. */
  now: string;
  isRealTime?: boolean;
}

type ChangeEventName = Exclude<keyof FakeProcess['events'], 'onProximity' | 'onCommand'>;

/** The events that Android sends when a field changes. */
const FIELD_EVENTS: Partial<Record<keyof PhoneState, ChangeEventName[]>> = {
  permissions: ['onPermissionsChange', 'onForegroundApp'],
  display: ['onDisplayChange'],
  keyboardHeight: ['onKeyboardHeight'],
  isScreenOn: ['onScreenStateChange'],
  isActivityAlive: ['onScreenStateChange'],
  systemPage: ['onScreenStateChange'],
  foregroundPackage: ['onForegroundApp', 'onScreenStateChange'],
  indices: ['onVolumeChange'],
  outputId: ['onHeadphones'],
  routedOutputId: ['onHeadphones'],
  isMediaPlaying: ['onAudioStateChange'],
  isInCall: ['onAudioStateChange'],
};

export type FakePhone = ReturnType<typeof createFakePhone>;

/** A stateful Android phone. Each of its processes gets a `Device` from `startProcess`. */
export function createFakePhone(options: FakePhoneOptions) {
  const state = createPhoneState(options);
  const clock = createFakeClock(options.now, options.isRealTime ?? false);
  const changes = createEmitter();
  const queuedCommands: Command[] = [];
  let process: FakeProcess | null = null;
  let isRuntimeReady = false;
  let cancelAlarm: (() => void) | undefined;

  /** Events reach JS in a later task, never inside the call that caused them. */
  function sendEvent(send: (events: FakeProcess['events']) => void) {
    const receiver = process;
    void Promise.resolve().then(() => receiver && receiver === process && send(receiver.events));
  }

  function update(change: Partial<PhoneState>) {
    const fields = (Object.keys(change) as (keyof PhoneState)[]).filter(
      (field) => change[field] !== state[field],
    );
    Object.assign(state, change);
    for (const name of new Set(fields.flatMap((field) => FIELD_EVENTS[field] ?? []))) {
      sendEvent((events) => events[name].emit());
    }
    const hasReading = fields.includes('isNear') || fields.includes('isProximityEnabled');
    const { isNear, isProximityEnabled } = state;
    if (hasReading && isProximityEnabled) sendEvent((events) => events.onProximity.emit(isNear));
    changes.emit();
  }

  function setAlarm(time: number | null) {
    state.alarmTime = time;
    cancelAlarm?.();
    if (time === null) return;
    cancelAlarm = clock.startTimer(Math.max(0, time - clock.read().now), () => {
      state.alarmTime = null;
      process?.events.onAlarm.emit();
    });
  }

  function deliverCommands() {
    if (!isRuntimeReady) return;
    for (const command of queuedCommands.splice(0)) {
      sendEvent((events) => events.onCommand.emit(command));
    }
  }

  function killProcess() {
    process?.kill();
    process = null;
    isRuntimeReady = false;
    const wasInFront = state.foregroundPackage === AZRAR_PACKAGE;
    const foregroundPackage = wasInFront ? LAUNCHER_PACKAGE : state.foregroundPackage;
    update({ ...createProcessState(), isActivityAlive: false, foregroundPackage });
  }

  /** Applies `change`, and resolves once the app has handled its events. */
  function setState(change: Partial<PhoneState>): Promise<void> {
    update(change);
    return flushPromises();
  }

  function emitEvent(name: ChangeEventName): Promise<void> {
    sendEvent((events) => events[name].emit());
    return flushPromises();
  }

  function notifyClockChange() {
    setAlarm(state.alarmTime);
    return emitEvent('onClockChange');
  }

  return {
    state,
    clock,
    subscribe: changes.subscribe,
    setState,
    emitEvent,
    killProcess,
    startProcess(): Device {
      const onRuntimeReady = () => {
        isRuntimeReady = true;
        deliverCommands();
      };
      process = createFakeProcess({ state, clock, update, setAlarm, onRuntimeReady });
      return process.device;
    },
    getListenerCount: () => process?.getListenerCount() ?? 0,
    getVolume: (stream: VolumeStream) => readVolume(state, stream),

    advanceTime: clock.advance,
    setTime(localIsoTime: string) {
      clock.setLocalTime(localIsoTime);
      return notifyClockChange();
    },
    setUtcOffset(offsetMs: number) {
      clock.setUtcOffset(offsetMs);
      return notifyClockChange();
    },
    setPermission: (name: PermissionName, isGranted: boolean) =>
      setState({ permissions: { ...state.permissions, [name]: isGranted } }),
    setKeyboardHeight: (keyboardHeight: number) => setState({ keyboardHeight }),
    setHeadphonesConnected(isConnected: boolean) {
      const outputId = isConnected ? 'headphones' : 'speaker';
      const { routeDelayMs } = state.faults;
      if (routeDelayMs === 0) return setState({ outputId, routedOutputId: outputId });
      clock.startTimer(routeDelayMs, () => update({ routedOutputId: state.outputId }));
      return setState({ outputId });
    },
    setForegroundApp: (foregroundPackage: string) =>
      setState({
        foregroundPackage,
        systemPage: null,
        isActivityAlive: state.isActivityAlive || foregroundPackage === AZRAR_PACKAGE,
        isMediaPlaying: foregroundPackage === VIDEO_PACKAGE,
      }),
    setSystemVolume(stream: VolumeStream, index: number) {
      const { minIndex, maxIndex } = readVolume(state, stream);
      const key = getIndexKey(state, stream);
      return setState({ indices: { ...state.indices, [key]: clamp(index, minIndex, maxIndex) } });
    },
    /** A tap on a notification action, the widget or the tile. */
    sendCommand(command: Command) {
      queuedCommands.push(command);
      deliverCommands();
      return flushPromises();
    },
  };
}
