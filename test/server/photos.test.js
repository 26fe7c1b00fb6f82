import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@cradlenote/core/time.js';
import sharp from 'sharp';
import { sharedBackend } from '../support/backend.js';
import { minutesFromNow, picture, refused } from '../support/helpers.js';

const backend = sharedBackend();

test('a photo is served upright, without its location, and as a thumbnail', async () => {
  const { owner, partner, baby } = await backend.api.createFamily();
  const taken = await picture(1600, 1200)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(taken).metadata()).exif);
  const { id } = await owner.addPhoto(baby.id, taken);
  assert.equal((await owner.addPhoto(baby.id, taken, id)).id, id);

  const served = async (query) =>
    sharp(await partner.call('GET', `/photos/${id}${query}`)).metadata();
  const { width, height, exif } = await served('');
  assert.deepEqual([width, height, exif], [1200, 1600, undefined]);
  assert.equal((await served('?size=thumb')).height, 520);
});

test('what is not a small, whole image is refused', async () => {
  const { owner, baby } = await backend.api.createFamily();
  const whole = await picture(800, 600).jpeg().toBuffer();
  // The header of a JPEG, altered to promise 60,000 pixels each way: 10 GB once unpacked.
  const bomb = Buffer.from(whole);
  bomb.writeUInt32BE(0xea60ea60, bomb.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const wide = await picture(1601, 10).png().toBuffer();
  for (const file of ['', 'text', svg, whole.subarray(0, 900), wide, bomb]) {
    assert.ok((await refused(422, owner.addPhoto(baby.id, file))).fields.file);
  }
  await refused(413, owner.addPhoto(baby.id, Buffer.alloc(1_000_002)));
});

test('photos that no version of any day refers to go after 30 days', async () => {
  const { owner, baby } = await backend.api.createFamily();
  const jpeg = await picture().jpeg().toBuffer();
  const [shown, beside] = await Promise.all([1, 2, 3].map(() => owner.addPhoto(baby.id, jpeg)));
  for (const [minutes, { id }] of [beside, shown].entries()) {
    await owner.addDiaryDay(baby.id, {
      date: '2026-12-24',
      text: '',
      photoIds: [id],
      updatedAt: minutesFromNow(minutes),
    });
  }
  const keptAfter = async (days) => {
    backend.clock.advance(days * DAY);
    await backend.services.housekeeping.sweep();
    const rows = await backend.query('SELECT id FROM photos WHERE "babyId" = $1', [baby.id]);
    return new Set(rows.map(({ id }) => id));
  };
  assert.equal((await keptAfter(29)).size, 3);
  assert.deepEqual(await keptAfter(2), new Set([shown.id, beside.id]));
});
