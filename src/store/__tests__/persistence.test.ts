import { createFakeStorage } from '../../../dev/fakes/storage';
import { loadRecord } from '../persistence';

/** What users have stored. Never edit these values: a new format adds its own table. */
const VERSION_1_RECORDS = {
  appSettings: {
    language: 'ar',
    onboarded: true,
    lastInterstitialAt: 1799700000000,
    isRevocationNotified: true,
  },
  overlayConfig: {
    enabled: true,
    mode: 'bubble',
    styleId: 'neon',
    size: 60,
    alpha: 20,
    color: '#ff0000',
    spacing: 4,
    roundness: 50,
    barHeight: 200,
    thickness: 12,
    hideAfterSec: null,
    showNumbers: false,
    tucked: true,
    posX: 10,
    posY: 900,
    edge: 'left',
    avoidKeyboard: false,
  },
  panelBars: ['dimming', 'media', 'calls', 'boost', 'brightness', 'notifications'].map(
    (id, order) => ({ id, order, visible: order < 3 }),
  ),
  gestureBindings: [{ target: 'bubble', gesture: 'double', action: 'lock' }],
  schedules: [
    {
      id: 'a',
      name: 'الليل',
      trigger: 'time',
      start: '23:00',
      end: '06:30',
      days: [5, 6],
      action: 'setVolume',
      volumePct: 10,
      enabled: false,
    },
  ],
  appRules: [
    {
      packageName: 'com.example.video',
      label: 'Video',
      hide: true,
      volumePct: 60,
      brightnessPct: 80,
    },
  ],
  smartSettings: { hideInGames: true, hideInVideo: true },
  hearingSettings: {
    thresholdPct: 70,
    warnAfterMin: 30,
    childLimitOn: true,
    maxVolumePct: 40,
    pinHash: `salt:${'a'.repeat(64)}`,
    failedPinCount: 2,
    lockoutRemainingMs: 1000,
    loudMinutesToday: 12.5,
    loudDate: '2027-01-11',
    lastWarningAt: 1799700000000,
  },
  soundSettings: { boostPct: 150, bands: [7, 4, 0, 0, 0], preset: 'bass' },
  extrasSettings: { proximityOff: true, extraDimPct: 30 },
  entitlement: {
    status: 'trial',
    expiresAt: 1800000000000,
    verifiedAt: 1799700000000,
    adPassUntil: 1799780000000,
  },
  volumeRuleState: {
    savedVolumes: [{ outputId: 'speaker', index: 11, appliedRuleKey: 'a:1:10' }],
    overriddenRuleKey: 'a:1:10',
    headphonesConnectedAt: 1799700000000,
  },
  brightnessRuleState: {
    savedBrightness: { level: 120, isAutomatic: true },
    appliedRuleKey: 'com.example.video:80',
  },
};

test.each(Object.entries(VERSION_1_RECORDS))(
  '%s of format version 1 opens whole',
  async (name, data) => {
    const storage = createFakeStorage([[`azrar.${name}`, JSON.stringify({ version: 1, data })]]);
    expect(await loadRecord(storage, name)).toMatchObject(data);
  },
);
