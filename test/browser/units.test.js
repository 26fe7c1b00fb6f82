import { logFormula } from './actions.js';
import { expect, test } from './fixtures.js';

const US_OPTIONS = { locale: 'en-US' };

test('"38,5" is saved as 38.5 °C and marked as fever', async ({ phone }) => {
  await phone.openQuickEntry('temperature');
  await phone.fillField('Temperature in °C', '38,5');
  await phone.saveForm();
  await expect(phone.entryRows).toHaveText(/38\.5 °C.*Fever/);
});

test("100.3 °F opens as typed on the partner's phone", async ({ family, openPhone }) => {
  const phone = await openPhone(family.owner, US_OPTIONS);
  await phone.openQuickEntry('temperature');
  await phone.fillField('Temperature in °F', '100.3');
  await phone.saveForm();

  const partnerPhone = await openPhone(family.partner, US_OPTIONS);
  await partnerPhone.entryRows.click();
  await expect(partnerPhone.getField('Temperature in °F')).toHaveValue('100.3');
});

test('editing only the note in ounces keeps 120 ml', async ({ family, phone, openPhone }) => {
  await logFormula(phone, { amount: '120' });
  const partnerPhone = await openPhone(family.partner, US_OPTIONS);
  await partnerPhone.entryRows.click();
  await partnerPhone.fillField('Note', 'Slowly');
  await partnerPhone.saveForm();

  await expect(phone.entryRows).toHaveText(/Formula, 120 ml.*Slowly/);
});

test('a weight of 3450 offers 3.45 kg', async ({ phone }) => {
  await phone.openQuickEntry('weight');
  await phone.fillField('Weight in kg', '3450');
  await phone.pressButton('Use 3.45 kg');
  await phone.saveForm();
  await expect(phone.entryRows).toContainText('3.45 kg');
});

test('a weight in pounds is entered and shown as lb and oz', async ({ family, openPhone }) => {
  const phone = await openPhone(family.owner, US_OPTIONS);
  await phone.openQuickEntry('weight');
  await phone.fillField('Pounds', '11');
  await phone.fillField('Ounces', '7');
  await phone.saveForm();
  await expect(phone.entryRows).toContainText('11 lb 7 oz');
});

test('a US device shows 12-hour times', async ({ family, openPhone }) => {
  const phone = await openPhone(family.owner, US_OPTIONS);
  await phone.longPressTile('sleep');
  await expect(phone.getText('sleeping since 12:00 PM')).toBeVisible();
});

test('a unit setting applies to one device only', async ({ phone, partnerPhone }) => {
  await phone.openTab('Settings');
  await phone.selectOption('oz');
  await phone.openTab('Today');
  await logFormula(phone, { amount: '4', unit: 'oz' });

  await expect(phone.getTotal('milk')).toHaveText('4 oz');
  await expect(partnerPhone.getTotal('milk')).toHaveText('118 ml');
});
