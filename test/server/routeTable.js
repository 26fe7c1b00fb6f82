import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD as password } from '../../dev/apiClient.js';
import { bottle, minutesFromNow, picture } from '../support/helpers.js';

export const ROLES = ['owner', 'partner', 'removed', 'stranger', 'signedOut'];

const anyone = (answer) => ROLES.map(() => answer);
const SIGNED_IN = ['ok', 'ok', 'ok', 'ok', 401];
const MEMBERS = ['ok', 'ok', 403, 404, 401];

const account = () => ({
  email: `${randomUUID()}@example.com`,
  password,
  displayName: 'Jo',
  token: 'unknown',
});
const stamped = (record) => ({ id: randomUUID(), updatedAt: minutesFromNow(0), ...record });
const writing = (toRecord) => (world) => {
  const body = stamped(toRecord(world));
  return { id: body.id, body };
};
const sending = (toBody) => (world) => ({ body: toBody(world) });

/**
 * Every route: how each of ROLES is answered, and a valid request given a world. Routes that end
 * something come last, since the rows run in order.
 */
// prettier-ignore
export const ROUTES = {
  'GET /health': [anyone('ok')],
  'POST /auth/signup': [anyone('ok'), sending(account)],
  'POST /auth/resend': [anyone('ok'), sending(account)],
  'POST /auth/forgot': [anyone('ok'), sending(account)],
  'POST /auth/login': [anyone(401), sending(account)],
  'POST /auth/refresh': [anyone(401), sending(() => ({ refreshToken: 'unknown' }))],
  'GET /auth/confirm': [anyone(410), () => ({ query: { token: 'unknown' } })],
  'POST /auth/confirm': [anyone(410), sending(account)],
  'GET /auth/reset': [anyone(410), () => ({ query: { token: 'unknown' } })],
  'POST /auth/reset': [anyone(410), sending(account)],
  'GET /babies': [SIGNED_IN],
  'GET /me/changes': [SIGNED_IN, () => ({ query: { since: minutesFromNow(-1) } })],
  'GET /medicines': [SIGNED_IN, () => ({ query: { q: 'para' } })],
  'PUT /me': [SIGNED_IN, sending(account)],
  'PUT /me/password': [SIGNED_IN, sending(() => ({ password, newPassword: password }))],
  'POST /babies': [['ok', 'ok', 403, 409, 401], sending(({ baby }) => baby)],
  'PUT /babies/:id': [MEMBERS, writing(({ baby }) => baby)],
  'POST /babies/:id/restore': [MEMBERS, ({ baby, callerId }) => ({ id: baby.id, body: { baby, members: [{ userId: callerId, role: 'owner', joinedAt: minutesFromNow(0), leftAt: null }] } })],
  'PUT /entries/:id': [MEMBERS, writing(({ babyId }) => bottle(babyId, { note: 'Warm', byField: true, fieldStamps: {} }))],
  'POST /entries/batch': [MEMBERS, sending(({ babyId }) => ({ babyId, entries: [stamped(bottle(babyId))] }))],
  'PUT /diary/:id': [MEMBERS, writing(({ babyId }) => ({ babyId, date: '2026-12-24', text: 'Snow', photoIds: [], replaces: [], otherVersions: [], baseUpdatedAt: null }))],
  'PUT /notebook/:id': [MEMBERS, writing(({ babyId }) => ({ babyId, sort: 'allergy', title: 'Egg', date: null }))],
  'GET /changes': [MEMBERS, ({ babyId }) => ({ query: { babyId, since: minutesFromNow(-1) } })],
  'POST /photos': [MEMBERS, ({ babyId, jpeg }) => ({ form: { id: randomUUID(), babyId, file: new Blob([jpeg]) } })],
  'GET /photos/:id': [MEMBERS, ({ photoId }) => ({ id: photoId, query: { size: 'thumb' } })],
  'POST /invites': [[409, 409, 403, 404, 401], sending(({ babyId }) => ({ babyId, email: null }))],
  'POST /invites/mail': [['ok', 410, 410, 410, 401], sending(({ code }) => ({ code, ...account() }))],
  'POST /invites/redeem': [[409, 'ok', 'ok', 'ok', 401], sending(({ code }) => ({ code }))],
  'DELETE /members/:userId': [[403, 403, 403, 404, 401], ({ babyId, baby }) => ({ id: baby.ownerId, query: { babyId } })],
  'DELETE /babies/:id': [['ok', 403, 403, 404, 401], ({ babyId }) => ({ id: babyId })],
  'DELETE /me': [[422, 422, 422, 422, 401], sending(() => ({ password: 'not the password' }))],
  'POST /auth/logout': [SIGNED_IN],
};

/** A shared baby with a photo, and a sibling with a live invite, as one of ROLES meets them. */
export const createWorld = async ({ api }, role) => {
  const { owner, partner: removed, baby } = await api.createFamily();
  const [partner, stranger] = await Promise.all([api.createParent(), api.createParent()]);
  await owner.call('DELETE', `/members/${removed.id}`);
  await partner.join((await owner.invite(baby.id)).code);
  const jpeg = await picture().jpeg().toBuffer();
  const caller = { owner, partner, removed, stranger }[role];
  return {
    owner,
    baby,
    jpeg,
    babyId: baby.id,
    photoId: (await owner.addPhoto(baby.id, jpeg)).id,
    code: (await owner.invite((await owner.createBaby()).id)).code,
    callerId: caller?.id,
    token: caller?.accessToken,
    call: caller?.call ?? api.newCaller(),
  };
};

/** Gives `ok`, or the status of the refusal. */
export const answerTo = ({ call }, route, { id, query, body, form } = {}) => {
  const [method, pattern] = route.split(' ');
  const path = `${pattern.replace(/:\w+/, () => id)}?${new URLSearchParams(query)}`;
  const parts = form && new FormData();
  for (const [name, value] of Object.entries(form ?? {})) parts.append(name, value);
  return call(method, path, parts ?? body).then(
    () => 'ok',
    (error) => error.status ?? Promise.reject(error),
  );
};
