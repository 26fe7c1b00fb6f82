import { randomUUID } from 'node:crypto';
import { Unreachable } from '../../src/api/errors.js';
import { createServerLink } from '../../src/api/server.js';
import { readRecord, selectRecords } from '../../src/database/records.js';
import { createLogbook } from '../../src/sync/logbook.js';
import { createClock } from './backend.js';
import { createFiles, createKeyStore, createSignal, createSqlite } from './device.js';

/** A phone does not store the `syncedAt` of its own writes, so comparisons exclude that field. */
export const omitSyncedAt = ({ syncedAt, ...record }) => record;

/**
 * The app's real log and sync, without screens. A test can set `offline`, or put its own
 * `carry(request, send)` and `deliver(payload, listener)` between the phone and the server.
 */
export const createPhone = async ({ url, clock: worldClock }, parent) => {
  const link = createServerLink(url);
  const databases = new Map();
  let life = null;

  const send = (request) =>
    phone.offline || life.isOver
      ? Promise.reject(new Unreachable())
      : phone.carry(request, link.send);

  const createSocket = (tokens) => {
    const socket = link.createSocket(tokens);
    const on = (event, listener) =>
      socket.on(event, (payload) => phone.offline || phone.deliver(payload, listener));
    return { ...socket, on };
  };

  const phone = {
    offline: false,
    carry: (request, onward) => onward(request),
    deliver: (payload, listener) => listener(payload),
    databases,
    clock: createClock(worldClock),
    files: createFiles(),
    secrets: createKeyStore(),
    preferences: createKeyStore(),
    network: createSignal(),
    foreground: createSignal(),

    /** Starts the app, killing it first if it is running. */
    launch: async () => {
      await phone.kill();
      const own = { isOver: false, stepsLeft: Infinity };
      life = own;
      const sqlite = createSqlite(databases, () => {
        own.isOver ||= (own.stepsLeft -= 1) < 0;
        if (own.isOver) throw new Error('The app was killed');
      });
      phone.logbook = createLogbook({ ...phone, sqlite, server: { send, createSocket } });
      await phone.logbook.open();
    },

    kill: async () => {
      if (life) life.isOver = true;
      await phone.logbook?.account?.close();
    },
    killAfter: (steps) => (life.stepsLeft = steps),
    isDead: () => life.isOver,

    account: () => phone.logbook.account,
    sync: () => phone.account().sync(),
    status: () => phone.account().status(),
    all: async (kind) =>
      (await selectRecords(phone.account().db, kind, 'ORDER BY id')).map(omitSyncedAt),
    get: async (kind, id) => {
      const record = await readRecord(phone.account().db, { kind, id });
      return record && omitSyncedAt(record);
    },
    save: async (kind, patch) =>
      (await phone.account().save(kind, [{ id: randomUUID(), ...patch }]))[0],
  };

  await phone.launch();
  await phone.logbook.signIn({ email: parent.email, password: parent.password });
  await phone.sync();
  return phone;
};

/** A family with the owner's phone `a` and the partner's phone `b`, which close with the test. */
export const twoPhones = async (context, backend) => {
  const family = await backend.api.createFamily();
  const [a, b] = await Promise.all(
    [family.owner, family.partner].map((parent) => createPhone(backend, parent)),
  );
  context.after(() => Promise.all([a.kill(), b.kill()]));
  const syncBoth = async () => {
    for (const phone of [a, b, a]) await Object.assign(phone, { offline: false }).sync();
  };
  return { ...family, babyId: family.baby.id, a, b, syncBoth };
};
