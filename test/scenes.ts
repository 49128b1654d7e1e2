/** Every screen and state. The screenshots and the presentation tests visit each one. */
import {
  AZRAR,
  buildAppRule,
  buildChildLimit,
  buildHeadphonesSchedule,
  buildSchedule,
  GAME,
  PREMIUM,
  VIDEO,
} from './fixtures';

const NO_PERMISSIONS = { overlay: false, accessibility: false, notifications: false };
const NEW_USER = { permissions: NO_PERMISSIONS, records: { appSettings: { onboarded: false } } };
const TRIAL = { entitlement: { status: 'trial', expiresAt: '2027-01-16T21:00:00' } };
const APP_RULES = [
  buildAppRule({ packageName: VIDEO, label: 'Video', volumePct: 60, brightnessPct: 80 }),
  buildAppRule({ packageName: GAME, label: 'Game', hide: true }),
  buildAppRule({ packageName: 'com.example.removed', label: 'Podcasts', volumePct: 40 }),
  buildAppRule({ hide: true }),
];

function buildSchedules({ language }) {
  const [night, work, commute] =
    language === 'en' ? ['Night', 'Work', 'Commute'] : ['الليل', 'العمل', 'الطريق'];
  return [
    buildSchedule({ name: night, start: '20:30' }),
    buildSchedule({
      id: 'work',
      name: work,
      start: '09:00',
      end: '17:00',
      days: [0, 1, 2, 3, 4],
      action: 'mute',
    }),
    buildHeadphonesSchedule({ name: commute, action: 'setVolume', volumePct: 40 }),
  ];
}

function createTileScene(tileId, options = {}, runSteps = async () => {}) {
  return async (phone) => {
    await phone.install(typeof options === 'function' ? options(phone) : options);
    await phone.openTile(tileId);
    await runSteps(phone);
  };
}

function createOnboardingScene(...labelKeys) {
  return async (phone) => {
    await phone.install(NEW_USER);
    for (const key of labelKeys) await phone.pressButton(phone.t(key));
  };
}

function createPaywallScene(options = {}, runSteps = async () => {}) {
  return async (phone) => {
    await phone.install(options);
    await phone.openTile('settings');
    await phone.getRow(phone.t('paywall.title')).click();
    await runSteps(phone);
  };
}

function createPurchaseScene(billingMode) {
  return createPaywallScene({}, async (phone) => {
    const button = phone.getByRole('button', phone.t('paywall.startTrial', { count: 7 }));
    await button.waitFor();
    await phone.simulator.setBillingMode(billingMode);
    await button.click();
  });
}

function createAdScene(outcome) {
  return createPaywallScene({}, async (phone) => {
    await phone.simulator.setAdOutcome(outcome);
    await phone.pressButton(phone.t('paywall.watchAd'));
  });
}

function createOverlayScene(target, overlayConfig = {}, options = {}) {
  return async (phone) => {
    await phone.installWithOverlay({ hideAfterSec: null, ...overlayConfig }, options);
    await phone.getKey(target).click();
  };
}

function createPinScene(runSteps = async () => {}, hearingSettings = buildChildLimit()) {
  return createTileScene('hearing', { records: { ...PREMIUM, hearingSettings } }, async (phone) => {
    await phone.getByRole('switch', phone.t('hearing.childLimit')).click();
    await runSteps(phone);
  });
}

function createAppListScene(phoneState, faults = {}) {
  return async (phone) => {
    await phone.install();
    await phone.simulator.setPhoneState(phoneState);
    await phone.simulator.setFaults(faults);
    await phone.openTile('smart');
  };
}

async function restartWithCapabilities({ simulator }, change) {
  const { capabilities } = await simulator.getState();
  await simulator.setPhoneState({ capabilities: { ...capabilities, ...change } });
  await simulator.restartProcess();
  await simulator.setForegroundApp(AZRAR);
}

const scrollToRow = (key) => (phone) => phone.getText(phone.t(key)).scrollIntoViewIfNeeded();
const pressButton = (key) => (phone) => phone.pressButton(phone.t(key));

export const SCENES = {
  'onboarding-welcome': createOnboardingScene(),
  'onboarding-permissions': createOnboardingScene('common.continue'),
  'onboarding-restricted': async (phone) => {
    const { t, simulator } = phone;
    await createOnboardingScene('common.continue')(phone);
    await phone.pressButton(t('permissions.grantNamed', { name: t('permissions.overlay.title') }));
    await simulator.setPhoneState({ systemPage: null });
    await simulator.setPermission('notifications', true);
  },
  'onboarding-tips': createOnboardingScene('common.continue', 'onboarding.skip'),
  'home-free': (phone) => phone.install({ permissions: NO_PERMISSIONS }),
  'home-trial': (phone) =>
    phone.install({
      records: {
        ...TRIAL,
        overlayConfig: { enabled: true, posY: 230 },
        schedules: buildSchedules(phone),
        appRules: APP_RULES,
      },
    }),
  'home-save-failure': async (phone) => {
    await phone.install({ records: PREMIUM });
    await phone.simulator.setStorageFaults({ isWriteFailing: true });
    await phone.getByRole('radio', phone.t('home.modes.bubble')).click();
  },
  'read-failure': async (phone) => {
    await phone.install();
    await phone.simulator.setStorageFaults({ isReadFailing: true });
    await restartWithCapabilities(phone, { systemLanguage: phone.language });
  },
  editor: createTileScene('editor'),
  'editor-color': createTileScene('editor', {}, async (phone) => {
    await phone.getByRole('radio', phone.t('editor.customColor')).click();
    await scrollToRow('editor.lightness')(phone);
  }),
  'editor-discard': createTileScene('editor', {}, async (phone) => {
    await phone.getByRole('switch', phone.t('editor.tucked')).click();
    await pressButton('common.back')(phone);
  }),
  'panel-editor': createTileScene('editor', { records: { overlayConfig: { mode: 'bubble' } } }),
  styles: createTileScene('styles'),
  'styles-premium': createTileScene(
    'styles',
    { now: '2027-07-05T10:00:00', records: PREMIUM },
    async (phone) => {
      await phone.page.mouse.wheel(0, 700);
      await phone.getByRole('radio', phone.t('styles.names.glass')).click();
    },
  ),
  gestures: createTileScene('gestures'),
  'gestures-actions': createTileScene('gestures', {}, (phone) =>
    phone.getRow(phone.t('gestures.names.tap')).click(),
  ),
  smart: createTileScene('smart', { records: { appRules: APP_RULES } }),
  'smart-no-match': createTileScene('smart', { permissions: { accessibility: false } }, (phone) =>
    phone.page.getByRole('textbox').fill('123'),
  ),
  'smart-empty': createAppListScene({ installedApps: [] }),
  'smart-loading': createAppListScene({}, { appList: 'pending' }),
  'smart-failure': createAppListScene({}, { appList: 'failing' }),
  'app-rule': createTileScene(
    'smart',
    { permissions: { writeSettings: false }, records: { appRules: APP_RULES } },
    (phone) => phone.getRow('Video').click(),
  ),
  'schedules-empty': createTileScene('schedules'),
  schedules: createTileScene('schedules', (phone) => ({
    records: { ...PREMIUM, schedules: buildSchedules(phone) },
  })),
  'schedules-paused': createTileScene(
    'schedules',
    (phone) => ({
      permissions: { exactAlarms: false },
      records: { schedules: buildSchedules(phone) },
    }),
    (phone) => phone.simulator.set24HourFormat(false),
  ),
  'schedule-form': createTileScene('schedules', {}, pressButton('schedules.add')),
  'schedule-form-errors': createTileScene('schedules', {}, async (phone) => {
    await pressButton('schedules.add')(phone);
    for (const day of await phone.page.getByRole('checkbox').all()) await day.click();
    await pressButton('common.save')(phone);
  }),
  'hearing-free': createTileScene('hearing'),
  hearing: createTileScene('hearing', {
    records: { ...PREMIUM, hearingSettings: buildChildLimit({ loudMinutesToday: 38 }) },
  }),
  'pin-create': createPinScene((phone) => phone.enterPin('12'), {}),
  'pin-wrong': createPinScene((phone) => phone.enterPin('9999')),
  'pin-lockout': createPinScene(undefined, buildChildLimit({ lockoutRemainingMs: 280_000 })),
  'pin-forgot': createPinScene(pressButton('pin.forgot')),
  'sound-free': createTileScene('sound'),
  sound: createTileScene('sound', {
    records: {
      ...PREMIUM,
      soundSettings: { boostPct: 140, bands: [5, 2, -2, 2, 5], preset: 'rock' },
    },
  }),
  'sound-limited': createTileScene('sound', {
    records: { ...PREMIUM, hearingSettings: buildChildLimit() },
  }),
  'sound-refused': createTileScene(
    'sound',
    { records: { ...PREMIUM, soundSettings: { boostPct: 140 } } },
    (phone) => phone.simulator.setFaults({ refusesBoost: true }),
  ),
  'extras-free': createTileScene('extras'),
  extras: createTileScene('extras', {
    permissions: { accessibility: false },
    records: { ...PREMIUM, extrasSettings: { proximityOff: true } },
  }),
  'extras-no-sensor': async (phone) => {
    await phone.install({ records: PREMIUM });
    await restartWithCapabilities(phone, { hasProximitySensor: false, canRequestWidget: false });
    await phone.openTile('extras');
  },
  paywall: createPaywallScene(),
  'paywall-loading': createPaywallScene({ billingMode: 'slow' }),
  'paywall-offline': createPaywallScene({ billingMode: 'offline' }),
  'paywall-unavailable': createPaywallScene({ isReleaseBuild: true }),
  'paywall-purchasing': createPurchaseScene('slow'),
  'paywall-declined': createPurchaseScene('decline'),
  'paywall-success': createPurchaseScene('succeed'),
  'paywall-ad-closed': createAdScene('closed'),
  'paywall-ad-failed': createAdScene('failed'),
  'paywall-ad-pass': createPaywallScene({
    records: { entitlement: { adPassUntil: '2027-01-12T09:00:00' } },
  }),
  'paywall-premium': createPaywallScene({ records: PREMIUM }),
  settings: createTileScene('settings'),
  disclosure: createTileScene('settings', { permissions: { accessibility: false } }, (phone) =>
    phone.getRow(phone.t('permissions.accessibility.title')).click(),
  ),
  'overlay-level': createOverlayScene('volUp'),
  'overlay-level-full': async (phone) => {
    await createOverlayScene('volUp')(phone);
    await phone.simulator.setSystemVolume('media', 30);
  },
  'overlay-panel-landscape': async (phone) => {
    const { width, height } = phone.page.viewportSize();
    await phone.page.setViewportSize({ width: height, height: width });
    await createOverlayScene('bubble', { mode: 'bubble', styleId: 'forest' })(phone);
  },
  'overlay-panel-message': async (phone) => {
    await createOverlayScene(
      'bubble',
      { mode: 'bubble' },
      { permissions: { accessibility: false } },
    )(phone);
    await phone.pressButton(phone.t('actions.lock'));
  },
  'overlay-keyboard': async (phone) => {
    await phone.installWithOverlay({ posY: 1000, hideAfterSec: null });
    await phone.page.getByRole('textbox').click();
    await phone.getKey('volUp').click();
  },
  'overlay-tucked': (phone) => phone.installWithOverlay({ tucked: true }),
  'overlay-accessibility': createOverlayScene(
    'power',
    {},
    { permissions: { accessibility: false } },
  ),
  'overlay-override': (phone) =>
    createOverlayScene('volUp', {}, { records: { schedules: buildSchedules(phone) } })(phone),
  'overlay-panel': createOverlayScene(
    'bubble',
    { mode: 'bubble' },
    { records: { ...PREMIUM, soundSettings: { boostPct: 130 } } },
  ),
  'overlay-panel-free': createOverlayScene('bubble', { mode: 'bubble' }),
};
