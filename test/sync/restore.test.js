import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { diaryDayId } from '@cradlenote/core/diary.js';
import { ROOT } from '../../dev/environment.js';
import { queuePhotos } from '../../src/database/photoUploads.js';
import { sharedBackend } from '../support/backend.js';
import { bottle, picture, refused } from '../support/helpers.js';
import { createPhone, twoPhones } from '../support/phone.js';

const backend = sharedBackend();
const run = promisify(execFile);

/** Takes a backup by the operator's commands, and gives the function that restores it. */
const backUp = async (t) => {
  const folder = await mkdtemp(path.join(tmpdir(), 'cradlenote-'));
  t.after(() => rm(folder, { recursive: true }));
  const file = path.join(folder, 'backup.dump');
  const { DATABASE_URL } = backend.settings;
  await run('pg_dump', ['--format=custom', '--file', file, DATABASE_URL]);
  return async () => {
    await run('pg_restore', [
      '--clean',
      '--if-exists',
      '--single-transaction',
      '--dbname',
      DATABASE_URL,
      file,
    ]);
    await run(process.execPath, ['server/afterRestore.js'], {
      cwd: ROOT,
      env: { ...process.env, DATABASE_URL },
    });
  };
};

const signInAgain = async (phone, { email, password }) => {
  await phone.sync();
  assert.equal(phone.status().connection, 'signedOut');
  await phone.logbook.signIn({ email, password });
  await phone.account().flush();
};

test('phones bring back what the backup lacked, with its authors', async (t) => {
  const { a, b, owner, partner, babyId, syncBoth } = await twoPhones(t, backend);
  const old = await a.save('entry', bottle(babyId));
  await syncBoth();
  const restore = await backUp(t);

  const photo = { babyId, id: randomUUID() };
  const date = '2026-12-24';
  await b.save('entry', { id: old.id, amountMl: 60 });
  await b.save('entry', bottle(babyId));
  await a.save('notebookRecord', { babyId: null, sort: 'postnatalCheck', date });
  await a.save('diaryDay', { id: diaryDayId(babyId, date), babyId, date, photoIds: [photo.id] });
  await a.account().photos.keepBytes(photo, await picture().jpeg().toBuffer());
  await a.account().write((tx) => queuePhotos(tx, babyId, [photo.id]));
  await syncBoth();
  await a.account().flush();
  const content = ({ entries }) =>
    new Set(
      entries.map(({ id, amountMl, createdBy, updatedBy }) =>
        [id, amountMl, createdBy, updatedBy].join(),
      ),
    );
  const before = content(await owner.history(babyId));

  await restore();
  await signInAgain(b, partner);
  assert.deepEqual([b.status().waiting, (await b.all('entry')).length], [true, 2]);
  await signInAgain(a, owner);
  const ownerAgain = await backend.api.logIn(owner);
  assert.deepEqual(content(await ownerAgain.history(babyId)), before);
  assert.equal((await ownerAgain.call('GET', '/me/changes')).notebook.length, 1);

  assert.equal(await b.account().flush(), 0);
  assert.equal(b.status().waiting, false);
  assert.ok(await b.account().photos.uriOf(photo, 'full'));
});

test('a removal and a deletion made after the backup stay in force', async (t) => {
  const { a, b, owner, partner, babyId } = await twoPhones(t, backend);
  const sibling = await owner.createBaby();
  await a.sync();
  const restore = await backUp(t);
  await owner.call('DELETE', `/members/${partner.id}?babyId=${babyId}`);
  await owner.call('DELETE', `/babies/${sibling.id}`);
  await a.sync();

  await restore();
  const partnerAgain = await backend.api.logIn(partner);
  await refused(409, partnerAgain.history(babyId));
  await signInAgain(a, owner);
  await refused(403, partnerAgain.history(babyId));
  await signInAgain(b, partner);
  assert.deepEqual(await b.all('baby'), []);
  const { babies } = await (await backend.api.logIn(owner)).call('GET', '/babies');
  assert.deepEqual(
    babies.map(({ id }) => id),
    [babyId],
  );
});

test('an account, a baby and a partnership newer than the backup come back', async (t) => {
  const partner = await backend.api.createParent();
  const restore = await backUp(t);
  const owner = await backend.api.createParent();
  const baby = await owner.createBaby();
  await partner.join((await owner.invite(baby.id)).code);
  await partner.put('entry', bottle(baby.id));
  const [a, b] = await Promise.all([owner, partner].map((parent) => createPhone(backend, parent)));
  t.after(() => Promise.all([a.kill(), b.kill()]));

  await restore();
  const reborn = await backend.api.createParent({ email: owner.email });
  await signInAgain(a, reborn);
  const partnerAgain = await backend.api.logIn(partner);
  assert.deepEqual((await partnerAgain.call('GET', '/babies')).babies, []);
  await signInAgain(b, partner);
  const history = await partnerAgain.history(baby.id);
  assert.deepEqual([history.baby.ownerId, history.entries[0].createdBy], [reborn.id, partner.id]);
});

test("a deleted account's log does not pass to a new account at its address", async (t) => {
  const { a, owner } = await twoPhones(t, backend);
  await owner.call('DELETE', '/me', { password: owner.password });
  await signInAgain(a, await backend.api.createParent({ email: owner.email }));
  assert.deepEqual(await a.all('baby'), []);
});
