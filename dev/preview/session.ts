import { type App, createApp } from '../../src/createApp';
import { unavailableAds } from '../../src/services/ads';
import { unavailableBilling } from '../../src/services/billing';
import { createFakeAds, type FakeAds } from '../../test/ads.fake';
import { createEnvironment, type Environment, type EnvironmentOptions } from '../fakes/environment';
import { FakeBanner } from '../fakes/FakeBanner';
import type { PhoneState } from '../fakes/phoneState';
import { TextTimePicker } from './TextTimePicker';

export interface SessionOptions extends Partial<EnvironmentOptions> {
  /** Uses the release build's billing and ads adapters. */
  isReleaseBuild?: boolean;
}

/** One installation of the app on a fake phone. */
export interface Installation extends Environment {
  ads: FakeAds;
  isReleaseBuild: boolean;
}

/** An installation with its current process. */
export interface Session extends Installation {
  app: App;
  processId: number;
}

let processCount = 0;

function getLocalIsoTime(): string {
  const now = new Date();
  return new Date(now.getTime() - now.getTimezoneOffset() * 60_000).toISOString().slice(0, -1);
}

export function getViewportDisplay({ display }: PhoneState) {
  return { ...display, width: window.innerWidth, height: window.innerHeight };
}

export function createInstallation({
  isReleaseBuild = false,
  ...options
}: SessionOptions): Installation {
  const environment = createEnvironment({
    ...options,
    now: options.now ?? getLocalIsoTime(),
    isRealTime: true,
  });
  environment.phone.state.display = getViewportDisplay(environment.phone.state);
  return { ...environment, ads: createFakeAds(FakeBanner), isReleaseBuild };
}

export function startSession(installation: Installation): Session {
  const { phone, storage, billing, ads, isReleaseBuild } = installation;
  const app = createApp({
    device: phone.startProcess(),
    storage,
    billing: isReleaseBuild ? unavailableBilling : billing,
    ads: isReleaseBuild ? unavailableAds : ads,
    TimePicker: TextTimePicker,
  });
  processCount += 1;
  return { ...installation, app, processId: processCount };
}

export function stopSession({ phone, app }: Session): void {
  phone.killProcess();
  app.dispose();
}

const SNAPSHOT_KEY = 'azrar-preview';

/** Lets the installation survive a reload of the tab. */
export function saveSnapshot({ storage, phone, billing }: Installation): void {
  const snapshot = {
    items: [...storage.items],
    permissions: phone.state.permissions,
    billing: billing.state,
  };
  sessionStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
}

export function restoreSnapshot({ storage, phone, billing }: Installation): void {
  const text = sessionStorage.getItem(SNAPSHOT_KEY);
  if (text === null) return;
  const snapshot = JSON.parse(text);
  for (const [key, value] of snapshot.items) storage.items.set(key, value);
  Object.assign(phone.state.permissions, snapshot.permissions);
  Object.assign(billing.state, snapshot.billing);
}
