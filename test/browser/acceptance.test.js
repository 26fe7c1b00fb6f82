import {
  enableReminder,
  joinWithCode,
  logDefaultEntry,
  logFormula,
  logSleep,
  readReminderTimes,
  startTimer,
} from './actions.js';
import { expect, expectSynced, test, toInstantToday } from './fixtures.js';

test('acceptance 1: a first baby opens an empty Today', async ({ stack, launchPhone }) => {
  const phone = await launchPhone();
  await phone.signIn(await stack.api.createParent());
  await phone.fillField('Name', 'Ivo');
  await phone.pickValue('Birth date', '2025-06-01');
  await phone.saveForm();

  await expect(phone.getText('Tap a button below to log the first event')).toBeVisible();
  await expect(phone.page.getByTestId(/^total-/)).toHaveText(['0 min', '0 ml', '0 h', '0', '0']);
});

test('acceptance 2: two bottles give their total and two blocks', async ({ phone }) => {
  await logFormula(phone, { amount: '120', time: '08:00' });
  await logFormula(phone, { amount: '90', time: '11:00' });

  await expect(phone.getTotal('milk')).toHaveText('210 ml');
  await expect(phone.page.getByTestId('block')).toHaveCount(2);
});

test("acceptance 3: the partner's entry shows within 3 s", async ({ phone, partnerPhone }) => {
  await partnerPhone.openQuickEntry('pee');
  await partnerPhone.pressButton('Save');

  await expect(phone.entryRows).toHaveText([/Pee.*Sam/], { timeout: 3000 });
});

test('acceptance 4: the timer logs each side', async ({ phone, family }) => {
  await startTimer(phone, 'left');
  await phone.setTime(toInstantToday('12:05'));
  await phone.pressButton(/^Right/);
  await phone.setTime(toInstantToday('12:08'));
  await phone.pressButton('Finish');

  await expect(phone.getTotal('nursing')).toHaveText('8 min');
  await expect
    .poll(async () => (await family.owner.history(family.baby.id)).entries)
    .toMatchObject([{ type: 'nursing', sideLeftSec: 300, sideRightSec: 180 }]);
});

test('acceptance 5: the timer runs while the app is closed', async ({ phone, stack }) => {
  await startTimer(phone, 'left');
  await phone.page.goto('about:blank');
  await phone.setTime(toInstantToday('12:02'));
  await phone.page.goto(stack.appUrl);

  await phone.pressButton(/^Nursing on the left/);
  await expect(phone.page.getByRole('timer')).toHaveText('02:00');
});

test('acceptance 6: offline entries upload on reconnect', async ({ phone, partnerPhone }) => {
  await phone.setOffline(true);
  await logDefaultEntry(phone, 'pee');
  await logDefaultEntry(phone, 'bath');
  await expect(phone.syncBadge).toContainText('pending (2)');

  await phone.setOffline(false);
  await expectSynced(phone);
  await expect(partnerPhone.entryRows).toHaveCount(2);
});

test('acceptance 7: a sleep is split at midnight', async ({ phone }) => {
  await phone.setTime(toInstantToday('07:00'));
  await logSleep(phone, { start: '22:00', end: '06:00' });

  await expect(phone.getTotal('sleep')).toHaveText('6 h');
  await phone.pressButton('Previous day');
  await expect(phone.getTotal('sleep')).toHaveText('2 h');
});

test('acceptance 8: a temperature of 45 cannot be saved', async ({ phone }) => {
  await phone.openQuickEntry('temperature');
  await phone.fillField('Temperature in °C', '45');

  await expect(phone.sheet.getByRole('alert')).toHaveText('Enter 34.0 °C to 43.0 °C');
  await expect(phone.getButton('Save')).toBeDisabled();
});

test('acceptance 9: the reminder follows the last feed', async ({ phone }) => {
  await enableReminder(phone);
  await phone.openTab('Today');

  await logFormula(phone, { amount: '120', time: '10:00' });
  await expect.poll(() => readReminderTimes(phone)).toEqual([toInstantToday('13:00')]);
  await logFormula(phone, { amount: '120', time: '11:00' });
  await expect.poll(() => readReminderTimes(phone)).toEqual([toInstantToday('14:00')]);
});

test('acceptance 10: 5.2 kg at two months is plotted inside the bands', async ({ phone }) => {
  await phone.openTab('Graphs');
  await phone.selectOption('Growth');
  await expect(phone.getText('Add a height or weight to see the curve')).toBeVisible();
  await phone.pressButton('Add Weight');
  await phone.fillField('Weight in kg', '5.2');
  await phone.saveForm();

  const pointCentre = await phone.page.getByTestId('measurements').evaluate((point) => {
    const { x, y, width, height } = point.getBBox();
    return { x: x + width / 2, y: y + height / 2 };
  });
  const isInsideBand = await phone.page
    .getByTestId('percentiles-3-97')
    .evaluate(
      (band, centre) =>
        band.isPointInFill(Object.assign(band.ownerSVGElement.createSVGPoint(), centre)),
      pointCentre,
    );
  expect(isInsideBand).toBe(true);
});

test('acceptance 11: a deletion reaches both phones', async ({ phone, partnerPhone }) => {
  await logFormula(phone, { amount: '120' });
  await expect(partnerPhone.getTotal('milk')).toHaveText('120 ml');

  await phone.entryRows.click();
  await phone.pressButton('Delete');
  await phone.answerDialog('Delete');

  for (const device of [phone, partnerPhone]) {
    await expect(device.getTotal('milk')).toHaveText('0 ml');
    await expect(device.entryRows).toHaveCount(0);
  }
});

test('acceptance 12: a 25-hour-old invite is refused', async ({ stack, launchPhone }) => {
  const owner = await stack.api.createParent();
  const baby = await owner.createBaby();
  const { code } = await owner.invite(baby.id);
  await stack.database.query(
    `UPDATE invites SET "expiresAt" = "expiresAt" - interval '25 hours' WHERE "babyId" = $1`,
    [baby.id],
  );

  const phone = await launchPhone();
  await phone.signIn(await stack.api.createParent());
  await joinWithCode(phone, code);

  await expect(phone.page.getByRole('alert')).toHaveText('Code no longer valid');
});
