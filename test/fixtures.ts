/** Records and options that the Jest and the browser tests share. */

import { NOTES_PACKAGE } from '../dev/fakes/installedApps';

export {
  AZRAR_PACKAGE as AZRAR,
  GAME_PACKAGE as GAME,
  LAUNCHER_PACKAGE as LAUNCHER,
  NOTES_PACKAGE as NOTES,
  VIDEO_PACKAGE as VIDEO,
} from '../dev/fakes/installedApps';

const MONDAY_EVENING = '2027-01-11T21:00:00';

const ALL_PERMISSIONS = {
  overlay: true,
  accessibility: true,
  notifications: true,
  writeSettings: true,
};
export const PREMIUM = { entitlement: { status: 'premium' } };

export function buildSchedule(overrides = {}) {
  return {
    id: 'night',
    name: 'Night',
    trigger: 'time',
    start: '22:00',
    end: '07:00',
    days: [0, 1, 2, 3, 4, 5, 6],
    action: 'setVolume',
    volumePct: 20,
    enabled: true,
    ...overrides,
  };
}

export function buildHeadphonesSchedule(overrides = {}) {
  return buildSchedule({
    id: 'headphones',
    name: 'Commute',
    trigger: 'headphones',
    action: 'mute',
    ...overrides,
  });
}

export function buildAppRule(overrides = {}) {
  return {
    packageName: NOTES_PACKAGE,
    label: 'Notes',
    hide: false,
    volumePct: null,
    brightnessPct: null,
    ...overrides,
  };
}

/** The hash is that of the PIN 1234 with the salt `salt`. */
export function buildChildLimit(overrides = {}) {
  const pinHash = 'salt:ea32961dbd579ef5697c367f9267921ee07f14d77fb2d4fb9500d4221d615695';
  return { childLimitOn: true, maxVolumePct: 50, pinHash, ...overrides };
}

/** An onboarded installation with every permission, on a Monday at 21:00. */
export function buildOptions({ records = {}, permissions = {}, ...options } = {}) {
  return {
    now: MONDAY_EVENING,
    ...options,
    permissions: { ...ALL_PERMISSIONS, ...permissions },
    records: { ...records, appSettings: { onboarded: true, ...records.appSettings } },
  };
}
