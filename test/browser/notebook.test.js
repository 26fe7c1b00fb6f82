import { openNotebookRow, readReminderTimes } from './actions.js';
import { expect, test, toInstantToday } from './fixtures.js';

test('a check-up reaches the partner', async ({ phone, partnerPhone }) => {
  await openNotebookRow(partnerPhone, 'Check-ups');
  await openNotebookRow(phone, 'Check-ups');
  await phone.pressButton('Add Check-up');
  await phone.fillField('What for', '8-week check');
  await phone.saveForm();
  await expect(partnerPhone.getButton(/^8-week check/)).toContainText('10 Jun 2025');
});

test("a vaccine given moves off the partner's due list", async ({ phone, partnerPhone }) => {
  await openNotebookRow(partnerPhone, 'Vaccines');
  await openNotebookRow(phone, 'Vaccines');
  await phone.selectOption('UK');
  await expect(partnerPhone.getButton(/^MenB, dose 1/)).toContainText('Due');

  await phone.openRow('MenB, dose 1');
  await phone.fillField('Lot number', 'AB12');
  await phone.saveForm();
  await expect(partnerPhone.getButton(/^MenB, dose 1/)).toHaveText([/10 Jun 2025 · lot AB12/]);
});

test('the partner is warned about a dose that is too soon', async ({ phone, partnerPhone }) => {
  await phone.openQuickEntry('medicine');
  await phone.pickValue('Time', '10:30');
  await phone.fillField('Name', 'Pink syrup');
  await phone.fillField('Dose', '2.5');
  await phone.selectOption('ml');
  await phone.fillField('Minimum gap in h', '4');
  await phone.saveForm();

  await partnerPhone.openQuickEntry('medicine');
  await partnerPhone.openRow('Pink syrup');
  await expect(partnerPhone.sheet.getByRole('alert')).toHaveText(
    'Too soon: your minimum gap is 4 h. Last given at 10:30 by Alex, 2.5 ml, 1 h 30 min before this.',
  );
});

test("the mother's pages reach her second phone, and not the partner's", async ({
  family,
  phone,
  openPhone,
}) => {
  await openNotebookRow(phone, 'Pregnancy');
  await phone.pressButton('Add Postnatal check-up');
  await phone.fillField('Notes', 'Healing well');
  await phone.saveForm();

  const secondPhone = await openPhone(family.owner);
  await openNotebookRow(secondPhone, 'Pregnancy');
  await expect(secondPhone.getText('Healing well')).toBeVisible();
  const partnerPhone = await openPhone(family.partner);
  await openNotebookRow(partnerPhone, 'Pregnancy');
  await expect(partnerPhone.getText(/^Keep the week, weight/)).toBeVisible();
});

test('an invalid blood pressure shows an inline error', async ({ phone }) => {
  await openNotebookRow(phone, 'Pregnancy');
  await phone.pressButton('Add Pregnancy check-up');
  await phone.fillField('Blood pressure, upper', '80');
  await phone.fillField('Blood pressure, lower', '120');
  await expect(phone.page.getByRole('alert')).toHaveText('This must be below the upper number');
  await expect(phone.getButton('Save')).toBeDisabled();
});

test('an allergy saved offline shows at the top of the notebook', async ({ phone }) => {
  await phone.setOffline(true);
  await openNotebookRow(phone, 'Allergies');
  await phone.pressButton('Add Allergy');
  await phone.fillField('Allergic to', 'Egg');
  await phone.saveForm();
  await phone.pressButton('Back');
  await expect(phone.getButton(/^Allergies/)).toContainText('Allergy: Egg');
});

test('an appointment schedules its reminder', async ({ phone }) => {
  await openNotebookRow(phone, 'Appointments');
  await phone.pressButton('Add Appointment');
  await phone.fillField('What for', 'Hearing test');
  await phone.pickValue('Date', '2025-06-20');
  await phone.selectOption('1 day');
  await phone.pressButton('Allow');
  await phone.saveForm();
  await expect.poll(() => readReminderTimes(phone)).toEqual(['2025-06-19T09:00:00.000Z']);
});

test('a milestone is ticked with its date', async ({ phone }) => {
  await openNotebookRow(phone, 'Milestones');
  await phone.page.getByRole('checkbox').first().click();
  await phone.saveForm();
  await expect(phone.page.getByRole('checkbox', { checked: true })).toContainText('10 Jun 2025');
});

test('a hospital visit from Today shows in the notebook', async ({ family, phone }) => {
  const visit = { type: 'hospital', startAt: toInstantToday('09:00'), note: 'Hip scan' };
  await family.partner.addEntries(family.baby.id, [visit]);
  await openNotebookRow(phone, 'Check-ups');
  await expect(phone.getButton(/^10 Jun 2025/)).toContainText('Hip scan');
});
