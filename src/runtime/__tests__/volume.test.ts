import {
  buildAppRule,
  buildChildLimit,
  buildHeadphonesSchedule,
  buildSchedule,
  LAUNCHER,
  NOTES,
} from '../../../test/fixtures';
import { startApp, startAppWithOverlay } from '../../../test/runtimeHarness';
import { HOUR_MS } from '../../domain/time';

const NIGHT = { mediaIndex: 11, records: { schedules: [buildSchedule()] } };
const NIGHT_START = '2027-01-11T22:00:00';

describe('after a boot past the end of a schedule', () => {
  async function bootAfterSchedule() {
    const records = { schedules: [buildSchedule()], hearingSettings: buildChildLimit() };
    const app = await startAppWithOverlay({}, { mediaIndex: 6, records });
    await app.advanceTo('2027-01-12T06:00:00');
    app.killProcess();
    await app.advanceTo('2027-01-12T08:00:00');
    await app.startProcess();
    return app;
  }

  test('the overlay is back without an Activity', async () => {
    const { phone } = await bootAfterSchedule();
    expect(phone.state).toMatchObject({
      isActivityAlive: false,
      overlay: { isControlsVisible: true },
    });
  });

  test('the volume from before the schedule is restored', async () => {
    expect((await bootAfterSchedule()).getMediaIndex()).toBe(6);
  });

  test('the child limit holds', async () => {
    const app = await bootAfterSchedule();
    await app.phone.setSystemVolume('media', 15);
    expect(app.getMediaIndex()).toBe(7);
  });
});

describe('when the device ignores the write of a schedule', () => {
  async function startIgnoredSchedule() {
    const app = await startApp(NIGHT);
    app.phone.state.faults.ignoresVolumeWrites = true;
    await app.advanceTo(NIGHT_START);
    return app;
  }

  test('the user is notified', async () => {
    expect((await startIgnoredSchedule()).getNotificationIds()).toEqual(['ruleFailure']);
  });

  test('the schedule does not count as applied', async () => {
    expect((await startIgnoredSchedule()).getState().hasRuleFailed).toBe(true);
  });

  test('the next playback applies it once the device accepts writes', async () => {
    const app = await startIgnoredSchedule();
    app.phone.state.faults.ignoresVolumeWrites = false;
    await app.phone.setState({ isMediaPlaying: true });
    expect(app.getMediaIndex()).toBe(3);
  });
});

test.each([0, 600])(
  'the speaker never receives the headphone level, with a route delay of %i ms',
  async (routeDelayMs) => {
    const schedules = [buildHeadphonesSchedule({ action: 'setVolume', volumePct: 100 })];
    const { phone } = await startApp({ mediaIndex: 3, records: { schedules } });
    phone.state.faults.routeDelayMs = routeDelayMs;

    await phone.setHeadphonesConnected(true);
    await phone.advanceTime(1000);
    await phone.setHeadphonesConnected(false);
    await phone.advanceTime(1000);

    expect(phone.state.volumeWrites).toEqual([
      { stream: 'media', outputId: 'headphones', index: 15 },
    ]);
  },
);

test('a device event that changes no audio output writes no volume', async () => {
  const { phone } = await startApp({ records: { schedules: [buildHeadphonesSchedule()] } });
  await phone.emitEvent('onHeadphones');
  expect(phone.state.volumeWrites).toEqual([]);
});

test('the child limit corrects an outside change with the overlay off', async () => {
  const app = await startApp({ records: { hearingSettings: buildChildLimit() } });
  await app.restartProcess();
  await app.phone.setSystemVolume('media', 15);
  expect(app.phone.state.volumeWrites.map(({ index }) => index)).toEqual([7]);
});

test('repeated corrections within 2 s show one toast', async () => {
  const { phone } = await startApp({ records: { hearingSettings: buildChildLimit() } });
  await phone.setSystemVolume('media', 15);
  await phone.advanceTime(1000);
  await phone.setSystemVolume('media', 15);
  expect(phone.state.toasts).toEqual(['The child limit keeps the volume at 50% or lower']);
});

test('the child limit leaves the call volume alone', async () => {
  const app = await startApp({ records: { hearingSettings: buildChildLimit() } });
  await app.phone.setState({ isInCall: true });
  await app.runAction('volUp');
  expect(app.phone.getVolume('call').index).toBe(5);
});

test('the saved volume is in storage before the rule writes', async () => {
  const app = await startApp(NIGHT);
  const { setVolume } = app.device;
  let storedText;
  app.device.setVolume = (...args) => {
    storedText = app.storage.items.get('azrar.volumeRuleState');
    return setVolume(...args);
  };

  await app.advanceTo(NIGHT_START);

  expect(JSON.parse(storedText).data.savedVolumes).toMatchObject([
    { outputId: 'speaker', index: 11 },
  ]);
});

test('a schedule applies although storage is full', async () => {
  const app = await startApp(NIGHT);
  app.storage.state.isWriteFailing = true;
  await app.advanceTo(NIGHT_START);
  expect(app.getMediaIndex()).toBe(3);
});

test('an evaluation that changes nothing writes nothing to storage', async () => {
  const app = await startApp(NIGHT);
  await app.advanceTo(NIGHT_START);
  const { writeCount } = app.storage.state;

  await app.phone.emitEvent('onVolumeChange');
  await app.phone.emitEvent('onAlarm');

  expect(app.storage.state.writeCount).toBe(writeCount);
});

test('a time zone change into a schedule applies it', async () => {
  const app = await startApp(NIGHT);
  await app.phone.setUtcOffset(2 * HOUR_MS);
  expect(app.getMediaIndex()).toBe(3);
});

test('headphones connected after the start of a schedule outrank it', async () => {
  const app = await startApp({
    records: { schedules: [buildHeadphonesSchedule(), buildSchedule()] },
  });
  await app.advanceTo('2027-01-11T23:00:00');
  await app.phone.setHeadphonesConnected(true);
  expect(app.getMediaIndex()).toBe(0);
});

test('a pending Override can be answered from the shade', async () => {
  const app = await startApp(NIGHT);
  await app.advanceTo(NIGHT_START);
  await app.phone.sendCommand({ name: 'volUp', source: 'notification' });
  const [{ actionCommand }] = app.phone.state.notifications;

  await app.phone.sendCommand({ name: actionCommand, source: 'notification' });
  await app.phone.sendCommand({ name: 'volUp', source: 'notification' });

  expect(app.getMediaIndex()).toBe(4);
});

test('the Override notification goes when the schedule ends', async () => {
  const app = await startApp(NIGHT);
  await app.advanceTo(NIGHT_START);
  await app.runAction('volUp');
  await app.advanceTo('2027-01-12T07:00:00');
  expect(app.getNotificationIds()).toEqual([]);
});

test('an app rule ends when accessibility is turned off', async () => {
  const app = await startApp({
    mediaIndex: 4,
    records: { appRules: [buildAppRule({ volumePct: 80 })] },
  });
  await app.phone.setForegroundApp(NOTES);
  await app.phone.setPermission('accessibility', false);
  await app.phone.setForegroundApp(LAUNCHER);
  expect(app.phone.state.volumeWrites.map(({ index }) => index)).toEqual([12, 4]);
});

test('an ignored press shows why', async () => {
  const app = await startAppWithOverlay();
  app.phone.state.faults.ignoresVolumeWrites = true;
  await app.tapKey('volUp');
  expect(app.getMessage()).toEqual({ kind: 'volumeRefused' });
});

test('a press at the top of the range is not reported as refused', async () => {
  const app = await startAppWithOverlay({}, { mediaIndex: 15 });
  await app.tapKey('volUp');
  expect(app.getMessage()).toBeNull();
});
