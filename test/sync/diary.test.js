import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { diaryDayId, replacing, versionKey } from '@cradlenote/core/diary.js';
import { Unreachable } from '../../src/api/errors.js';
import { queuePhotos, readUploads } from '../../src/database/photoUploads.js';
import { sharedBackend } from '../support/backend.js';
import { bottle, picture } from '../support/helpers.js';
import { twoPhones } from '../support/phone.js';

const backend = sharedBackend();
const date = '2026-12-24';

const withDiary = async (t) => {
  const family = await twoPhones(t, backend);
  const { babyId } = family;
  const id = diaryDayId(babyId, date);
  const write = async (phone, fields, seen) => {
    const replaces = replacing(seen, seen ? [versionKey(seen)] : []);
    await phone.save('diaryDay', { id, babyId, date, replaces, ...fields });
    family.a.clock.advance(5);
    family.b.clock.advance(5);
  };
  const read = (phone) => phone.get('diaryDay', id);
  const texts = async (phone) => {
    const day = await read(phone);
    return [day, ...day.otherVersions].map(({ text }) => text);
  };
  return { ...family, write, read, texts };
};

test('when both write a day offline, the later text shows and the other is kept', async (t) => {
  for (const laterSyncsFirst of [true, false]) {
    const { a, b, write, texts, syncBoth } = await withDiary(t);
    const [earlier, later] = laterSyncsFirst ? [b, a] : [a, b];
    a.offline = b.offline = true;
    await write(earlier, { text: 'First smile' });
    await write(later, { text: 'Long walk' });
    await syncBoth();
    for (const phone of [a, b]) assert.deepEqual(await texts(phone), ['Long walk', 'First smile']);
    assert.equal((await a.all('diaryDay')).length, 1);
  }
});

test('rewriting a day that one has read leaves no other version', async (t) => {
  const { a, b, write, read, texts, syncBoth } = await withDiary(t);
  await write(a, { text: 'Frist smile' });
  await syncBoth();
  await write(b, { text: 'First smile' }, await read(b));
  await syncBoth();
  assert.deepEqual(await texts(a), ['First smile']);
});

test('words that arrive while the editor is open are kept, until they are dismissed', async (t) => {
  const { a, b, write, read, texts, syncBoth } = await withDiary(t);
  await write(b, { text: 'Bath' });
  await syncBoth();
  await write(a, { text: 'Park' }, null);
  await syncBoth();
  assert.deepEqual(await texts(b), ['Park', 'Bath']);
  const day = await read(b);
  await write(b, { replaces: replacing(day, day.otherVersions.map(versionKey)) });
  await syncBoth();
  assert.deepEqual(await texts(a), ['Park']);
});

test('deleting a day does not take words that the deleter had not seen', async (t) => {
  const { a, b, write, read, texts, syncBoth } = await withDiary(t);
  await write(a, { text: 'Draft' });
  await syncBoth();
  a.offline = b.offline = true;
  await write(b, { text: 'She rolled over!' }, await read(b));
  await write(a, { text: '', deleted: true }, await read(a));
  await syncBoth();
  assert.deepEqual([await texts(a), (await read(a)).deleted], [['She rolled over!'], false]);
});

test('a photo is tried four times, never while offline, and holds no entry up', async (t) => {
  const { a, b, owner, babyId } = await twoPhones(t, backend);
  const photo = { babyId, id: randomUUID() };
  const { photos, db } = a.account();
  const state = async () => (await readUploads(db)).map(({ uploadState }) => uploadState);
  const rounds = async (count) => {
    for (let round = 0; round < count; round += 1) await photos.upload();
  };
  await photos.keepBytes(photo, await picture().jpeg().toBuffer());
  await db.write((tx) => queuePhotos(tx, babyId, [photo.id]));
  a.offline = true;
  await rounds(6);
  assert.deepEqual(await state(), ['pending']);

  let tries = 0;
  const { carry } = a;
  a.offline = false;
  a.carry = (request, send) =>
    request.url === '/photos' && (tries += 1) ? Promise.reject(new Unreachable()) : send(request);
  await a.save('entry', bottle(babyId));
  await a.sync();
  await rounds(6);
  assert.deepEqual([tries, await state()], [4, ['failed']]);
  assert.equal((await owner.history(babyId)).entries.length, 1);

  a.carry = carry;
  await db.write((tx) => queuePhotos(tx, babyId, [photo.id]));
  await rounds(1);
  assert.deepEqual(await state(), []);
  const uri = await b.account().photos.uriOf(photo, 'full');
  b.offline = true;
  assert.ok(uri);
  assert.equal(await b.account().photos.uriOf(photo, 'full'), uri);
});

test('concurrent lookups of a photo download it once', async (t) => {
  const { b: phone, owner, babyId } = await twoPhones(t, backend);
  const photo = await owner.addPhoto(babyId, await picture().jpeg().toBuffer());
  const { mock: requests } = t.mock.method(phone, 'carry');
  const { photos } = phone.account();
  await Promise.all([photos.uriOf(photo, 'full'), photos.uriOf(photo, 'full')]);
  assert.equal(requests.callCount(), 1);
});
