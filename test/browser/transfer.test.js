import { picture } from '../support/helpers.js';
import { downloadSharedFile, logFormula, openSettingsRow } from './actions.js';
import { TODAY, expect, test } from './fixtures.js';

const HUCKLEBERRY_FILE = {
  name: 'export.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(`Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes
Feed,${TODAY} 09:10,,,Formula,Bottle,135ml,
Feed,${TODAY} 06:00,${TODAY} 06:19,00:19,00:08R,Breast,00:11L,
Diaper,${TODAY} 05:00,,green,,,Both,
Sleep,2025-06-09 20:00,${TODAY} 04:30,08:30,,,,
Feed,teatime,,,Formula,Bottle,90ml,`),
};

const previewImport = async (phone, file) => {
  await openSettingsRow(phone, 'Import');
  await phone.pickFiles('Choose files', file);
};

const importFile = async (phone, file) => {
  await previewImport(phone, file);
  await phone.pressButton(/^Import \d+ new/);
  await phone.getText(/^Imported \d+ record/).waitFor();
};

test('an import gives the same totals on both phones', async ({ phone, partnerPhone }) => {
  await importFile(phone, HUCKLEBERRY_FILE);
  const expectedTotals = ['19 min', '135 ml', '4.5 h', '1', '1'];
  await expect(phone.page.getByTestId(/^total-/)).toHaveText(expectedTotals);
  await expect(partnerPhone.page.getByTestId(/^total-/)).toHaveText(expectedTotals);
});

test('the preview lists a skipped line with its reason', async ({ phone }) => {
  await previewImport(phone, HUCKLEBERRY_FILE);
  await expect(phone.getText('Line 6')).toBeVisible();
  await expect(phone.getText('"teatime" is not a date and time that can be read')).toBeVisible();
});

test('the preview counts the entries that the log already has', async ({ phone }) => {
  await logFormula(phone, { amount: '135', time: '09:10' });
  await previewImport(phone, HUCKLEBERRY_FILE);
  await expect(phone.getText(/^1 entry left out: the log already has/)).toBeVisible();
});

test('the preview asks for the order of an ambiguous date', async ({ phone }) => {
  await openSettingsRow(phone, 'Import');
  await phone.fillField('Paste an export', 'Baby,Time,Status,Note\nMia,"6/10/25, 08:00",Wet');
  await phone.pressButton('Read the text');
  await expect(phone.getButton('Answer the questions above')).toBeDisabled();

  await phone.selectOption('The month');
  await phone.pressButton('Import 1 new record');
  await expect(phone.getTotal('pee')).toHaveText('1');
});

test('a file of an unknown format is refused', async ({ phone }) => {
  await previewImport(phone, { ...HUCKLEBERRY_FILE, buffer: Buffer.from('milk,eggs\n1,2') });
  await expect(phone.page.getByRole('alert')).toContainText('not an export that Cradlenote knows');
});

test('undoing an import offline keeps the entries that parents logged', async ({ phone }) => {
  await phone.setOffline(true);
  await logFormula(phone, { amount: '60' });
  await importFile(phone, HUCKLEBERRY_FILE);

  await openSettingsRow(phone, 'Import');
  await phone.pressButton('Undo');
  await phone.answerDialog('Undo import');
  await phone.pressButton('Back');
  await phone.openTab('Today');
  await expect(phone.entryRows).toHaveText([/Formula, 60 ml/]);
});

test('an exported CSV adds nothing to the same baby', async ({ phone }) => {
  await logFormula(phone, { amount: '60' });
  await openSettingsRow(phone, 'Export');
  const filePath = await downloadSharedFile(phone, 'Export CSV');
  await phone.pressButton('Back');

  await previewImport(phone, filePath);
  await expect(phone.page.getByRole('row', { name: 'Formula 1' })).toBeVisible();
  await expect(phone.getButton('Nothing new to import')).toBeVisible();
});

test('an archive restores the log in another family', async ({
  stack,
  family: { owner, baby },
  openPhone,
}) => {
  const photo = await owner.addPhoto(baby.id, await picture().jpeg().toBuffer());
  await owner.addDiaryDay(baby.id, { date: TODAY, text: 'First smile', photoIds: [photo.id] });
  await owner.put('notebookRecord', { babyId: baby.id, sort: 'allergy', title: 'Egg' });
  const phone = await openPhone(owner);
  await logFormula(phone, { amount: '60' });
  await openSettingsRow(phone, 'Export');
  const archivePath = await downloadSharedFile(phone, 'Export archive');

  const otherFamily = await stack.api.createFamily();
  await importFile(await openPhone(otherFamily.owner), archivePath);

  const otherPhone = await openPhone(otherFamily.partner);
  await expect(otherPhone.getTotal('milk')).toHaveText('60 ml');
  await otherPhone.openTab('Notebook');
  await expect(otherPhone.getText('Allergy: Egg')).toBeVisible();
  await otherPhone.openTab('Diary');
  await expect(otherPhone.getText('First smile')).toBeVisible();
  await expect(otherPhone.getButton('Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 64);
});
