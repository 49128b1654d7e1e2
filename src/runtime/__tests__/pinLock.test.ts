import { flushPromises } from '../../../dev/fakes/clock';
import { buildChildLimit } from '../../../test/fixtures';
import { startApp } from '../../../test/runtimeHarness';
import { hashPin } from '../../domain/pin';
import { MINUTE_MS } from '../../domain/time';

const verifyPin = (app, pin) => app.runtime.pinLock.verifyPin(pin);

async function startWithFailedAttempts(attemptCount) {
  const app = await startApp({ records: { hearingSettings: buildChildLimit() } });
  for (let attempt = 0; attempt < attemptCount; attempt++) verifyPin(app, '0000');
  await flushPromises();
  return app;
}

test.each(['1234', '١٢٣٤', '۱۲۳۴'])('the PIN 1234 is accepted as %s', async (pin) => {
  expect(verifyPin(await startWithFailedAttempts(0), pin)).toBe(true);
});

test('a PIN set in Arabic-Indic digits has the hash of its Latin form', () => {
  expect(hashPin('١٢٣٤', 'salt')).toBe(buildChildLimit().pinHash);
});

test.each([
  [4, true],
  [5, false],
])('after %i wrong attempts, accepting the right PIN is %s', async (attemptCount, expected) => {
  expect(verifyPin(await startWithFailedAttempts(attemptCount), '1234')).toBe(expected);
});

test('the attempt count survives a restart', async () => {
  const app = await startWithFailedAttempts(4);
  await app.restartProcess();
  verifyPin(app, '0000');
  expect(verifyPin(app, '1234')).toBe(false);
});

test.each([
  ['a restart', (app) => app.restartProcess()],
  ['a clock set forward', (app) => app.phone.setTime('2027-02-01T00:00:00')],
])('the lockout survives %s', async (_, interruptLockout) => {
  const app = await startWithFailedAttempts(5);
  await interruptLockout(app);
  expect(verifyPin(app, '1234')).toBe(false);
});

test('the lockout ends after 5 minutes in total', async () => {
  const app = await startWithFailedAttempts(5);
  await app.phone.advanceTime(3 * MINUTE_MS);
  await app.restartProcess();
  await app.phone.advanceTime(2 * MINUTE_MS);
  expect(verifyPin(app, '1234')).toBe(true);
});
