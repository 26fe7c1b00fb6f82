import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { picture } from '../support/helpers.js';
import { expect, test } from './fixtures.js';

const TEXT_FIELD = 'What happened?';

const openEditor = async (phone) => {
  await phone.openTab('Diary');
  await phone.pressButton('Write today');
};

const writeToday = async (phone, text) => {
  await openEditor(phone);
  await phone.fillField(TEXT_FIELD, text);
  await phone.saveForm();
};

const savePhoto = async (phone, image = picture()) => {
  await openEditor(phone);
  const buffer = await image.jpeg({ quality: 100 }).toBuffer();
  await phone.pickFiles('Gallery', { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await phone.saveForm();
};

test('a photo reaches the partner, and stays viewable offline', async ({
  stack,
  phone,
  partnerPhone,
}) => {
  const thumbnail = partnerPhone.getButton('Photo 1').locator('img');
  await partnerPhone.openTab('Diary');
  await savePhoto(phone);
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 64);

  await partnerPhone.page.route(`${stack.server.url}/**`, (route) => route.abort());
  await partnerPhone.page.reload();
  await partnerPhone.openTab('Diary');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 64);
});

test('a large photo is compressed to 1600 px and 1 MB', async ({ phone, family }) => {
  const raw = { width: 2000, height: 2000, channels: 3 };
  const uploadResponse = phone.page.waitForResponse('**/photos');
  await savePhoto(phone, sharp(randomBytes(raw.width * raw.height * raw.channels), { raw }));

  const { id } = await (await uploadResponse).json();
  const { width, size } = await sharp(await family.owner.call('GET', `/photos/${id}`)).metadata();
  expect(width).toBeLessThanOrEqual(1600);
  expect(size).toBeLessThanOrEqual(1_000_000);
});

test('a failing upload ends in "tap to retry", and then recovers', async ({ phone }) => {
  let attemptCount = 0;
  await phone.page.route('**/photos', (route) => {
    attemptCount += 1;
    return route.abort();
  });
  await savePhoto(phone);
  await phone.getButton('Photo 1, tap to retry').waitFor();
  expect(attemptCount).toBe(4);

  await phone.page.unrouteAll();
  await phone.pressButton('Photo 1, tap to retry');
  await expect(phone.getButton('Photo 1')).toBeVisible();
});

test('a denied camera permission links to the settings', async ({ phone }) => {
  await openEditor(phone);
  await phone.pressButton('Camera');
  await phone.pressButton('Deny');
  await expect(phone.getButton("Open the phone's settings")).toBeVisible();
});

test('leaving the editor asks before it drops a draft', async ({ phone }) => {
  await openEditor(phone);
  await phone.fillField(TEXT_FIELD, 'Half a thought');
  await phone.pressButton('Back');
  await phone.answerDialog('Keep editing');
  await expect(phone.getField(TEXT_FIELD)).toHaveValue('Half a thought');
});

test('text over 2,000 characters cannot be saved', async ({ phone }) => {
  await openEditor(phone);
  await phone.fillField(TEXT_FIELD, 'a'.repeat(2001));
  await expect(phone.page.getByRole('alert')).toHaveText('Use at most 2,000 characters');
  await expect(phone.getButton('Save')).toBeDisabled();
});

test('when both parents write offline, the earlier text can be taken back', async ({
  phone,
  partnerPhone,
}) => {
  await phone.setOffline(true);
  await writeToday(phone, 'First smile');
  await partnerPhone.setTime('2025-06-10T12:01:00Z');
  await writeToday(partnerPhone, 'Long walk');
  await phone.setOffline(false);
  await expect(phone.page.getByTestId('diary-day')).toHaveText(/Long walk.*another version/);

  await phone.pressButton('Write today');
  await phone.pressButton('Keep both');
  await phone.saveForm();
  await expect(partnerPhone.page.getByTestId('diary-day')).toHaveText(/Long walk\s+First smile$/);
});

test('a deleted day leaves both phones', async ({ phone, partnerPhone }) => {
  await writeToday(phone, 'First smile');
  await partnerPhone.openTab('Diary');
  await partnerPhone.openRow('Today, ');
  await partnerPhone.pressButton('Delete');
  await partnerPhone.answerDialog('Delete');
  await expect(phone.page.getByTestId('diary-day')).toHaveCount(0);
});
