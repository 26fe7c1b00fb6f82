import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '@cradlenote/core/time.js';
import { receiveRecords } from '../../src/sync/receive.js';
import { sharedBackend } from '../support/backend.js';
import { bottle, minutesFromNow } from '../support/helpers.js';
import { twoPhones } from '../support/phone.js';

const backend = sharedBackend();

test('a stale event does not make a restamped edit lose to its base', async (t) => {
  const { a: phone, partner, babyId } = await twoPhones(t, backend);
  const staleVersion = await partner.put('entry', bottle(babyId, { amountMl: 100 }));
  await partner.put('entry', { ...staleVersion, amountMl: 110, updatedAt: minutesFromNow(8) });
  await phone.sync();

  phone.clock.advance(HOUR);
  phone.carry = async (request, send) => {
    await phone.account().db.write((tx) => receiveRecords(tx, 'entry', [staleVersion]));
    return send(request);
  };
  await phone.save('entry', { id: staleVersion.id, amountMl: 120 });
  await phone.account().upload();
  await phone.sync();

  const { entries } = await partner.history(babyId);
  assert.equal(entries[0].amountMl, 120);
});
