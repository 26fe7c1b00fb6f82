import { joinWithCode, logDefaultEntry, logFormula, logSleep, openSettingsRow } from './actions.js';
import { expect, test as baseTest } from './fixtures.js';

const test = baseTest.extend({
  /** An owner without a partner, on the Sharing screen with a new invite code. */
  invite: async ({ stack, openPhone }, provide) => {
    const owner = await stack.api.createParent();
    await owner.createBaby();
    const phone = await openPhone(owner);
    await logFormula(phone, { amount: '70' });
    await openSettingsRow(phone, 'Sharing');
    await phone.pressButton('Create invite');
    await provide({ phone, code: await phone.page.getByTestId('invite-code').textContent() });
  },
});

const expectLogCleared = async (phone) => {
  await expect(phone.page.getByRole('heading', { name: 'Your baby' })).toBeVisible();
  await expect.poll(() => phone.readDeviceState('widget')).toBeNull();
};

test('a partner who joins with the code sees the log', async ({ stack, invite, launchPhone }) => {
  const partnerPhone = await launchPhone();
  await partnerPhone.signIn(await stack.api.createParent({ displayName: 'Sam' }));
  await joinWithCode(partnerPhone, invite.code.toLowerCase());
  await expect(partnerPhone.getTotal('milk')).toHaveText('70 ml');
});

test('an invite can be sent by e-mail', async ({ stack, invite: { phone, code } }) => {
  await phone.fillField("Your partner's e-mail", 'invited@example.com');
  await phone.pressButton('Send by e-mail');
  expect((await stack.inbox.waitFor('invited@example.com')).text).toContain(code);
});

test('an invite can be sent by SMS', async ({ invite: { phone, code } }) => {
  await phone.pressButton('Text it');
  const expectedShares = [{ by: 'sms', text: expect.stringContaining(code) }];
  await expect.poll(() => phone.readDeviceState('shares')).toEqual(expectedShares);
});

test("a removed partner's phone is cleared", async ({ phone, partnerPhone }) => {
  await openSettingsRow(phone, 'Sharing');
  await phone.pressButton('Remove Sam');
  await phone.answerDialog('Remove');
  await expectLogCleared(partnerPhone);
});

test("leaving clears the partner's phone", async ({ partnerPhone }) => {
  await openSettingsRow(partnerPhone, 'Sharing');
  await partnerPhone.pressButton('Leave this log');
  await partnerPhone.answerDialog('Leave');
  await expectLogCleared(partnerPhone);
});

test('deleting the baby clears both phones', async ({ phone, partnerPhone }) => {
  await openSettingsRow(phone, 'Baby profile');
  await phone.pressButton('Delete');
  await phone.answerDialog('Delete');
  await expectLogCleared(phone);
  await expectLogCleared(partnerPhone);
});

test('the partner has no button to delete the baby', async ({ partnerPhone }) => {
  await openSettingsRow(partnerPhone, 'Baby profile');
  await partnerPhone.getButton('Save').waitFor();
  await expect(partnerPhone.getButton('Delete')).toHaveCount(0);
});

test("the partner's edit of the baby reaches the owner", async ({ phone, partnerPhone }) => {
  await openSettingsRow(partnerPhone, 'Baby profile');
  await partnerPhone.fillField('Name', 'Mia Rose');
  await partnerPhone.saveForm();
  await expect(phone.getButton(/^Mia Rose/)).toBeVisible();
});

test("the partner's entry is marked as new until the next visit", async ({
  phone,
  partnerPhone,
}) => {
  await logDefaultEntry(partnerPhone, 'pee');
  await expect(phone.entryRows).toContainText('New');
  await logDefaultEntry(phone, 'bath');

  await phone.page.reload();
  await expect(phone.entryRows).toHaveCount(2);
  await expect(phone.getText(/^New$/)).toHaveCount(0);
});

test('overlapping offline sleeps are both kept and counted once', async ({
  phone,
  partnerPhone,
}) => {
  await Promise.all([phone.setOffline(true), partnerPhone.setOffline(true)]);
  await logSleep(phone, { start: '09:00', end: '10:00' });
  await logSleep(partnerPhone, { start: '09:10', end: '10:20' });
  await Promise.all([phone.setOffline(false), partnerPhone.setOffline(false)]);

  await expect(phone.entryRows).toHaveText([/Overlaps/, /Overlaps/]);
  await expect(phone.getTotal('sleep')).toHaveText('1.3 h');
});
