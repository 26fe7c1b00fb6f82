import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { TYPE_KEYS } from '@cradlenote/core/recordTypes.js';
import { sharedBackend } from '../support/backend.js';
import {
  bottle,
  eventually,
  heardOf,
  listenTo,
  minutesFromNow,
  refused,
} from '../support/helpers.js';

// A server that is not on UTC must leave dates and instants as they are.
process.env.TZ = 'America/Los_Angeles';

const backend = sharedBackend();

test('making a baby twice is harmless, either member edits it, and its dates stay', async () => {
  const first = { id: randomUUID(), name: 'Mia', birthDate: '2026-03-01', birthWeightKg: 0.85 };
  const { owner, partner, baby } = await backend.api.createFamily({ baby: first });
  await partner.call('PUT', `/babies/${baby.id}`, { name: 'Mila' });
  await owner.createBaby(first);
  await owner.put('baby', { ...baby, name: 'Stale', updatedAt: minutesFromNow(-5) });
  const { babies } = await owner.call('GET', '/babies');
  assert.deepEqual(
    babies.map(({ name, birthDate, birthWeightKg, ownerId }) => [
      name,
      birthDate,
      birthWeightKg,
      ownerId,
    ]),
    [['Mila', '2026-03-01', 0.85, owner.id]],
  );
});

test('every record type is stored and pulled as it was answered', async () => {
  const { owner, partner, baby } = await backend.api.createFamily();
  const values = { tempC: 37.94, heightCm: 58.42, weightKg: 5.123, headCm: 39.5, note: '🙂 ½' };
  const stored = await owner.addEntries(
    baby.id,
    TYPE_KEYS.map((type) => bottle(baby.id, { type, ...values })),
  );
  assert.equal(stored.length, 22);
  assert.deepEqual((await partner.history(baby.id)).entries, stored);
});

test('the last write wins, a field left out stays, null clears, and the server names the authors', async () => {
  const { owner, partner, baby } = await backend.api.createFamily();
  const made = await owner.put('entry', bottle(baby.id, { note: 'Warm', createdBy: partner.id }));
  const { id, babyId, type, startAt } = made;
  const edit = (minutes, fields) =>
    partner.put('entry', {
      id,
      babyId,
      type,
      startAt,
      updatedAt: minutesFromNow(minutes),
      ...fields,
    });

  assert.deepEqual(await edit(-1, { amountMl: 10 }), made);
  const edited = await edit(1, { amountMl: 90 });
  assert.deepEqual([edited.amountMl, edited.note], [90, 'Warm']);
  assert.deepEqual([edited.createdBy, edited.updatedBy], [owner.id, partner.id]);
  assert.equal(
    (await partner.put('entry', { ...edited, note: null, updatedAt: minutesFromNow(2) })).note,
    null,
  );
  await edit(4, { amountMl: 90 });
  assert.equal((await edit(3, { amountMl: 70 })).amountMl, 90);
});

test('bad input names its field and changes nothing', async () => {
  const { owner, baby } = await backend.api.createFamily();
  const sleep = await owner.put(
    'entry',
    bottle(baby.id, { type: 'sleep', endAt: minutesFromNow(-20) }),
  );
  const { endAt, ...withoutEnd } = sleep;
  const cases = [
    ['amountMl', { amountMl: 401 }],
    ['tempC', { type: 'temperature', tempC: 45 }],
    ['weightKg', { type: 'weight' }],
    ['type', { type: 'nap' }],
    ['endAt', { startAt: minutesFromNow(-25 * 60), endAt }],
    ['endAt', { ...withoutEnd, startAt: minutesFromNow(-5), updatedAt: minutesFromNow(1) }],
    ['note', { note: 'nul \0' }],
  ];
  for (const [field, fields] of cases) {
    const reply = await refused(422, owner.put('entry', bottle(baby.id, fields)));
    assert.deepEqual(Object.keys(reply.fields), [field]);
  }
  const early = await refused(
    422,
    owner.put('entry', bottle(baby.id, { startAt: minutesFromNow(11) })),
  );
  assert.deepEqual([early.code, typeof early.serverTime], ['clock_ahead', 'string']);
  assert.deepEqual((await owner.history(baby.id)).entries, [sleep]);
});

test("another baby's id is refused and shows nothing, and a batch takes the rest", async () => {
  const [ours, theirs] = await Promise.all([1, 2].map(() => backend.api.createFamily()));
  const secret = await theirs.owner.put('entry', bottle(theirs.baby.id, { note: 'secret' }));
  const entry = (fields) =>
    bottle(ours.baby.id, { id: randomUUID(), updatedAt: minutesFromNow(1), ...fields });
  await refused(409, ours.owner.put('entry', entry({ id: secret.id })));

  const good = entry();
  const again = { ...good, amountMl: 50, updatedAt: minutesFromNow(2) };
  const entries = [
    entry({ id: secret.id }),
    good,
    entry({ amountMl: 0 }),
    null,
    again,
    entry({ babyId: theirs.baby.id }),
  ];
  const reply = await ours.owner.call('POST', '/entries/batch', { babyId: ours.baby.id, entries });
  assert.deepEqual(
    reply.rejected.map(({ index }) => index),
    [0, 2, 3, 5],
  );
  assert.ok(!JSON.stringify(reply).includes('secret'));
  assert.deepEqual(
    (await ours.owner.history(ours.baby.id)).entries.map(({ amountMl }) => amountMl),
    [50],
  );
  assert.deepEqual((await theirs.owner.history(theirs.baby.id)).entries, [secret]);
});

test('a request without a babyId means the only baby', async () => {
  const { owner, baby } = await backend.api.createFamily();
  assert.equal((await owner.put('entry', bottle(undefined))).babyId, baby.id);
  await owner.createBaby();
  await refused(400, owner.call('GET', '/changes'));
});

test('a cursor misses nothing while eight writers write', async () => {
  const { owner, partner, baby } = await backend.api.createFamily();
  let writing = 8;
  const write = async () => {
    for (let count = 0; count < 40; count += 1) await owner.put('entry', bottle(baby.id));
    writing -= 1;
  };
  const writers = Array.from({ length: writing }, write);
  const seen = [];
  for (let since = '', isLast = false; !isLast;) {
    isLast = writing === 0;
    const page = await partner.call('GET', `/changes?${since}`);
    seen.push(...page.entries.map(({ id }) => id));
    since = `since=${page.next}`;
  }
  await Promise.all(writers);
  assert.deepEqual([seen.length, new Set(seen).size], [320, 320]);
});

test('pages hold each record of every kind once', async () => {
  const { owner, baby } = await backend.api.createFamily();
  await owner.addDiaryDay(baby.id, { date: '2026-12-01', text: 'Before' });
  await owner.addEntries(
    baby.id,
    Array.from({ length: 2100 }, () => bottle(baby.id)),
  );
  await owner.addDiaryDay(baby.id, { date: '2026-12-02', text: 'After' });
  assert.equal((await owner.call('GET', '/changes')).hasMore, true);
  const { entries, diaryDays } = await owner.history(baby.id);
  assert.deepEqual(
    [entries.length, diaryDays.map(({ text }) => text)],
    [2100, ['Before', 'After']],
  );
});

test('a diary day is one record whatever its id, and keeps the words that a writer had not seen', async (t) => {
  const { owner, partner, baby } = await backend.api.createFamily();
  const socket = await listenTo(t, backend.url, owner, baby);
  const write = (parent, text, minutes, baseUpdatedAt) =>
    parent.addDiaryDay(baby.id, {
      id: randomUUID(),
      date: '2026-12-24',
      text,
      updatedAt: minutesFromNow(minutes),
      baseUpdatedAt,
    });
  const texts = (day) => [day, ...day.otherVersions].map(({ text }) => text);

  const draft = await write(owner, 'Draft', -9);
  const first = await write(owner, 'Snow', -5, draft.updatedAt);
  assert.deepEqual(texts(first), ['Snow']);
  assert.deepEqual(texts(await write(partner, 'Earlier', -7)), ['Snow', 'Earlier']);
  const last = await write(partner, '雪'.repeat(2000), 0);
  assert.deepEqual([last.id, texts(last).slice(1)], [draft.id, ['Snow', 'Earlier']]);
  await eventually(() => assert.deepEqual(heardOf(socket, 'diary:changed').at(-1), last));
});

test("the mother's pages can be neither read nor overwritten by anyone else", async () => {
  const { owner, partner, baby } = await backend.api.createFamily();
  const page = await partner.put('notebookRecord', { sort: 'pregnancyCheck', date: '2026-05-01' });
  await refused(422, partner.put('notebookRecord', { ...page, babyId: baby.id }));
  await refused(409, owner.put('notebookRecord', { ...page, updatedAt: minutesFromNow(1) }));
  assert.deepEqual((await owner.history(baby.id)).notebook, []);
  assert.deepEqual((await owner.call('GET', '/me/changes')).notebook, []);
  await partner.call('DELETE', `/members/${partner.id}`);
  assert.deepEqual((await partner.call('GET', '/me/changes')).notebook, [page]);
});
