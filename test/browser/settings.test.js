import { quickEntryLink } from '@cradlenote/core/links.js';
import { enableReminder, logFormula, openSettingsRow, readReminderTimes } from './actions.js';
import { expect, test, toInstantToday } from './fixtures.js';

test("the partner's feed moves this phone's reminder", async ({ phone, partnerPhone }) => {
  await enableReminder(phone);
  await logFormula(partnerPhone, { amount: '90', time: '11:30' });
  await expect.poll(() => readReminderTimes(phone)).toEqual([toInstantToday('14:30')]);
});

test('the reminder interval steps by 15 minutes', async ({ phone }) => {
  await logFormula(phone, { amount: '90' });
  await enableReminder(phone);
  await phone.pressButton('Time between feeds up');
  await expect.poll(() => readReminderTimes(phone)).toEqual([toInstantToday('15:15')]);
});

test('opening the reminder leads to a feed entry', async ({ phone }) => {
  await logFormula(phone, { amount: '90' });
  await enableReminder(phone);
  await expect.poll(() => readReminderTimes(phone)).toEqual([toInstantToday('15:00')]);
  await phone.setTime(toInstantToday('15:00'));
  await phone.pressButton('Open');
  await expect(phone.sheet).toHaveAccessibleName('Formula');
});

test('a denied permission shows reminders as off', async ({ phone }) => {
  await enableReminder(phone, 'Deny');
  await expect(phone.getButton("Open the phone's settings")).toBeVisible();
  await expect(phone.page.getByRole('switch', { name: 'Feed reminder' })).not.toBeChecked();
});

test('the dark theme persists across a restart', async ({ phone }) => {
  await phone.openTab('Settings');
  await phone.selectOption('Dark');
  await phone.page.reload();
  await expect(phone.page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('a hidden record type leaves the grid', async ({ phone }) => {
  await openSettingsRow(phone, 'Record types');
  await phone.page.getByRole('checkbox', { name: 'Nursing' }).click();
  await phone.page.reload();
  await expect(phone.getButton(/^Log /).first()).toHaveAccessibleName('Log Formula');
});

test('a reordered record type moves in the grid', async ({ phone }) => {
  await openSettingsRow(phone, 'Record types');
  await phone.pressButton('Move Rash to the top');
  await phone.page.reload();
  await expect(phone.getButton(/^Log /).first()).toHaveAccessibleName('Log Rash');
});

test('a link to the other twin waits for an unsaved note', async ({ family, openPhone }) => {
  const twin = await family.owner.createBaby({ name: 'Ivo' });
  const phone = await openPhone(family.owner);
  await phone.openQuickEntry('bath');
  await phone.fillField('Note', 'Hair washed');
  await phone.page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('deep-link', { detail })),
    quickEntryLink('pee', twin.id),
  );
  await phone.answerDialog('Keep editing');
  await phone.pressButton('Save');
  await expect(phone.page.getByRole('dialog', { name: 'Pee' })).toContainText('Ivo');
});

test('the widget type selects the buttons', async ({ phone }) => {
  await phone.openTab('Settings');
  await phone.selectOption('Nappies');
  await expect
    .poll(() => phone.readDeviceState('widget'))
    .toMatchObject({ buttons: [{ label: 'Pee' }, { label: 'Poop' }, { label: 'Sleep' }] });
});

test("a widget link opens Quick Entry for the link's baby", async ({
  stack,
  family,
  openPhone,
}) => {
  const twin = await family.owner.createBaby({ name: 'Ivo' });
  const phone = await openPhone(family.owner);
  const link = encodeURIComponent(quickEntryLink('pee', twin.id));
  await phone.page.goto(`${stack.appUrl}/?link=${link}`);
  await expect(phone.sheet).toContainText(/Pee.*Ivo/);
});
