import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, toInstant } from '@cradlenote/core/time.js';
import { listen } from '../../dev/listen.js';
import { createSender } from '../../src/api/client.js';
import { Unreachable } from '../../src/api/errors.js';
import { readRefused } from '../../src/database/outbox.js';
import { discardUnsent } from '../../src/sync/save.js';
import { sharedBackend } from '../support/backend.js';
import { bottle, eventually, minutesFromNow } from '../support/helpers.js';
import { createPhone, twoPhones } from '../support/phone.js';

const backend = sharedBackend();

const summary = ({ connection, pending }) => ({ connection, pending });

test('an entry uploaded after the partner last synced still reaches them', async (t) => {
  const { a, b, babyId, syncBoth } = await twoPhones(t, backend);
  a.offline = true;
  const { id } = await a.save('entry', bottle(babyId));
  await b.save('entry', bottle(babyId));
  await Promise.all([a.sync(), b.sync()]);
  assert.deepEqual(summary(a.status()), { connection: 'offline', pending: 1 });
  await syncBoth();
  assert.deepEqual(summary(a.status()), { connection: 'online', pending: 0 });
  assert.equal((await b.get('entry', id)).amountMl, 120);
});

test('a correction beats the entry that a fast clock stamped', async (t) => {
  const { a, b, babyId, syncBoth } = await twoPhones(t, backend);
  a.clock.advance(8 * MINUTE);
  const { id } = await a.save('entry', bottle(babyId, { amountMl: 100 }));
  await syncBoth();
  await b.save('entry', { id, amountMl: 120 });
  await syncBoth();
  for (const phone of [a, b]) assert.equal((await phone.get('entry', id)).amountMl, 120);
});

test('a note added offline does not reopen the sleep that the partner ended', async (t) => {
  const { a, b, babyId, syncBoth } = await twoPhones(t, backend);
  const { id } = await a.save('entry', { babyId, type: 'sleep', startAt: minutesFromNow(-60) });
  await syncBoth();
  a.offline = true;
  const { endAt } = await b.save('entry', { id, endAt: minutesFromNow(0) });
  await a.save('entry', { id, note: 'In the pram' });
  await syncBoth();
  const sleep = await b.get('entry', id);
  assert.deepEqual([sleep.endAt, sleep.note], [endAt, 'In the pram']);
  assert.deepEqual(await a.get('entry', id), sleep);
});

test('edits that cannot both stand leave the later one, and a valid entry', async (t) => {
  const { a, b, babyId, syncBoth } = await twoPhones(t, backend);
  const span = { startAt: minutesFromNow(-90), endAt: minutesFromNow(-10) };
  const { id } = await a.save('entry', { babyId, type: 'sleep', ...span });
  await syncBoth();
  a.offline = b.offline = true;
  await a.save('entry', { id, endAt: minutesFromNow(-70), note: 'Short' });
  b.clock.advance(500);
  const { startAt } = await b.save('entry', { id, startAt: minutesFromNow(-40) });
  await syncBoth();
  const sleep = await a.get('entry', id);
  assert.deepEqual([sleep.startAt, sleep.endAt, sleep.note], [startAt, span.endAt, 'Short']);
  assert.deepEqual(await b.get('entry', id), sleep);
});

test('an edit made while the entry is uploading survives its acknowledgement', async (t) => {
  const { a, owner, babyId } = await twoPhones(t, backend);
  a.carry = async (request, send) => {
    const reply = await send(request);
    if (reply.amountMl === 120) await a.save('entry', { id: reply.id, amountMl: 90 });
    return reply;
  };
  await a.save('entry', bottle(babyId));
  await a.sync();
  assert.equal((await owner.history(babyId)).entries[0].amountMl, 90);
});

test('a baby made offline goes ahead of its entries, which go oldest first', async (t) => {
  const { a, owner } = await twoPhones(t, backend);
  a.offline = true;
  const baby = await a.save('baby', { name: 'Noor', birthDate: '2026-03-01' });
  for (const amountMl of [10, 20, 30]) await a.save('entry', bottle(baby.id, { amountMl }));
  await a.launch();
  a.offline = false;
  await a.sync();
  const { entries } = await owner.history(baby.id);
  assert.deepEqual(
    entries.map(({ amountMl }) => amountMl),
    [10, 20, 30],
  );
});

test('a clock that jumped ahead is restamped, but a time that it gave the parent waits', async (t) => {
  const { a, owner, babyId } = await twoPhones(t, backend);
  a.offline = true;
  a.clock.advance(30 * MINUTE);
  await a.save('entry', bottle(babyId));
  const early = await a.save('entry', bottle(babyId, { startAt: toInstant(a.clock.now()) }));
  a.offline = false;
  await a.sync();
  await a.sync();
  const [waiting] = await readRefused(a.account().db);
  assert.deepEqual([waiting.id, waiting.refusal.code], [early.id, 'clock_ahead']);
  assert.equal((await owner.history(babyId)).entries.length, 1);

  backend.clock.advance(25 * MINUTE);
  t.after(() => backend.clock.advance(-25 * MINUTE));
  await a.sync();
  assert.equal((await owner.history(babyId)).entries[1].startAt, early.startAt);
});

test('a refused entry steps aside, the rest go on, and it can be discarded', async (t) => {
  const { a, owner, babyId } = await twoPhones(t, backend);
  const stranger = await backend.api.createParent();
  const taken = await stranger.put('entry', bottle((await stranger.createBaby()).id));
  await a.save('entry', bottle(babyId, { id: taken.id }));
  await a.save('entry', bottle(babyId));
  await a.sync();
  assert.deepEqual([a.status().pending, a.status().refused], [1, 1]);
  assert.equal((await owner.history(babyId)).entries.length, 1);
  await a.account().write((tx) => discardUnsent(tx, { kind: 'entry', id: taken.id }));
  await a.sync();
  assert.deepEqual([a.status().pending, (await a.all('entry')).length], [0, 1]);
});

for (const [status, type, body] of [
  [403, 'text/html', '<h1>Forbidden</h1>'],
  [200, 'text/html', '<h1>Welcome to the hotel</h1>'],
  [200, 'application/json', '{"portal":true}'],
  [401, 'application/json', '{"error":"log in"}'],
]) {
  test(`a Wi-Fi portal's ${type} ${status} means offline, and clears nothing`, async (t) => {
    const { a, babyId } = await twoPhones(t, backend);
    const portal = await listen((request, response) =>
      response.writeHead(status, { 'Content-Type': type }).end(body),
    );
    t.after(portal.close);
    a.carry = createSender(portal.url);
    await a.save('entry', bottle(babyId));
    await a.sync();
    assert.deepEqual(summary(a.status()), { connection: 'offline', pending: 1 });
    assert.equal((await a.all('baby')).length, 1);
  });
}

test('signing out keeps unsent entries until told to discard them', async (t) => {
  const { a, babyId } = await twoPhones(t, backend);
  a.offline = true;
  await a.save('entry', bottle(babyId));
  await a.save('entry', bottle(babyId));
  assert.equal(await a.logbook.signOut(), 2);
  assert.equal((await a.all('entry')).length, 2);
  await a.logbook.signOut({ discard: true });
  assert.deepEqual([a.logbook.user, a.databases.size], [null, 0]);
});

test('a lost reply to a refresh signs no one out', async (t) => {
  const { a } = await twoPhones(t, backend);
  backend.clock.advance(2 * HOUR);
  t.after(() => backend.clock.advance(-2 * HOUR));
  const { carry } = a;
  a.carry = (request, send) => send(request).then(() => Promise.reject(new Unreachable()));
  await a.sync();
  a.carry = carry;
  await a.sync();
  assert.equal(a.status().connection, 'online');
});

test('an ended sign-in pauses the outbox, and the next sign-in sends it', async (t) => {
  const { a, owner, babyId } = await twoPhones(t, backend);
  const password = 'another-quiet-harbour';
  await owner.call('PUT', '/me/password', { password: owner.password, newPassword: password });
  await a.save('entry', bottle(babyId));
  await a.sync();
  assert.deepEqual(summary(a.status()), { connection: 'signedOut', pending: 1 });
  await a.logbook.signIn({ email: owner.email, password });
  await a.sync();
  assert.equal((await owner.history(babyId)).entries.length, 1);
});

test('a keychain that cannot be read is not a sign-out', async (t) => {
  const { a, babyId } = await twoPhones(t, backend);
  const locked = t.mock.method(a.secrets, 'get', () => Promise.reject(new Error('Locked')));
  await a.launch();
  await a.save('entry', bottle(babyId));
  await a.sync();
  assert.notEqual(a.status().connection, 'signedOut');
  locked.mock.restore();
  await a.sync();
  assert.deepEqual(summary(a.status()), { connection: 'online', pending: 0 });
});

test("a removed partner's phone is cleared of that baby, and of nothing else", async (t) => {
  const { b, owner, partner, babyId } = await twoPhones(t, backend);
  const own = await b.save('baby', { name: 'Ivo', birthDate: '2025-05-05' });
  await b.save('entry', bottle(babyId));
  await b.save('entry', bottle(own.id));
  await b.save('notebookRecord', { babyId: null, sort: 'postnatalCheck', date: '2026-06-01' });
  b.account().start();
  await b.sync();
  await owner.call('DELETE', `/members/${partner.id}?babyId=${babyId}`);
  await eventually(async () => assert.equal((await b.all('baby')).length, 1));
  assert.deepEqual(
    (await b.all('entry')).map((entry) => entry.babyId),
    [own.id],
  );
  assert.equal((await b.all('notebookRecord')).length, 1);
});

test("the mother's pages and new babies reach her other phone live, and not the partner", async (t) => {
  const { a, b, owner } = await twoPhones(t, backend);
  const tablet = await createPhone(backend, owner);
  t.after(tablet.kill);
  tablet.account().start();
  await a.save('notebookRecord', { babyId: null, sort: 'pregnancyCheck', date: '2026-02-01' });
  await a.save('baby', { name: 'Ivo', birthDate: '2025-05-05' });
  await eventually(async () => {
    assert.equal((await tablet.all('notebookRecord')).length, 1);
    assert.equal((await tablet.all('baby')).length, 2);
  });
  await b.sync();
  assert.deepEqual(await b.all('notebookRecord'), []);
});

test('on a full disk a save fails aloud, and what was saved before survives', async (t) => {
  const { a, owner, babyId } = await twoPhones(t, backend);
  await a.save('entry', bottle(babyId));
  await a.sync();
  const [database] = a.databases.values();
  database.exec('PRAGMA max_page_count = 1');
  const long = Array.from({ length: 50 }, () => bottle(babyId, { note: 'z'.repeat(2000) }));
  const withIds = long.map((entry) => ({ ...entry, id: crypto.randomUUID() }));
  await assert.rejects(a.account().save('entry', withIds));
  await owner.addEntries(babyId, long);
  await a.sync();
  assert.equal(a.status().connection, 'storageFailed');
  assert.equal((await a.all('entry')).length, 1);

  database.exec('PRAGMA max_page_count = 100000');
  await a.sync();
  assert.equal((await a.all('entry')).length, 51);
});
