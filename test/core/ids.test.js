import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { derivedId, toTimeOrderedId } from '@cradlenote/core/ids.js';

test('a derived id is the SHA-256 of its parts, which stored records depend on', () => {
  const hex = createHash('sha256').update('["diary","はる"]').digest('hex');
  const [first, second, , , last] = derivedId('diary', 'はる').split('-');
  assert.deepEqual([first + second, last], [hex.slice(0, 12), hex.slice(20, 32)]);
});

test('a time-ordered id is a version 7 UUID with the given timestamp', () => {
  const id = toTimeOrderedId(randomUUID(), 0x019a_0000_00ff);
  assert.match(id, /^019a0000-00ff-7[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});
