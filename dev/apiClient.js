import { randomBytes, randomUUID } from 'node:crypto';
import { dateOf, shiftDate } from '@cradlenote/core/days.js';
import { derivedId } from '@cradlenote/core/ids.js';
import { BATCH_SIZE, COLLECTED_KINDS, KINDS } from '@cradlenote/core/kinds.js';

export const TEST_PASSWORD = 'lantern-otter-meadow';

const stamped = (record) => ({ id: randomUUID(), updatedAt: new Date().toISOString(), ...record });

/** An address for `X-Forwarded-For`, so that one caller's rate limits do not hold back another. */
export const newCallerAddress = () => `127.${randomBytes(3).join('.')}`;

export const tokenIn = (mail) => new URL(mail.link).searchParams.get('token');

/** Gives `call(method, path, body)`, which gives the reply's body and throws at a refusal. */
const createCaller = (url, headers) => async (method, path, body) => {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url + path, {
    method,
    headers: { ...headers, ...(isJson && { 'Content-Type': 'application/json' }) },
    body: isJson ? JSON.stringify(body) : body,
  });
  const { ok, status } = response;
  const bytes = Buffer.from(await response.arrayBuffer());
  const reply = response.headers.get('Content-Type')?.includes('json') ? JSON.parse(bytes) : bytes;
  if (ok) return reply;
  throw Object.assign(new Error(`${method} ${path}: ${status} ${bytes}`), { status, body: reply });
};

const parentActions = (call) => {
  /** Writes one record of any kind. To edit, pass the record with a later `updatedAt`. */
  const put = (kind, fields) => {
    const record = stamped(fields);
    return call('PUT', `${KINDS[kind].path}/${record.id}`, record);
  };

  const addEntries = async (babyId, entries) => {
    const stored = [];
    for (let start = 0; start < entries.length; start += BATCH_SIZE) {
      const batch = entries.slice(start, start + BATCH_SIZE);
      const reply = await call('POST', '/entries/batch', {
        babyId,
        entries: batch.map((entry) => stamped({ babyId, ...entry })),
      });
      if (reply.rejected.length > 0) throw new Error(JSON.stringify(reply.rejected[0]));
      stored.push(...reply.entries);
    }
    return stored;
  };

  const addPhoto = (babyId, jpeg, id = randomUUID()) => {
    const form = new FormData();
    form.append('id', id);
    form.append('babyId', babyId);
    form.append('file', new Blob([jpeg], { type: 'image/jpeg' }), `${id}.jpg`);
    return call('POST', '/photos', form);
  };

  /** Every page of a baby's changes, as one. */
  const history = async (babyId) => {
    const pages = [await call('GET', `/changes?babyId=${babyId}`)];
    while (pages.at(-1).hasMore) {
      pages.push(await call('GET', `/changes?babyId=${babyId}&since=${pages.at(-1).next}`));
    }
    const lists = COLLECTED_KINDS.map((kind) => KINDS[kind].collection).map((name) => [
      name,
      pages.flatMap((page) => page[name]),
    ]);
    return { ...pages.at(-1), ...Object.fromEntries(lists) };
  };

  return {
    call,
    put,
    history,
    addEntries,
    addPhoto,
    addDiaryDay: (babyId, day) =>
      put('diaryDay', { id: derivedId('diary', babyId, day.date), babyId, photoIds: [], ...day }),
    createBaby: (fields) =>
      call('POST', '/babies', {
        id: randomUUID(),
        name: 'Mia',
        birthDate: shiftDate(dateOf(Date.now()), -61),
        sex: 'female',
        ...fields,
      }),
    invite: (babyId) => call('POST', '/invites', { babyId }),
    join: (code) => call('POST', '/invites/redeem', { code }),
  };
};

/**
 * Sets accounts and records up through the real API. A parent is the user's `id`, `email` and
 * `displayName`, their `password` and tokens, and the actions above.
 */
export const createApiClient = ({ url, inbox }) => {
  const newCaller = (headers) =>
    createCaller(url, { 'X-Forwarded-For': newCallerAddress(), ...headers });

  const logIn = async ({ email, password }) => {
    const { user, ...tokens } = await newCaller()('POST', '/auth/login', { email, password });
    const call = newCaller({ Authorization: `Bearer ${tokens.accessToken}` });
    return { ...user, password, ...tokens, ...parentActions(call) };
  };

  const createParent = async ({
    displayName = 'Alex',
    email = `parent-${randomBytes(6).toString('hex')}@example.com`,
    password = TEST_PASSWORD,
  } = {}) => {
    const call = newCaller();
    await call('POST', '/auth/signup', { email, password, displayName });
    await call('POST', '/auth/confirm', { token: tokenIn(await inbox.waitFor(email)) });
    return logIn({ email, password });
  };

  const createFamily = async (details = {}) => {
    const [owner, partner] = await Promise.all([
      createParent(details.owner),
      createParent({ displayName: 'Sam', ...details.partner }),
    ]);
    const baby = await owner.createBaby(details.baby);
    await partner.join((await owner.invite(baby.id)).code);
    return { owner, partner, baby };
  };

  return { newCaller, logIn, createParent, createFamily };
};
