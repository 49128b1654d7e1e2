import { expect, test } from '../browser';
import { AZRAR, buildAppRule, buildChildLimit, buildSchedule, NOTES, PREMIUM } from '../fixtures';

const buildSchedules = (count) =>
  Array.from({ length: count }, (_, index) => buildSchedule({ id: `id${index}` }));

async function openScheduleForm(phone, records = {}) {
  await phone.install({ records });
  await phone.openTile('schedules');
  await phone.pressButton(phone.t('schedules.add'));
}

async function setTime(phone, labelKey, text) {
  await phone.getRow(phone.t(labelKey)).click();
  await phone.getByRole('textbox', phone.t(labelKey)).fill(text);
  await phone.pressButton(phone.t('common.ok'));
}

test.describe('schedules', () => {
  test('an error is shown at its field and the rest of the form is kept', async ({ phone }) => {
    await openScheduleForm(phone);
    await phone.getByRole('textbox', 'Name').fill('Nap');
    await setTime(phone, 'scheduleForm.end', '22:00');
    await phone.pressButton('Save');
    await expect(phone.page.getByRole('alert')).toHaveText('The start and end must be different.');
    await expect(phone.getByRole('textbox', 'Name')).toHaveValue('Nap');
  });

  test('the third one opens the Paywall', async ({ phone }) => {
    await openScheduleForm(phone, { schedules: buildSchedules(2) });
    await expect(phone.getByRole('heading', 'Azrar Premium')).toBeVisible();
  });

  test('a full list says so', async ({ phone }) => {
    await openScheduleForm(phone, { ...PREMIUM, schedules: buildSchedules(100) });
    await expect(phone.page.getByRole('dialog')).toContainText('up to 100 schedules');
  });

  test('switching off the active one restores the volume', async ({ phone }) => {
    await phone.install({ records: { schedules: [buildSchedule({ start: '20:00' })] } });
    await phone.openTile('schedules');
    await phone.getByRole('switch', 'Enable Night').click();
    expect(await phone.getMediaIndex()).toBe(15);
  });

  test('a card opens again after a short swipe', async ({ phone }) => {
    await phone.install({ records: { schedules: [buildSchedule()] } });
    await phone.openTile('schedules');
    await phone.drag(phone.getRow('Night'), { x: -20 });
    await phone.page.waitForTimeout(1000);
    await phone.getRow('Night').click();
    await expect(phone.getByRole('heading', 'Edit Schedule')).toBeVisible();
  });

  test('an edit replaces the schedule', async ({ phone }) => {
    await phone.install({ records: { schedules: [buildSchedule()] } });
    await phone.openTile('schedules');
    await phone.getRow('Night').click();
    await phone.getByRole('radio', 'Mute').click();
    await phone.pressButton('Save');
    expect(await phone.simulator.getRecord('schedules')).toEqual([
      buildSchedule({ action: 'mute' }),
    ]);
  });

  test('one that the device ignores is marked as not applied', async ({ phone }) => {
    await phone.install({ records: { schedules: [buildSchedule()] } });
    await phone.openTile('schedules');
    await phone.simulator.setFaults({ ignoresVolumeWrites: true });
    await phone.simulator.setTime('2027-01-11T22:00:00');
    await expect(phone.getRow('Night')).toContainText('Not applied');
  });

  test.describe('in Arabic', () => {
    test.use({ language: 'ar' });

    test('a time in Arabic-Indic digits is stored in Latin digits', async ({ phone }) => {
      await openScheduleForm(phone);
      await phone.getByRole('textbox', phone.t('scheduleForm.name')).fill(' الليل ');
      await setTime(phone, 'scheduleForm.start', '٢٣:٣٠');
      await phone.pressButton(phone.t('common.save'));
      expect(await phone.simulator.getRecord('schedules')).toMatchObject([
        { name: 'الليل', start: '23:30' },
      ]);
    });
  });
});

test.describe('app rules', () => {
  test('the search filters the list', async ({ phone }) => {
    await phone.install();
    await phone.openTile('smart');
    await phone.getByRole('textbox', 'Search apps').fill(' CAFE');
    await expect(phone.getRow('Notes')).toBeHidden();
    await expect(phone.getRow('Café Finder')).toBeVisible();
  });

  test('the rule of an uninstalled app can be deleted', async ({ phone }) => {
    await phone.install({
      records: {
        appRules: [
          buildAppRule({ packageName: 'com.example.removed', label: 'Removed', hide: true }),
        ],
      },
    });
    await phone.openTile('smart');
    await phone.getRow('Removed').click();
    await phone.pressButton('Delete rule');
    await phone.pressButton('Delete');
    expect(await phone.simulator.getRecord('appRules')).toEqual([]);
  });

  test('a rule with no option is not saved', async ({ phone }) => {
    await phone.install();
    await phone.openTile('smart');
    await phone.getRow('Notes').click();
    await phone.pressButton('Save');
    await expect(phone.getText('Turn on at least one option.')).toBeVisible();
  });
});

test.describe('the child limit', () => {
  async function openHearing(phone, records = { hearingSettings: buildChildLimit() }) {
    await phone.install({ records });
    await phone.openTile('hearing');
  }

  async function unlockLimit(phone) {
    await openHearing(phone);
    await phone.getRow('Change limit').click();
    await phone.enterPin('1234');
    await expect(phone.page.getByRole('dialog')).toBeHidden();
  }

  test('can be changed with the PIN after a lapse', async ({ phone }) => {
    await unlockLimit(phone);
    await phone.drag(phone.getByRole('slider', 'Maximum volume'), { x: -190 });
    expect(await phone.getMediaIndex()).toBe(4);
  });

  test('locks again when the Activity pauses', async ({ phone }) => {
    await unlockLimit(phone);
    await phone.simulator.setForegroundApp(NOTES);
    await phone.simulator.setForegroundApp(AZRAR);
    await expect(phone.getByRole('slider', 'Maximum volume')).toBeDisabled();
  });

  test('stays off if the two PINs differ', async ({ phone }) => {
    await openHearing(phone, PREMIUM);
    await phone.getByRole('switch', 'Child limit').click();
    await phone.enterPin('12344321');
    await expect(phone.getText('The PINs did not match. Start again.')).toBeVisible();
    expect((await phone.simulator.getRecord('hearingSettings')).childLimitOn).toBe(false);
  });

  test('takes a changed PIN', async ({ phone, page }) => {
    await openHearing(phone);
    await phone.getRow('Change PIN').click();
    await phone.enterPin('123498769876');
    await expect(page.getByRole('dialog')).toBeHidden();
    await phone.getByRole('switch', 'Child limit').click();
    await phone.enterPin('9876');
    await expect(phone.getByRole('switch', 'Child limit')).not.toBeChecked();
  });

  test('shows a recovery route during a lockout that outlives a restart', async ({
    phone,
    page,
  }) => {
    await openHearing(phone);
    await phone.getByRole('switch', 'Child limit').click();
    await phone.enterPin('0000'.repeat(5));
    await phone.simulator.restartProcess();
    await phone.simulator.setForegroundApp(AZRAR);
    await phone.openTile('hearing');
    await phone.getByRole('switch', 'Child limit').click();
    await expect(page.getByRole('timer')).toContainText('Too many attempts');

    await phone.pressButton('Forgot PIN?');
    await expect(page.getByRole('dialog')).toContainText('Clear storage');
  });
});
