import { flushSync } from 'react-dom';
import { Dimensions } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { PermissionName, VolumeStream } from '../../src/domain/deviceState';
import type { RecordName } from '../../src/domain/records';
import type { RewardOutcome } from '../../src/services/ads';
import type { Command } from '../../src/services/device';
import { loadRecord } from '../../src/store/persistence';
import type { BillingMode } from '../billing.fake';
import { flushPromises } from '../fakes/clock';
import type { PhoneState } from '../fakes/phoneState';
import type { FakeStorage } from '../fakes/storage';
import {
  createInstallation,
  getViewportDisplay,
  type Installation,
  restoreSnapshot,
  saveSnapshot,
  type SessionOptions,
  startSession,
  stopSession,
} from './session';

export type Simulator = ReturnType<typeof createSimulator>;

/** The script interface of the phone page. */
export function createSimulator() {
  const firstInstallation = createInstallation({});
  restoreSnapshot(firstInstallation);
  const sessions = createStore(() => startSession(firstInstallation));
  const getPhone = () => sessions.getState().phone;

  async function replaceSession(installation: Installation) {
    const session = startSession(installation);
    flushSync(() => sessions.setState(session, true));
    await flushPromises();
  }

  // react-native-web always reports a font scale of 1.
  let fontScale = 1;
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
  window.addEventListener('pagehide', () => saveSnapshot(sessions.getState()));
  window.addEventListener('resize', () => {
    void getPhone().setState({ display: getViewportDisplay(getPhone().state) });
  });

  return {
    sessions,
    resetState(options: SessionOptions = {}) {
      stopSession(sessions.getState());
      getPhone().clock.dispose();
      return replaceSession(createInstallation(options));
    },
    restartProcess() {
      stopSession(sessions.getState());
      return replaceSession(sessions.getState());
    },
    advanceTime: (durationMs: number) => getPhone().advanceTime(durationMs),
    setTime: (localIsoTime: string) => getPhone().setTime(localIsoTime),
    set24HourFormat(uses24HourFormat: boolean) {
      getPhone().clock.format.uses24HourFormat = uses24HourFormat;
      return getPhone().emitEvent('onClockChange');
    },
    /** Changes the layouts that depend on the font scale. It does not enlarge any text. */
    setFontScale(scale: number) {
      fontScale = scale;
      flushSync(() => window.visualViewport?.dispatchEvent(new Event('resize')));
    },
    setPermission: (name: PermissionName, isGranted: boolean) =>
      getPhone().setPermission(name, isGranted),
    setKeyboardHeight: (heightDp: number) => getPhone().setKeyboardHeight(heightDp),
    setHeadphonesConnected: (isConnected: boolean) =>
      getPhone().setHeadphonesConnected(isConnected),
    setForegroundApp: (packageName: string) => getPhone().setForegroundApp(packageName),
    setSystemVolume: (stream: VolumeStream, index: number) =>
      getPhone().setSystemVolume(stream, index),
    setPhoneState: (change: Partial<PhoneState>) => getPhone().setState(change),
    sendCommand: (command: Command) => getPhone().sendCommand(command),
    setFaults(faults: Partial<PhoneState['faults']>) {
      Object.assign(getPhone().state.faults, faults);
      return getPhone().emitEvent('onEffectControlChange');
    },
    setStorageFaults(faults: Partial<FakeStorage['state']>) {
      Object.assign(sessions.getState().storage.state, faults);
    },
    setBillingMode(mode: BillingMode) {
      sessions.getState().billing.state.mode = mode;
    },
    /** Null shows the stand-in ad, which completes after a short time unless it is closed. */
    setAdOutcome(presetOutcome: RewardOutcome | null) {
      sessions.getState().ads.store.setState({ presetOutcome });
    },
    getRecord: <Name extends RecordName>(name: Name) =>
      loadRecord(sessions.getState().storage, name),
    getState() {
      const { phone, storage, ads } = sessions.getState();
      return {
        ...phone.state,
        volume: {
          media: phone.getVolume('media'),
          call: phone.getVolume('call'),
          notification: phone.getVolume('notification'),
        },
        now: phone.clock.read().now,
        timerCount: phone.clock.getTimerCount(),
        storageWriteCount: storage.state.writeCount,
        interstitialCount: ads.store.getState().interstitialCount,
      };
    },
  };
}
