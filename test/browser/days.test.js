import { logFormula, logSleep, openSettingsRow } from './actions.js';
import { expect, test, toInstantToday } from './fixtures.js';

const getDateSwitcher = (phone) => phone.getButton(/open the calendar$/);

test('an evening entry in New York shows on Today', async ({ family, openPhone }) => {
  const options = { timezoneId: 'America/New_York', time: '2025-06-10T21:50:00-04:00' };
  const phone = await openPhone(family.owner, options);
  await logFormula(phone, { amount: '90' });
  await expect(phone.getTotal('milk')).toHaveText('90 ml');
});

test('a sleep across midnight can be opened from both days', async ({ phone }) => {
  await phone.setTime(toInstantToday('01:00'));
  await logSleep(phone, { start: '21:00', end: '00:20' });

  await phone.entryRows.click();
  await expect(phone.sheet).toContainText('3 h 20 min');
  await phone.pressButton('Close');
  await phone.pressButton('Previous day');
  await expect(phone.getTotal('sleep')).toHaveText('3 h');
  await phone.entryRows.click();
  await expect(phone.sheet).toContainText('3 h 20 min');
});

test('at 00:15, a sleep from 23:50 to 00:10 starts yesterday', async ({ phone }) => {
  await phone.setTime(toInstantToday('00:15'));
  await logSleep(phone, { start: '23:50', end: '00:10' });
  await expect(phone.entryRows).toHaveText(/23:50.*9 Jun.*Sleep, 20 min/);
});

test('at 07:30, a sleep from 19:00 to 06:30 starts yesterday', async ({ phone }) => {
  await phone.setTime(toInstantToday('07:30'));
  await logSleep(phone, { start: '19:00', end: '06:30' });
  await expect(phone.entryRows).toContainText('Sleep, 11 h 30 min');
});

test('Quick Entry on a past day says which day it logs for', async ({ phone }) => {
  await phone.pressButton('Previous day');
  await phone.openQuickEntry('pee');
  await expect(phone.sheet.getByRole('alert')).toHaveText('You are logging for yesterday.');
});

test('the app returns to today after an hour in the background', async ({ phone }) => {
  const setVisibility = (visibilityState) =>
    phone.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);

  await phone.pressButton('Previous day');
  await setVisibility('hidden');
  await phone.setTime(toInstantToday('13:00'));
  await setVisibility('visible');
  await expect(getDateSwitcher(phone)).toHaveText('Today, Tue 10 Jun');
});

test('a weight dated before the birth is refused', async ({ phone }) => {
  await phone.openQuickEntry('weight');
  await phone.fillField('Weight in kg', '3');
  await phone.pickValue('Time day', '2025-03-12');
  await expect(phone.sheet.getByRole('alert')).toHaveText('The date cannot be before the birth');
});

test('at 00:02, stepping back 5 minutes gives 23:57 yesterday', async ({ phone }) => {
  await phone.setTime(toInstantToday('00:02'));
  await phone.openQuickEntry('formula');
  await phone.pressButton('Time 5 minutes earlier');
  await expect(phone.sheet).toContainText(/23:57.*yesterday/);
});

test('Today moves to the new day at midnight', async ({ phone }) => {
  await phone.setTime('2025-06-11T00:00:05Z');
  await phone.page.clock.runFor(10_000);
  await expect(getDateSwitcher(phone)).toHaveText('Today, Wed 11 Jun');
});

for (const timezoneId of ['Asia/Tokyo', 'America/Los_Angeles']) {
  test(`a birth date picked in ${timezoneId} is stored unchanged`, async ({
    family,
    openPhone,
  }) => {
    const phone = await openPhone(family.owner, { timezoneId });
    await openSettingsRow(phone, 'Baby profile');
    await phone.pickValue('Birth date', '2025-03-01');
    await expect(phone.getButton('Birth date: 1 Mar 2025')).toBeVisible();
    await phone.saveForm();

    await expect
      .poll(async () => (await family.owner.history(family.baby.id)).baby.birthDate)
      .toBe('2025-03-01');
  });
}

test('a sleep that is open for 30 hours asks when the baby woke', async ({ phone, family }) => {
  await family.owner.addEntries(family.baby.id, [
    { type: 'sleep', startAt: '2025-06-09T06:00:00Z' },
  ]);
  await expect(phone.getText(/^When did Mia wake\?/)).toBeVisible();
});

test('a swipe to the right shows the previous day', async ({ phone }) => {
  const { x, y } = await getDateSwitcher(phone).boundingBox();
  await phone.page.mouse.move(x, y + 70);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 150, y + 70, { steps: 8 });
  await phone.page.mouse.up();
  await expect(getDateSwitcher(phone)).toHaveText('Yesterday, Mon 9 Jun');
});

test('the calendar jumps to a day in another month', async ({ phone }) => {
  await getDateSwitcher(phone).click();
  await phone.pressButton('Previous month');
  await phone.pressButton('14 May 2025');
  await expect(getDateSwitcher(phone)).toHaveText('Wed 14 May');
});
