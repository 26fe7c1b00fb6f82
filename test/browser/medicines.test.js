import { openNotebookRow } from './actions.js';
import { expect, test, toInstantToday } from './fixtures.js';

const PARACETAMOL = { medicineName: 'Paracetamol', medicineCode: '161', minGapMin: 240 };

const addDose = ({ partner, baby }, clockTime, fields) =>
  partner.addEntries(baby.id, [
    { type: 'medicine', startAt: toInstantToday(clockTime), ...fields },
  ]);

test('a typed brand name is matched to its ingredient', async ({ family, phone }) => {
  await addDose(family, '11:30', PARACETAMOL);
  await phone.openQuickEntry('medicine');
  await phone.fillField('Name', 'calpol');
  await expect(phone.sheet.getByRole('alert')).toContainText('Too soon');
});

test('the sheet mentions a recent dose that has no name', async ({ family, phone }) => {
  await addDose(family, '05:00', PARACETAMOL);
  await addDose(family, '11:30');
  await phone.openQuickEntry('medicine');
  await phone.openRow('Paracetamol');
  await expect(phone.sheet).toContainText('A medicine with no name was given at 11:30 by Sam.');
});

test('Sick days flags two doses that were too close', async ({ family, phone }) => {
  await addDose(family, '11:00', PARACETAMOL);
  await addDose(family, '11:30', PARACETAMOL);
  await openNotebookRow(phone, 'Sick days');
  await expect(phone.getText('30 min apart')).toBeVisible();
});

test('Sick days says when the phone is not in sync', async ({ phone }) => {
  await phone.setOffline(true);
  await openNotebookRow(phone, 'Sick days');
  await expect(phone.getText(/may not know of your partner's doses/)).toBeVisible();
});

test('closing the sheet asks before it discards a typed medicine', async ({ phone }) => {
  await phone.openQuickEntry('medicine');
  await phone.fillField('Name', 'Pink syrup');
  await phone.pressButton('Close');
  await expect(phone.getButton('Keep editing')).toBeVisible();
});

test('a medicine picked from the search is saved with its code', async ({ phone, family }) => {
  await phone.openQuickEntry('medicine');
  await phone.fillField('Name', 'parac');
  await phone.sheet
    .getByRole('button', { name: /^Paracetamol/ })
    .first()
    .click();
  await phone.saveForm();

  await expect
    .poll(async () => (await family.owner.history(family.baby.id)).entries)
    .toMatchObject([{ medicineCode: '161' }]);
});

test('a medicine typed offline is saved with a null code', async ({ phone, family }) => {
  await phone.setOffline(true);
  await phone.openQuickEntry('medicine');
  await phone.fillField('Name', 'Pink syrup');
  await phone.saveForm();
  await phone.setOffline(false);

  await expect
    .poll(async () => (await family.owner.history(family.baby.id)).entries)
    .toMatchObject([{ medicineName: 'Pink syrup', medicineCode: null }]);
});
