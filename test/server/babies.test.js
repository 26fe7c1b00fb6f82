import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sharedBackend } from '../support/backend.js';
import { twoPhones } from '../support/phone.js';

const backend = sharedBackend();

const WRITES_WITHOUT_NEW_NAME = {
  'an edit of another field': (owner, { id }) =>
    owner.call('PUT', `/babies/${id}`, { sex: 'male' }),
  // The server also sees an empty body when the client disconnects during a request.
  'an empty edit': (owner, { id }) => owner.call('PUT', `/babies/${id}`, {}),
  'a repeated creation': (owner, { id }) => owner.createBaby({ id }),
};

for (const [description, sendWrite] of Object.entries(WRITES_WITHOUT_NEW_NAME)) {
  test(`${description} does not override an earlier offline rename`, async (t) => {
    const { b: partnerPhone, owner, baby, syncBoth } = await twoPhones(t, backend);
    partnerPhone.offline = true;
    await partnerPhone.save('baby', { id: baby.id, name: 'Mia Rose' });
    await sendWrite(owner, baby);
    await syncBoth();
    assert.equal((await owner.history(baby.id)).baby.name, 'Mia Rose');
  });
}
