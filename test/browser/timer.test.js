import { startTimer, switchBaby } from './actions.js';
import { TODAY, expect, test, toInstantToday } from './fixtures.js';

test('paused time is not counted', async ({ phone }) => {
  await startTimer(phone, 'right');
  await phone.setTime(toInstantToday('12:04'));
  await phone.pressButton('Pause');
  await phone.setTime(toInstantToday('12:20'));
  await phone.pressButton('Resume');
  await phone.setTime(toInstantToday('12:21'));
  await phone.pressButton('Finish');
  await expect(phone.getTotal('nursing')).toHaveText('5 min');
});

test('the timer keeps the time, minutes and note entered on the sheet', async ({ phone }) => {
  await phone.openQuickEntry('nursing');
  await phone.pressButton('Time 5 minutes earlier');
  await phone.pressButton('Left up');
  await phone.fillField('Note', 'Good latch');
  await phone.pressButton('Start right timer');
  await phone.setTime(toInstantToday('12:25'));
  await phone.pressButton('Finish');
  await expect(phone.entryRows).toHaveText(/11:55.*Nursing, 30 min.*Good latch/);
});

test('the next feed counts from a running timer', async ({ phone }) => {
  await startTimer(phone, 'left');
  await phone.pressButton('Back');
  await expect(phone.page.getByTestId('glance')).toContainText('Next feed15:00');
});

test('a session under 10 seconds is discarded', async ({ phone }) => {
  await startTimer(phone, 'left');
  await phone.setTime(`${TODAY}T12:00:09Z`);
  await phone.pressButton('Finish');
  await expect(phone.getText('Under 10 seconds, so nothing was logged')).toBeVisible();
  await expect(phone.entryRows).toHaveCount(0);
});

test('after 3 hours the app asks whether the timer was forgotten', async ({ phone }) => {
  await startTimer(phone, 'left');
  await phone.setTime(toInstantToday('15:00'));
  await phone.pressButton('Yes, fix the minutes');
  await expect(phone.getField('Left in min')).toHaveValue('180');
});

test('the next feed shows which side came last', async ({ phone }) => {
  await startTimer(phone, 'right');
  await phone.setTime(toInstantToday('12:10'));
  await phone.pressButton('Finish');
  await phone.openQuickEntry('nursing');
  await expect(phone.sheet).toContainText('Last feed ended on the right');
});

test("finishing one twin's timer leaves the other's running", async ({ family, phone }) => {
  await family.owner.createBaby({ name: 'Ivo', birthDate: family.baby.birthDate });
  await startTimer(phone, 'left');
  await phone.pressButton('Back');
  await switchBaby(phone, 'Ivo');
  await phone.setTime(toInstantToday('12:01'));
  await startTimer(phone, 'right');
  await phone.pressButton('Back');

  await switchBaby(phone, 'Mia');
  await phone.setTime(toInstantToday('12:10'));
  await phone.pressButton(/^Nursing on the left/);
  await phone.pressButton('Finish');

  await expect(phone.getTotal('nursing')).toHaveText('10 min');
  await switchBaby(phone, 'Ivo');
  await expect(phone.getButton('Nursing on the right, 09:00')).toBeVisible();
});
