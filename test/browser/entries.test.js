import { TYPE_KEYS } from '@cradlenote/core/recordTypes.js';
import { logDefaultEntry, logFormula } from './actions.js';
import { expect, expectSynced, test, toInstantToday } from './fixtures.js';

const REQUIRED_FIELDS = {
  temperature: ['Temperature in °C', '37'],
  weight: ['Weight in kg', '5'],
  height: ['Height in cm', '57'],
  head: ['Head size in cm', '38'],
};

test('every record type can be logged and has a block on the time bar', async ({ phone }) => {
  for (const type of TYPE_KEYS) {
    await phone.openQuickEntry(type);
    if (REQUIRED_FIELDS[type]) await phone.fillField(...REQUIRED_FIELDS[type]);
    await phone.saveForm();
  }
  await expect(phone.page.getByTestId('block')).toHaveCount(TYPE_KEYS.length);
});

test('three taps on Save create one entry', async ({ phone }) => {
  await phone.openQuickEntry('pee');
  await phone.getButton('Save').evaluate((button) => {
    button.click();
    button.click();
    button.click();
  });
  await phone.sheet.waitFor({ state: 'detached' });
  await expectSynced(phone);
  await expect(phone.entryRows).toHaveCount(1);
});

test('the amount starts at the last one, and steps by 10', async ({ phone }) => {
  await logFormula(phone, { amount: '45' });
  await phone.openQuickEntry('formula');
  await phone.pressButton('Amount up');
  await expect(phone.getField('Amount in ml')).toHaveValue('55');
});

test('a long press logs a bottle at the last amount', async ({ phone }) => {
  await logFormula(phone, { amount: '45' });
  await phone.longPressTile('formula');
  await expect(phone.getTotal('milk')).toHaveText('90 ml');
});

test('Undo removes the entry of a long press', async ({ phone }) => {
  await phone.longPressTile('pee');
  await expect(phone.getTotal('pee')).toHaveText('1');
  await phone.pressButton('Undo');
  await expect(phone.getTotal('pee')).toHaveText('0');
});

test('a long press on Medicine opens the sheet instead of logging', async ({ phone }) => {
  await phone.longPressTile('medicine');
  await expect(phone.sheet).toHaveAccessibleName('Medicine');
});

test('Wake up ends the open sleep now', async ({ phone }) => {
  await phone.longPressTile('sleep');
  await expect(phone.getText('sleeping since 12:00')).toBeVisible();
  await phone.setTime(toInstantToday('13:30'));
  await phone.pressButton('Wake up');
  await expect(phone.entryRows).toContainText('Sleep, 1 h 30 min');
});

test('"Wet too" logs a pee with the poop', async ({ phone }) => {
  await phone.openQuickEntry('poop');
  await phone.toggleSwitch('Wet too');
  await phone.saveForm();
  await expect(phone.page.getByTestId(/^total-(poop|pee)$/)).toHaveText(['1', '1']);
});

test('a tap near a block opens its entry', async ({ phone }) => {
  await logFormula(phone, { amount: '80', time: '06:00' });
  const { x, y } = await phone.page.getByTestId('block').boundingBox();
  await phone.page.mouse.click(x + 20, y + 10);
  await expect(phone.getField('Amount in ml')).toHaveValue('80');
});

test('Edit Entry names the creator and the last editor', async ({ phone, partnerPhone }) => {
  await logDefaultEntry(phone, 'bath');
  await partnerPhone.entryRows.click();
  await partnerPhone.fillField('Note', 'Hair washed');
  await partnerPhone.saveForm();

  await phone.entryRows.click();
  await expect(phone.sheet).toContainText('Logged by Alex, edited by Sam');
});

test("an open form shows the partner's conflicting note", async ({ phone, partnerPhone }) => {
  await logDefaultEntry(phone, 'bath');
  await phone.entryRows.click();
  await phone.fillField('Note', 'Hair washed');

  await partnerPhone.entryRows.click();
  await partnerPhone.fillField('Note', 'Rash on her back');
  await partnerPhone.saveForm();
  await expect(phone.sheet.getByRole('alert')).toContainText('Rash on her back');
});

test('closing the sheet asks before it discards a typed note', async ({ phone }) => {
  await phone.openQuickEntry('bath');
  await phone.fillField('Note', 'Hair washed');
  await phone.pressButton('Close');
  await phone.answerDialog('Keep editing');
  await expect(phone.getField('Note')).toHaveValue('Hair washed');
});
