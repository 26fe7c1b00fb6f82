import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { sharedBackend } from '../support/backend.js';
import { ROUTES, answerTo, createWorld } from './routeTable.js';

const backend = sharedBackend();

// prettier-ignore
const ODD_VALUES = [
  null, true, -1, 1e308, 0.5, '', ' ', 'a\0b', '\ud800', 'x'.repeat(5000), "'; DROP TABLE users; --", '%',
  '0000-00-00', '2026-02-30', '9999-12-31T23:59:59Z', [], [null], [[]], {}, { toString: 1 }, { length: 1e9 }, { constructor: null },
];

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

/** A valid request with one part, or the whole body, replaced by `value`. */
const damaged = (request, value) => [
  ...(request.body ? [{ ...request, body: value }] : []),
  ...(request.id
    ? [{ ...request, id: new URLSearchParams({ '': asText(value) }).toString().slice(1) }]
    : []),
  ...['body', 'query', 'form'].flatMap((part) =>
    Object.keys(request[part] ?? {}).map((field) => ({
      ...request,
      [part]: { ...request[part], [field]: part === 'body' ? value : asText(value) },
    })),
  ),
];

const assertNoServerError = async (world, route, request) => {
  const status = await answerTo(world, route, request);
  assert.ok(status === 'ok' || status < 500, `${route} ${JSON.stringify(request).slice(0, 400)}`);
};

test('no route answers a damaged request with a 500', async () => {
  const world = await createWorld(backend, 'owner');
  const values = [...ODD_VALUES, ...fc.sample(fc.jsonValue(), { seed: 7, numRuns: 6 })];
  let requestCount = 0;
  for (const [route, [, buildRequest]] of Object.entries(ROUTES)) {
    for (const value of values) {
      const requests = damaged(buildRequest?.(world) ?? {}, value);
      await Promise.all(requests.map((request) => assertNoServerError(world, route, request)));
      requestCount += requests.length;
    }
  }
  assert.ok(requestCount > 2000);
});

test('bodies that are deep, huge or not JSON get a 4xx', async () => {
  const { token, babyId } = await createWorld(backend, 'owner');
  const deep = `${'['.repeat(7000)}${']'.repeat(7000)}`;
  const bodies = [
    deep,
    `{"entries":${deep},"fieldStamps":${deep.slice(6000, -6000)},"babyId":1}`,
    '{"a":',
    `"${'x'.repeat(2_200_000)}"`,
  ];
  const routes = Object.keys(ROUTES).filter((route) => /^P/.test(route) && !/logout/.test(route));
  for (const [method, pattern] of routes.map((route) => route.split(' '))) {
    for (const body of bodies) {
      const response = await fetch(backend.url + pattern.replace(':id', babyId), {
        method,
        body,
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      });
      const { code } = await response.json();
      assert.ok(
        code && response.status >= 400 && response.status < 500,
        `${pattern} ${response.status}`,
      );
    }
  }
});
