import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '@cradlenote/core/time.js';
import { TEST_PASSWORD as password, tokenIn } from '../../dev/apiClient.js';
import { sharedBackend } from '../support/backend.js';
import { bottle, connect, eventually, picture, refused } from '../support/helpers.js';

const backend = sharedBackend();

const post = (path, body) => backend.api.newCaller()('POST', `/auth/${path}`, body);
const nextToken = async (email) => tokenIn(await backend.inbox.waitFor(email));
const submitForm = (path, fields) =>
  fetch(`${backend.url}/auth/${path}`, { method: 'POST', body: new URLSearchParams(fields) });
const later = (t, ms) => {
  backend.clock.advance(ms);
  t.after(() => backend.clock.advance(-ms));
};

test('an account works once its link is followed, and opening the link does not use it up', async () => {
  const email = 'robin@example.com';
  await post('signup', { email: ' Robin@Example.com ', password, displayName: 'Robin' });
  assert.equal((await refused(403, post('login', { email, password }))).code, 'unconfirmed');
  await refused(401, post('login', { email, password: 'not the password' }));

  const mail = await backend.inbox.waitFor(email);
  for (const visit of [1, 2]) assert.equal((await fetch(mail.link)).status, 200, `visit ${visit}`);
  assert.match(await (await submitForm('confirm', { token: tokenIn(mail) })).text(), /confirmed/);
  assert.equal((await post('login', { email, password })).user.displayName, 'Robin');
  assert.equal((await fetch(mail.link)).status, 410);
});

test('no answer shows whether an address has an account', async () => {
  const { email } = await backend.api.createParent();
  for (const path of ['signup', 'resend', 'forgot']) {
    const ask = (address) =>
      post(path, { email: address, password: 'a stranger-s words', displayName: 'X' });
    assert.deepEqual(await ask(email), await ask(`nobody-${path}@example.com`));
  }
  assert.ok((await post('login', { email, password })).accessToken);
});

test("a confirmation link sets its own sign-up's password, not a later stranger's", async () => {
  const email = 'contested@example.com';
  await post('signup', { email, password, displayName: 'Robin' });
  const token = await nextToken(email);
  await post('signup', { email, password: 'a stranger-s words', displayName: 'Stranger' });
  await post('confirm', { token });
  await refused(401, post('login', { email, password: 'a stranger-s words' }));
  await refused(410, post('confirm', { token: await nextToken(email) }));
  assert.equal((await post('login', { email, password })).user.displayName, 'Robin');
});

test('passwords are not short, not common and never trimmed', async () => {
  for (const weak of ['seven77', 'Password1']) {
    const signingUp = post('signup', {
      email: 'weak@example.com',
      password: weak,
      displayName: 'W',
    });
    assert.ok((await refused(422, signingUp)).fields.password);
  }
  const spaced = ` ${'long words '.repeat(6)}`;
  const { email } = await backend.api.createParent({ password: spaced });
  await refused(401, post('login', { email, password: spaced.trim() }));
});

test('a reset ends every sign-in, and a refused password does not use the link up', async (t) => {
  const parent = await backend.api.createParent();
  const socket = await connect(t, backend.url, parent.accessToken);
  await post('forgot', { email: parent.email });
  const token = await nextToken(parent.email);
  assert.match(
    await (await submitForm('reset', { token, password: 'password' })).text(),
    /too common/,
  );
  await post('reset', { token, password: 'a brand new phrase' });

  await refused(401, parent.call('GET', '/babies'));
  await refused(401, post('refresh', { refreshToken: parent.refreshToken }));
  await eventually(() => assert.ok(socket.disconnected));
  await post('login', { email: parent.email, password: 'a brand new phrase' });
});

test('links and tokens expire', async (t) => {
  const parent = await backend.api.createParent();
  await post('forgot', { email: parent.email });
  later(t, HOUR + 1);
  await refused(410, post('reset', { token: await nextToken(parent.email), password }));
  await refused(401, parent.call('GET', '/babies'));
  const { refreshToken } = await post('refresh', parent);
  later(t, 181 * DAY);
  await refused(401, post('refresh', { refreshToken }));
});

test('a refresh token works, even in a race, until one of its successors is used', async () => {
  const parent = await backend.api.createParent();
  const successors = await Promise.all(Array.from({ length: 8 }, () => post('refresh', parent)));
  const outcomes = await Promise.allSettled(successors.map((tokens) => post('refresh', tokens)));
  assert.equal(outcomes.filter(({ value }) => value).length, 1);
  await refused(401, post('refresh', parent));
});

test('logging out ends that sign-in and its socket, and no other', async (t) => {
  const parent = await backend.api.createParent();
  const tablet = await backend.api.logIn(parent);
  const socket = await connect(t, backend.url, parent.accessToken);
  await parent.call('POST', '/auth/logout');
  await refused(401, parent.call('GET', '/babies'));
  await eventually(() => assert.ok(socket.disconnected));
  assert.deepEqual(await tablet.call('GET', '/babies'), { babies: [] });
});

test('changing the password takes the old one, and ends the other sign-ins', async () => {
  const parent = await backend.api.createParent();
  const tablet = await backend.api.logIn(parent);
  const newPassword = 'a brand new phrase';
  await refused(422, parent.call('PUT', '/me/password', { password: 'wrong', newPassword }));
  await parent.call('PUT', '/me/password', { password, newPassword });
  await refused(401, tablet.call('GET', '/babies'));
  assert.equal((await parent.call('PUT', '/me', { displayName: 'Jo' })).displayName, 'Jo');
});

test("deleting an account hands a shared baby over, and erases the rest and the user's pages", async () => {
  const { owner, partner, baby } = await backend.api.createFamily();
  const single = await owner.createBaby({ name: 'Only mine' });
  await owner.put('entry', bottle(baby.id));
  await owner.put('entry', bottle(single.id));
  await owner.addPhoto(single.id, await picture().jpeg().toBuffer());
  await owner.put('notebookRecord', { sort: 'pregnancyCheck', date: '2026-05-01' });

  await refused(422, owner.call('DELETE', '/me', { password: 'wrong' }));
  await owner.call('DELETE', '/me', { password });
  await refused(401, post('login', owner));
  const kept = await partner.history(baby.id);
  assert.deepEqual([kept.baby.ownerId, kept.entries.length], [partner.id, 1]);
  const left = await backend.query(
    `SELECT id FROM entries WHERE "babyId" = $1 UNION SELECT id FROM photos WHERE "babyId" = $1
     UNION SELECT id FROM "notebookRecords" WHERE "ownerId" = $2
     UNION SELECT id FROM babies WHERE id = $1 AND name IS NOT NULL
     UNION SELECT id FROM users WHERE id = $2 AND email IS NOT NULL`,
    [single.id, owner.id],
  );
  assert.deepEqual(left, []);
});

test('logs hold no password, token, code, note or name', async () => {
  const owner = await backend.api.createParent({ displayName: 'Quillon' });
  const baby = await owner.createBaby({ name: 'Zephyrine' });
  const { code } = await owner.invite(baby.id);
  await owner.put('entry', bottle(baby.id, { note: 'a private note' }));
  await owner.call('GET', '/medicines?q=amoxicillin');
  await fetch(`${backend.url}/auth/reset?token=a-secret-token`);
  const secrets = [password, owner.accessToken, owner.email, code, 'Quillon', 'Zephyrine'];
  const logs = backend.logs.join('');
  assert.match(logs, /"route":"\/entries\/:id"/);
  for (const secret of [...secrets, 'private note', 'amoxicillin', 'a-secret-token']) {
    assert.ok(!logs.includes(secret), secret);
  }
});
