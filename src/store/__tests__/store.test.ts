import { buildSchedule } from '../../../test/fixtures';
import { createApp, startApp, startAppWithOverlay } from '../../../test/runtimeHarness';

const getStoredData = (app, name) => JSON.parse(app.storage.items.get(`azrar.${name}`)).data;

test('a record is stored with its format version', async () => {
  const app = await startApp();
  await app.updateRecord('extrasSettings', { extraDimPct: 30 });
  expect(app.storage.items.get('azrar.extrasSettings')).toBe(
    '{"version":1,"data":{"proximityOff":false,"extraDimPct":30}}',
  );
});

test('a staged change is not stored', async () => {
  const app = await startApp();
  app.runtime.store.stageRecord('extrasSettings', { extraDimPct: 30 });
  await app.restartProcess();
  expect(app.getState().records.extrasSettings.extraDimPct).toBe(0);
});

describe('a record that is not JSON', () => {
  async function startWithDamagedRecord(name) {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const app = createApp({ records: { schedules: [buildSchedule()] } });
    app.storage.items.set(`azrar.${name}`, '{"vers');
    await app.startProcess();
    return app;
  }

  test('leaves the other records whole', async () => {
    expect(
      (await startWithDamagedRecord('overlayConfig')).getState().records.schedules,
    ).toHaveLength(1);
  });

  test('keeps the child limit on', async () => {
    expect((await startWithDamagedRecord('hearingSettings')).getState().settings.limitPct).toBe(50);
  });
});

describe('after a failed read', () => {
  async function restartWithReadFailure() {
    const app = await startAppWithOverlay(
      { size: 70 },
      { mediaIndex: 11, records: { schedules: [buildSchedule({ start: '20:00' })] } },
    );
    app.storage.state.isReadFailing = true;
    await app.restartProcess();
    return app;
  }

  test('an edit does not overwrite the record', async () => {
    const app = await restartWithReadFailure();
    await app.updateRecord('overlayConfig', { posY: 0 });
    expect(getStoredData(app, 'overlayConfig').size).toBe(70);
  });

  test('the service stays required', async () => {
    expect((await restartWithReadFailure()).phone.state.service.isRequired).toBe(true);
  });

  test('an active schedule does not end', async () => {
    expect((await restartWithReadFailure()).getMediaIndex()).toBe(3);
  });

  test('the overlay returns by itself once storage answers', async () => {
    const app = await restartWithReadFailure();
    app.storage.state.isReadFailing = false;
    await app.phone.advanceTime(2000);
    expect(app.phone.state.overlay.isControlsVisible).toBe(true);
  });
});

describe('after a failed write', () => {
  async function dragWithWriteFailure() {
    const app = await startAppWithOverlay();
    await app.restartProcess();
    app.storage.state.isWriteFailing = true;
    await app.dragKey('power', { y: -1000 });
    return app;
  }

  test('the overlay says so', async () => {
    expect((await dragWithWriteFailure()).getMessage()).toEqual({ kind: 'saveFailed' });
  });

  test('the change is stored once storage accepts it', async () => {
    const app = await dragWithWriteFailure();
    app.storage.state.isWriteFailing = false;
    await app.phone.advanceTime(2000);
    expect(getStoredData(app, 'overlayConfig').posY).toBe(0);
  });
});
