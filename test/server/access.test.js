import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sharedBackend } from '../support/backend.js';
import { bottle, connect, eventually, heardOf, listenTo } from '../support/helpers.js';
import { ROLES, ROUTES, answerTo, createWorld } from './routeTable.js';

const backend = sharedBackend();

/** Every event that a phone can send, and whether each of ROLES gets its way. */
const SOCKET_EVENTS = { join: [true, true, false, false, false] };

test('the tables hold every route and every socket event', async (t) => {
  const served = backend.app.router.stack
    .filter(({ route }) => route)
    .map(({ route }) => `${Object.keys(route.methods)[0].toUpperCase()} ${route.path}`);
  assert.deepEqual(served.sort(), Object.keys(ROUTES).sort());

  const { id } = await connect(t, backend.url, (await backend.api.createParent()).accessToken);
  const handled = backend.io.sockets.sockets.get(id).eventNames();
  assert.deepEqual(handled.sort(), ['disconnect', 'error', ...Object.keys(SOCKET_EVENTS)].sort());
});

for (const [column, role] of ROLES.entries()) {
  test(`every route, as ${role}`, async () => {
    const world = await createWorld(backend, role);
    for (const [route, [answers, toRequest]] of Object.entries(ROUTES)) {
      assert.equal(await answerTo(world, route, toRequest?.(world)), answers[column], route);
    }
  });

  test(`the socket, as ${role}`, async (t) => {
    const { token, owner, baby } = await createWorld(backend, role);
    if (!token) return assert.rejects(connect(t, backend.url, token), /signed_out/);
    const isLetIn = SOCKET_EVENTS.join[column];
    const socket = await connect(t, backend.url, token);
    assert.equal((await socket.emitWithAck('join', `baby:${baby.id}`)).ok, isLetIn);

    const witness = await listenTo(t, backend.url, owner, baby);
    await owner.put('notebookRecord', { babyId: baby.id, sort: 'allergy', title: 'Egg' });
    await owner.addDiaryDay(baby.id, { date: '2026-12-24', text: 'Snow' });
    await owner.put('entry', bottle(baby.id));
    await eventually(() => assert.equal(heardOf(witness, 'entry:changed').length, 1));
    for (const room of [`user:${owner.id}`, 'baby:', null, [`baby:${baby.id}`]]) {
      assert.equal((await socket.emitWithAck('join', room)).ok, false);
    }
    const aboutBaby = socket.heard.filter(([, { babyId }]) => babyId === baby.id);
    assert.equal(aboutBaby.length, isLetIn ? 3 : 0);
  });
}
