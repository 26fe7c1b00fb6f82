import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDatabase } from '../../dev/postgres.js';
import { openEventPool } from '../../server/database/eventPool.js';
import { eventually } from '../support/helpers.js';

test('a stalled event connection times out and is replaced', async (t) => {
  const database = await createDatabase();
  const pool = openEventPool({ databaseUrl: database.url }, () => {});
  t.after(() => pool.end().finally(database.drop));

  await assert.rejects(pool.query('SELECT pg_sleep(60)'), /timeout/);

  const { rows } = await eventually(() => pool.query('SELECT 1 AS value'));
  assert.deepEqual(rows, [{ value: 1 }]);
});
