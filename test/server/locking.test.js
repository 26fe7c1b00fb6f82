import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { Client } from 'pg';
import { sharedBackend } from '../support/backend.js';
import { bottle, eventually, minutesFromNow, refused } from '../support/helpers.js';

const backend = sharedBackend();

/** Returns a client with an open transaction that holds the row lock of `babyId`. */
const lockBaby = async (context, babyId) => {
  const client = new Client(backend.settings.DATABASE_URL);
  await client.connect();
  context.after(() => client.end());
  await client.query('BEGIN');
  await client.query('SELECT FROM babies WHERE id = $1 FOR UPDATE', [babyId]);
  return client;
};

const waitForBlockedQuery = () =>
  eventually(async () => {
    const blockedQueries = await backend.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    assert.equal(blockedQueries.length, 1);
  });

test('a write is refused if its author is removed while it waits for the lock', async (t) => {
  const { owner, partner, baby } = await backend.api.createFamily();
  const lockHolder = await lockBaby(t, baby.id);
  const refusal = refused(403, partner.put('entry', bottle(baby.id)));
  await waitForBlockedQuery();

  const removalSql = 'UPDATE memberships SET "leftAt" = now() WHERE "userId" = $1';
  await lockHolder.query(removalSql, [partner.id]);
  await lockHolder.query('COMMIT');

  await refusal;
  assert.deepEqual((await owner.history(baby.id)).entries, []);
});

test("a stranger's write does not advance the baby's sync clock", async () => {
  const { owner, baby } = await backend.api.createFamily();
  const stranger = await backend.api.createParent();
  const { next: expectedCursor } = await owner.history(baby.id);
  await refused(404, stranger.put('entry', bottle(baby.id)));
  assert.equal((await owner.history(baby.id)).next, expectedCursor);
});

test("a stranger's batch is refused even if it has no valid entry", async () => {
  const { baby } = await backend.api.createFamily();
  const stranger = await backend.api.createParent();
  await refused(404, stranger.call('POST', '/entries/batch', { babyId: baby.id, entries: [{}] }));
});

test("a batch's inserts are rolled back if one of its edits fails", async () => {
  const { owner, baby } = await backend.api.createFamily();
  const storedEntry = await owner.put('entry', bottle(baby.id));
  await backend.query("ALTER TABLE entries ADD CHECK (note <> 'injected fault')");
  const failingEdit = { ...storedEntry, note: 'injected fault', updatedAt: minutesFromNow(1) };

  await refused(500, owner.addEntries(baby.id, [bottle(baby.id), failingEdit]));

  assert.deepEqual((await owner.history(baby.id)).entries, [storedEntry]);
});

test('a batch of inserts and edits is pulled as it was acknowledged', async () => {
  const { owner, baby } = await backend.api.createFamily();
  const storedEntry = await owner.put('entry', bottle(baby.id));
  const newEntry = bottle(baby.id, { id: randomUUID() });
  const edit = { amountMl: 60, updatedAt: minutesFromNow(1) };

  const [editedStored, , inserted, editedNew] = await owner.addEntries(baby.id, [
    { ...storedEntry, ...edit },
    newEntry,
    bottle(baby.id),
    { ...newEntry, ...edit },
  ]);

  assert.deepEqual((await owner.history(baby.id)).entries, [inserted, editedStored, editedNew]);
});
