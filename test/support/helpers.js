import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, toInstant } from '@cradlenote/core/time.js';
import sharp from 'sharp';
import { io } from 'socket.io-client';

const PATIENCE_MS = 20_000;

export const minutesFromNow = (minutes) => toInstant(Date.now() + minutes * MINUTE);

export const bottle = (babyId, fields) => ({
  babyId,
  type: 'formula',
  startAt: minutesFromNow(-30),
  amountMl: 120,
  ...fields,
});

export const picture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' }, limitInputPixels: false });

/** Repeats `assertion` until it holds, and gives what it gives. */
export const eventually = async (assertion, deadline = Date.now() + PATIENCE_MS) => {
  try {
    return await assertion();
  } catch (error) {
    if (Date.now() > deadline) throw error;
    await sleep(20);
    return eventually(assertion, deadline);
  }
};

/** Asserts that a call is refused with this status, and gives the reply's body. */
export const refused = async (status, calling) => {
  const error = await calling.then(
    () => assert.fail('It was not refused'),
    (thrown) => thrown,
  );
  assert.equal(error.status, status, error.message);
  return error.body;
};

/** A socket that keeps what it has `heard`, as `[event, payload]`, and closes with the test. */
export const connect = (context, url, token) =>
  new Promise((resolve, reject) => {
    const options = {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
    };
    const socket = Object.assign(io(url, options), { heard: [] });
    context.after(() => socket.close());
    socket.onAny((...event) => socket.heard.push(event));
    socket.on('connect', () => resolve(socket)).on('connect_error', reject);
  });

export const listenTo = async (context, url, parent, baby) => {
  const socket = await connect(context, url, parent.accessToken);
  assert.deepEqual(await socket.emitWithAck('join', `baby:${baby.id}`), { ok: true });
  return socket;
};

export const heardOf = (socket, name) =>
  socket.heard.filter(([event]) => event === name).map(([, payload]) => payload);
