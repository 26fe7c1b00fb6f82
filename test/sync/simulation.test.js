import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { sharedBackend } from '../support/backend.js';
import { simulate } from './simulation/run.js';

const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 36) }, (_, index) => index + 1);

const eachRecord = (alter) => (request) => {
  const { data } = request;
  if (data?.entries) return { ...request, data: { ...data, entries: data.entries.map(alter) } };
  return data?.byField ? { ...request, data: alter(data) } : request;
};

const WITHOUT = {
  'merging by field': eachRecord((record) => ({ ...record, byField: false })),
  "the server's cursor": (request) =>
    request.params?.since
      ? { ...request, params: { ...request.params, since: new Date().toISOString() } }
      : request,
};

describe('three phones on a bad network', { concurrency: 3 }, () => {
  const backend = sharedBackend();

  for (const seed of SEEDS) {
    it(`agree, with nothing lost or doubled (seed ${seed})`, () => simulate(backend, seed));
  }

  for (const [rule, tamper] of Object.entries(WITHOUT)) {
    it(`do not agree without ${rule}`, () =>
      assert.rejects(async () => {
        for (let seed = 1; seed <= 30; seed += 1) await simulate(backend, seed, tamper);
      }, assert.AssertionError));
  }
});
