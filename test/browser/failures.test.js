import { logDefaultEntry, logFormula } from './actions.js';
import { expect, test } from './fixtures.js';

test('the app starts and saves with the server unreachable', async ({ stack, phone }) => {
  await logFormula(phone, { amount: '60' });
  await phone.page.route(`${stack.server.url}/**`, (route) => route.abort());
  await phone.page.reload();
  await logFormula(phone, { amount: '70' });

  await phone.page.reload();
  await expect(phone.getTotal('milk')).toHaveText('130 ml');
  await expect(phone.syncBadge).toContainText('offline');
});

for (const status of [200, 403]) {
  test(`a captive portal's HTML ${status} shows as offline`, async ({ stack, phone }) => {
    const headers = { 'Access-Control-Allow-Origin': '*' };
    await phone.page.route(`${stack.server.url}/**`, (route) =>
      route.fulfill({ status, headers, contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' }),
    );
    await logDefaultEntry(phone, 'pee');
    await expect(phone.syncBadge).toContainText('offline · pending (1)');
  });
}

test('a screen that throws can be retried, with the log intact', async ({
  phone,
  consoleErrors,
}) => {
  await logFormula(phone, { amount: '60' });
  // The Notebook screen calls toLocaleString while it renders.
  const originalMethod = await phone.page.evaluateHandle(() => Number.prototype.toLocaleString);
  const setMethod = (method) => Reflect.set(Number.prototype, 'toLocaleString', method);
  await phone.page.evaluate(setMethod, null);
  await phone.openTab('Notebook');
  await phone.getButton('Try again').waitFor();

  await phone.page.evaluate(setMethod, originalMethod);
  await phone.pressButton('Try again');
  await phone.openRow('Sick days');
  await expect(phone.getButton(/Formula, 60 ml/)).toBeVisible();
  expect(consoleErrors.splice(0).join()).toContain('toLocaleString');
});
