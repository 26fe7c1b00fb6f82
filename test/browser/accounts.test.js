import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../dev/apiClient.js';
import { logDefaultEntry, openSettingsRow } from './actions.js';
import { expect, expectSynced, test } from './fixtures.js';

const NEW_PASSWORD = 'harbour-plum-whistle';
const UNREACHABLE_MESSAGE = "Can't reach the server, try again";

const signUp = async (phone) => {
  const credentials = { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD };
  await phone.pressButton('New here? Sign up');
  await phone.fillField('Your name', 'Robin');
  await phone.fillField('E-mail', credentials.email);
  await phone.fillField('Password', credentials.password);
  await phone.pressButton('Create account');
  await phone.pressButton('Go to sign in');
  return credentials;
};

test('a confirmed sign-up leads to Baby Setup', async ({ stack, launchPhone, page }) => {
  const phone = await launchPhone();
  const credentials = await signUp(phone);
  await page.goto((await stack.inbox.waitFor(credentials.email)).link);
  await page.getByRole('button', { name: 'Confirm my e-mail' }).click();
  await page.getByText('Your e-mail is confirmed').waitFor();

  await phone.signIn(credentials);
  await expect(phone.page.getByRole('heading', { name: 'Your baby' })).toBeVisible();
});

test('an unconfirmed account is offered a new link', async ({ launchPhone }) => {
  const phone = await launchPhone();
  await phone.signIn(await signUp(phone));
  await expect(phone.getButton('I need a new link')).toBeVisible();
});

test('a wrong password shows an inline error', async ({ family, launchPhone }) => {
  const phone = await launchPhone();
  await phone.signIn({ email: family.owner.email, password: NEW_PASSWORD });
  await expect(phone.page.getByRole('alert')).toContainText('password');
});

test('sign-in times out when the server does not respond', async ({ family, launchPhone }) => {
  const phone = await launchPhone();
  await phone.page.route('**/auth/login', () => {});
  await phone.signIn(family.owner);
  await expect(phone.page.getByRole('alert')).toHaveText(UNREACHABLE_MESSAGE);
});

test('a reset link sets a new password', async ({ stack, family, launchPhone, page }) => {
  const { email } = family.owner;
  const phone = await launchPhone();
  await phone.pressButton('Forgot password?');
  await phone.fillField('E-mail', email);
  await phone.pressButton('Send the link');
  await page.goto((await stack.inbox.waitFor(email)).link);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();
  await page.getByText('Your password is changed').waitFor();

  await phone.pressButton('Go to sign in');
  await phone.signIn({ email, password: NEW_PASSWORD });
  await expectSynced(phone);
});

test("a new display name reaches the partner's list", async ({ phone, partnerPhone }) => {
  await logDefaultEntry(phone, 'pee');
  await openSettingsRow(phone, 'Account');
  await phone.fillField('Your name', 'Mum');
  await phone.pressButton('Change name');
  await expect(partnerPhone.entryRows).toContainText('Mum');
});

test('after a password change, another phone uploads once it signs in again', async ({
  family,
  phone,
  openPhone,
}) => {
  const secondPhone = await openPhone(family.owner);
  await openSettingsRow(phone, 'Account');
  await phone.openRow('Change password');
  await phone.fillField('Current password', TEST_PASSWORD);
  await phone.fillField('New password', NEW_PASSWORD);
  await phone.pressButton('Save password');
  await phone.getText('Password changed').waitFor();

  await logDefaultEntry(secondPhone, 'pee');
  await secondPhone.pressButton('Sign in again');
  await secondPhone.fillField('Password', NEW_PASSWORD);
  await secondPhone.pressButton('Sign in');

  await expectSynced(secondPhone);
  expect((await family.partner.history(family.baby.id)).entries).toHaveLength(1);
});

test('sign-out warns about pending entries, and can be cancelled', async ({ phone }) => {
  await phone.setOffline(true);
  await logDefaultEntry(phone, 'pee');
  await logDefaultEntry(phone, 'bath');
  await openSettingsRow(phone, 'Sign out');
  await phone.answerDialog('Sign out');

  await expect(phone.getText('2 changes not sent yet')).toBeVisible();
  await phone.answerDialog('Stay signed in');
  await phone.openTab('Today');
  await expect(phone.entryRows).toHaveCount(2);
});

test('the next account on a phone sees none of the previous log', async ({ stack, phone }) => {
  await logDefaultEntry(phone, 'pee');
  await openSettingsRow(phone, 'Sign out');
  await phone.answerDialog('Sign out');
  const otherParent = await stack.api.createParent();
  await otherParent.createBaby({ name: 'Ivo' });

  await phone.signIn(otherParent);
  await expect(phone.getButton(/^Ivo/)).toBeVisible();
  await expect(phone.entryRows).toHaveCount(0);
});

test("deleting the owner's account makes the partner the owner", async ({
  phone,
  partnerPhone,
}) => {
  await openSettingsRow(phone, 'Account');
  await phone.openRow('Delete account');
  await phone.fillField('Password', TEST_PASSWORD);
  await phone.pressButton('Delete my account');
  await phone.answerDialog('Delete');
  await phone.getButton('Sign in').waitFor();

  await openSettingsRow(partnerPhone, 'Sharing');
  await expect(partnerPhone.getText('Owner (you)')).toBeVisible();
});
