import { BATCH_SIZE, KINDS } from '@cradlenote/core/kinds.js';
import { restamp } from '@cradlenote/core/merging.js';
import { SLOW } from '../api/client.js';
import { Unreachable, isBlocked } from '../api/errors.js';
import * as outbox from '../database/outbox.js';
import { putRecords, readRecord } from '../database/records.js';
import { receiveRecords } from './receive.js';

// With the other fields, and at six bytes a character, this stays within the server's 2 MB.
const MOST_NOTE_CHARACTERS = 150_000;

/** Whether sending the same again would only be refused again. */
const isFinal = (error) => [400, 409, 413, 422].includes(error.status) && !isBlocked(error);

/** The items at the head of the queue that one request can carry. */
const oneRequestOf = (items) => {
  const [{ kind, babyId }] = items;
  let characters = 0;
  const end = items.findIndex((item, index) => {
    characters += item.record?.note?.length ?? 0;
    const fits = kind === 'entry' && item.kind === kind && item.babyId === babyId;
    return index > 0 && !(fits && characters <= MOST_NOTE_CHARACTERS);
  });
  return end === -1 ? items : items.slice(0, end);
};

/** Gives the `stored` versions, and the `rejected` ids with their reasons. */
const post = async (send, items) => {
  const bodies = items.map(({ record, restored }) => ({ ...record, byField: true, restored }));
  const [{ kind, id, babyId, isNew }] = items;
  if (items.length > 1) {
    const data = { babyId, entries: bodies };
    const reply = await send({ method: 'post', url: '/entries/batch', data, ...SLOW });
    return { stored: reply.entries, rejected: reply.rejected };
  }
  const { path } = KINDS[kind];
  const route =
    kind === 'baby' && isNew
      ? { method: 'post', url: path }
      : { method: 'put', url: `${path}/${id}` };
  try {
    return { stored: [await send({ ...route, data: bodies[0] })], rejected: [] };
  } catch (error) {
    if (!isFinal(error)) throw error;
    return { stored: [], rejected: [{ ...error, id, message: error.message }] };
  }
};

/** A stamp that is ahead is ours to mend. Anything else waits for the parent, or for time. */
const handleRefusal = async (tx, { kind, id, record: sent }, refusal, now) => {
  const item = await outbox.readItem(tx, { kind, id });
  const record = await readRecord(tx, { kind, id });
  if (!item || record.updatedAt !== sent.updatedAt) return;
  const { code, message, fields = {} } = refusal;
  if (code === 'clock_ahead' && fields.updatedAt) {
    await putRecords(tx, kind, [restamp(record, item.base, now)]);
  } else {
    const [problem] = Object.values(fields);
    await outbox.setAside(tx, { kind, id }, { code, message: problem?.message ?? message });
  }
};

/** The next items to upload, each with its record. There are none when the queue is through. */
export const nextUpload = async (db, { seq, blocked }) => {
  const items = await outbox.readNext(db, { seq, blocked, limit: BATCH_SIZE });
  if (items.length === 0) return [];
  const records = await outbox.readWaiting(
    db,
    items[0].kind,
    items.map(({ id }) => id),
  );
  const request = oneRequestOf(items.map((item) => ({ ...item, record: records.get(item.id) })));
  // A live event may have settled some of them since the queue was read.
  const unsettled = request.filter(({ record }) => record);
  return unsettled.length > 0 ? unsettled : nextUpload(db, { seq: request.pop().seq, blocked });
};

export const upload = async ({ db, send, clock, serverClock }, items) => {
  const askedAt = clock.now();
  const { stored, rejected } = await post(send, items);
  if (!stored?.every((record) => record.fieldStamps)) throw new Unreachable();
  const serverTime = rejected.find((refusal) => refusal.serverTime)?.serverTime;
  if (serverTime) await serverClock.learn(serverTime, askedAt);
  await db.write(async (tx) => {
    await receiveRecords(tx, items[0].kind, stored);
    for (const refusal of rejected) {
      const item = items.find(({ id }) => id === refusal.id);
      await handleRefusal(tx, item, refusal, serverClock.now());
    }
  });
};
