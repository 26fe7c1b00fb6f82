import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { diaryDayId } from '@cradlenote/core/diary.js';
import { KINDS } from '@cradlenote/core/kinds.js';
import { createSampleFamily } from '../../dev/sample/family.js';
import { startStack } from '../../dev/stack.js';
import { writeArchive } from '../../src/transfer/exporting.js';
import { planImport, runImport, undoImport } from '../../src/transfer/importing.js';
import { readSource } from '../../src/transfer/reading.js';
import { HUCKLEBERRY_HEADER, loadFixture } from '../imports/fixtures.js';
import { createPhone, twoPhones } from '../support/phone.js';

// The server runs in a child process, since it disables the SVG loader that sample photos need.
const stack = await startStack();
const backend = { api: stack.api, url: stack.server.url };
after(stack.close);

const PIYOLOG_SOURCE = { text: loadFixture('piyoLog-japanese.txt') };
const PIYOLOG_DIARY_DATE = '2025-03-14';

const buildCsvSource = (rowCount) => {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `Feed,2025-03-14 ${index}:00,,,Formula,Bottle,100ml,`,
  );
  return { text: [HUCKLEBERRY_HEADER, ...rows].join('\n') };
};

const importSource = async (phone, babyId, source) => {
  const target = { babyId, userId: phone.logbook.user.id, timeZone: 'UTC', now: Date.now() };
  const readings = [await readSource(phone.files, source, target)];
  const plan = await planImport(phone.account().db, readings);
  const importId = randomUUID();
  const preview = { importId, readings, plan, target };
  return { importId, addedCount: await runImport(phone.account(), phone.files, preview, () => {}) };
};

const exportArchive = async (phone, baby) => {
  const chunks = [];
  const options = { baby, user: phone.logbook.user, withPrivate: true, now: Date.now() };
  await writeArchive(phone.account(), options, (bytes) => chunks.push(bytes));
  return Buffer.concat(chunks);
};

const importArchive = async (phone, babyId, archive) => {
  await phone.files.write('archive.tar', new Uint8Array(archive));
  return importSource(phone, babyId, { uri: 'archive.tar' });
};

const listLiveRecords = async (phone, kind) =>
  (await phone.all(kind)).filter(({ deleted }) => !deleted);

/** Returns the user-editable fields of every record of `kind`, as sorted JSON strings. */
const listContents = async (phone, kind) => {
  const idFields = ['importId', 'photoIds'];
  const fields = Object.keys(KINDS[kind].blank).filter((field) => !idFields.includes(field));
  return (await phone.all(kind)).map((record) => JSON.stringify(record, fields)).sort();
};

const openSamplePhone = async (context, role = 'owner') => {
  const family = await createSampleFamily(backend.api, { logins: {} });
  const phone = await createPhone(backend, family[role]);
  context.after(phone.kill);
  return { phone, baby: family.baby };
};

test('repeated imports on either phone add only the new rows', async (t) => {
  const { a, b, babyId, syncBoth } = await twoPhones(t, backend);
  const first = await importSource(a, babyId, buildCsvSource(10));
  await syncBoth();
  const second = await importSource(b, babyId, buildCsvSource(10));
  const third = await importSource(b, babyId, buildCsvSource(12));
  assert.deepEqual([first.addedCount, second.addedCount, third.addedCount], [10, 0, 2]);
});

test("an edit survives the partner's offline import of the same file", async (t) => {
  const { a, b, babyId, syncBoth } = await twoPhones(t, backend);
  b.offline = true;
  await importSource(a, babyId, buildCsvSource(3));
  const [{ id }] = await a.all('entry');
  await a.save('entry', { id, amountMl: 55 });
  await a.sync();
  await importSource(b, babyId, buildCsvSource(3));
  await syncBoth();

  assert.equal((await a.get('entry', id)).amountMl, 55);
  assert.deepEqual(await b.all('entry'), await a.all('entry'));
});

for (const startAt of ['2025-03-14T01:00:00.000Z', '2025-03-14T01:00:59.999Z']) {
  test(`an import omits a feed of 01:00:30 that the app logged at ${startAt}`, async (t) => {
    const { a, babyId } = await twoPhones(t, backend);
    await a.save('entry', { babyId, type: 'formula', startAt });
    const text = `${HUCKLEBERRY_HEADER}
Feed,2025-03-14 01:00:30,,,Formula,Bottle,100ml,
Bath,2025-03-14 01:00:30,,,,,,`;
    assert.equal((await importSource(a, babyId, { text })).addedCount, 1);
  });
}

test('undo removes an import from both phones', async (t) => {
  const { a, b, babyId, syncBoth } = await twoPhones(t, backend);
  const { importId } = await importSource(a, babyId, PIYOLOG_SOURCE);
  await syncBoth();
  await undoImport(a.account(), { babyId, importId });
  await syncBoth();

  for (const kind of ['entry', 'diaryDay', 'notebookRecord']) {
    assert.deepEqual(await listLiveRecords(b, kind), []);
  }
});

test('an undone import can be imported again', async (t) => {
  const { a, b, babyId, syncBoth } = await twoPhones(t, backend);
  const { importId } = await importSource(a, babyId, PIYOLOG_SOURCE);
  await undoImport(a.account(), { babyId, importId });
  await syncBoth();
  await importSource(a, babyId, PIYOLOG_SOURCE);
  await syncBoth();

  assert.equal((await listLiveRecords(b, 'entry')).length, 7);
  assert.equal((await listLiveRecords(b, 'diaryDay')).length, 1);
});

test('a repeated import does not restore an entry that a parent deleted', async (t) => {
  const { a, babyId } = await twoPhones(t, backend);
  await importSource(a, babyId, buildCsvSource(3));
  const [{ id }] = await a.all('entry');
  await a.save('entry', { id, deleted: true });
  assert.equal((await importSource(a, babyId, buildCsvSource(3))).addedCount, 0);
});

test("an imported diary day is kept beside the parent's text", async (t) => {
  const { a, b, babyId, syncBoth } = await twoPhones(t, backend);
  const id = diaryDayId(babyId, PIYOLOG_DIARY_DATE);
  await b.save('diaryDay', { id, babyId, date: PIYOLOG_DIARY_DATE, text: 'Our own words' });
  await syncBoth();
  await importSource(a, babyId, PIYOLOG_SOURCE);
  await syncBoth();

  const { text, otherVersions } = await b.get('diaryDay', id);
  assert.equal(text, 'Our own words');
  assert.match(otherVersions[0].text, /よい天気/);
});

test('an archive gives a new account the same records under new ids', async (t) => {
  const { phone, baby } = await openSamplePhone(t);
  const { a, b, babyId, syncBoth } = await twoPhones(t, backend);
  await importArchive(a, babyId, await exportArchive(phone, baby));
  await syncBoth();

  assert.deepEqual(await listContents(b, 'entry'), await listContents(phone, 'entry'));
  assert.deepEqual(await listContents(b, 'diaryDay'), await listContents(phone, 'diaryDay'));
  const expectedNotebook = await listContents(phone, 'notebookRecord');
  assert.deepEqual(await listContents(a, 'notebookRecord'), expectedNotebook);
  assert.equal(await a.account().flush(), 0);
});

test('an archive adds nothing to its own baby', async (t) => {
  const { phone, baby } = await openSamplePhone(t);
  const { addedCount } = await importArchive(phone, baby.id, await exportArchive(phone, baby));
  assert.equal(addedCount, 0);
});

test("the partner's archive excludes the mother's pages", async (t) => {
  const { phone, baby } = await openSamplePhone(t, 'partner');
  const archive = await exportArchive(phone, baby);
  assert.deepEqual(
    [archive.includes('checkup'), archive.includes('postnatalCheck')],
    [true, false],
  );
});

test('the tar command can list an archive', async (t) => {
  const { phone, baby } = await openSamplePhone(t);
  const input = await exportArchive(phone, baby);
  const listing = execFileSync('tar', ['-tf', '-'], { input, encoding: 'utf8' });
  assert.match(listing, /^manifest\.json\nentries\/00001\.json\n[^]*\.jpg\nend\.json\n$/);
});
