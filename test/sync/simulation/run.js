import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { KINDS } from '@cradlenote/core/kinds.js';
import { MINUTE } from '@cradlenote/core/time.js';
import { createRandom } from '../../../dev/random.js';
import { Unreachable } from '../../../src/api/errors.js';
import { createPhone, omitSyncedAt } from '../../support/phone.js';
import { createActions } from './actions.js';
import { createLedger } from './ledger.js';

const STEPS = 70;

const byId = (records) => records.sort((a, b) => a.id.localeCompare(b.id));

const filled = (record) => new Map(Object.entries(record).filter(([, value]) => value !== null));

/** Requests, replies and events are dropped, and some come again later through `echoes`. */
const unreliable = (random, echoes) => ({
  carry: async (request, send) => {
    if (random.chance(0.1)) throw new Unreachable();
    if (random.chance(0.1)) echoes.push(() => send(request).catch(() => {}));
    const reply = await send(request);
    if (random.chance(0.1)) throw new Unreachable();
    return reply;
  },
  deliver: (payload, listener) => {
    if (random.chance(0.2)) echoes.push(() => listener(payload));
    if (random.chance(0.7)) listener(payload);
  },
});

const createMishaps = ({ random, backend, echoes }) => [
  (phone) => (phone.offline = !phone.offline),
  (phone) => phone.killAfter(random.whole(0, 20)),
  (phone) => phone.clock.advance(random.whole(-20, 20) * MINUTE),
  ({ logbook }) =>
    backend.query(
      `UPDATE "sessionTokens" SET "accessExpiresAt" = now() - interval '1 s'
       FROM sessions WHERE id = "sessionId" AND "userId" = $1`,
      [logbook.user.id],
    ),
  () => echoes.splice(random.whole(0, echoes.length), 3).forEach((echo) => echo()),
  (phone) => phone.sync(),
  () => sleep(random.whole(0, 10)),
];

/** Once the network is sound, everything drains within a few rounds. */
const settle = async (phones, tamper) => {
  for (const phone of phones) {
    Object.assign(phone, { offline: false, carry: (request, send) => send(tamper(request)) });
    await phone.launch();
  }
  for (let round = 0; round < 4; round += 1) for (const phone of phones) await phone.sync();
  for (const phone of phones) assert.equal(phone.status().pending, 0, 'An outbox did not drain');
};

/**
 * Three phones of one family at work through every mishap. The seed fixes what is drawn, though
 * not how real sockets interleave. `tamper` alters each request, to take a rule of sync out.
 */
export const simulate = async (backend, seed, tamper = (request) => request) => {
  const [random, network] = [createRandom(seed), createRandom(-seed)];
  const { owner, partner, baby } = await backend.api.createFamily();
  const phones = await Promise.all(
    [owner, owner, partner].map((each) => createPhone(backend, each)),
  );
  const [ledger, echoes] = [createLedger(), []];
  ledger.note(baby.id, null, {});
  const actions = createActions({ random, ledger, babyId: baby.id });
  const mishaps = createMishaps({ random, backend, echoes });

  try {
    for (const phone of phones) {
      const { carry, deliver } = unreliable(network, echoes);
      Object.assign(phone, { deliver, carry: (request, send) => carry(tamper(request), send) });
      phone.account().start();
    }
    for (let step = 0; step < STEPS; step += 1) {
      const phone = random.pick(phones);
      if (phone.isDead()) await phone.launch().then(() => phone.account().start());
      try {
        await random.pick(random.chance(0.6) ? actions : mishaps)(phone);
      } catch (error) {
        if (!phone.isDead()) throw error;
      }
    }
    await settle(phones, tamper);

    const history = await (await backend.api.logIn(owner)).history(baby.id);
    const stored = byId([
      history.baby,
      ...history.entries,
      ...history.diaryDays,
      ...history.notebook,
    ]);
    ledger.check(stored);
    for (const phone of phones) {
      const held = await Promise.all(Object.keys(KINDS).map(phone.all));
      assert.deepEqual(byId(held.flat()).map(filled), stored.map(omitSyncedAt).map(filled));
    }
  } finally {
    for (const phone of phones) {
      await phone.kill();
      phone.databases.forEach((database) => database.close());
    }
  }
};
