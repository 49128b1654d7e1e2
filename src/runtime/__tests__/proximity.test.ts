import { PREMIUM } from '../../../test/fixtures';
import { startApp } from '../../../test/runtimeHarness';

async function startPhone(proximityOff = true) {
  return (await startApp({ records: { ...PREMIUM, extrasSettings: { proximityOff } } })).phone;
}

async function coverSensor(phone, durationMs) {
  await phone.setState({ isNear: true });
  await phone.advanceTime(durationMs);
}

test('1 s of near locks the screen', async () => {
  const phone = await startPhone();
  await coverSensor(phone, 1000);
  expect(phone.state.globalActions).toEqual(['lock']);
});

test('a shorter near does not lock it', async () => {
  const phone = await startPhone();
  await coverSensor(phone, 999);
  await phone.setState({ isNear: false });
  await phone.advanceTime(5000);
  expect(phone.state.globalActions).toEqual([]);
});

test('a sensor stuck at near does not lock it again after a wake-up', async () => {
  const phone = await startPhone();
  await coverSensor(phone, 1000);
  await phone.setState({ isScreenOn: true });
  await phone.advanceTime(5000);
  expect(phone.state.isScreenOn).toBe(true);
});

test('a call suspends the lock', async () => {
  const phone = await startPhone();
  await phone.setState({ isInCall: true });
  await coverSensor(phone, 5000);
  expect(phone.state.globalActions).toEqual([]);
});

test.each([
  [true, true, true],
  [true, false, false],
  [false, true, false],
])(
  'with the feature %s and the screen %s, the sensor is registered: %s',
  async (proximityOff, isScreenOn, expected) => {
    const phone = await startPhone(proximityOff);
    await phone.setState({ isScreenOn });
    expect(phone.state.isProximityEnabled).toBe(expected);
  },
);
