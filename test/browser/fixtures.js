import { test as baseTest, expect } from '@playwright/test';
import { newCallerAddress } from '../../dev/apiClient.js';
import { PHONE_CONTEXT_OPTIONS, createDriver } from '../../dev/driver.js';
import { startStack } from '../../dev/stack.js';

/** Each phone's clock is fixed at noon UTC on this date, when the baby is two months old. */
export const TODAY = '2025-06-10';
const BIRTH_DATE = '2025-04-10';

export const toInstantToday = (clockTime) => `${TODAY}T${clockTime}:00.000Z`;

const IGNORED_LOG_PREFIXES = [
  // Chromium logs the failed requests that offline and validation tests cause on purpose.
  'Failed to load resource',
  'WebSocket connection to',
  // react-native-paper requests the native animation driver, which a browser lacks.
  'Animated: `useNativeDriver`',
];

const collectConsoleErrors = (page, consoleErrors) => {
  page.on('pageerror', (error) => consoleErrors.push(error.message));
  page.on('console', (message) => {
    const isError = ['error', 'warning'].includes(message.type());
    const isIgnored = IGNORED_LOG_PREFIXES.some((prefix) => message.text().startsWith(prefix));
    if (isError && !isIgnored) consoleErrors.push(message.text());
  });
};

export const expectSynced = (phone) => expect(phone.syncBadge).toContainText('synced');

export const test = baseTest.extend({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const stack = await startStack();
      await provide(stack);
      await stack.close();
    },
    { scope: 'worker' },
  ],

  family: async ({ stack }, provide) =>
    provide(await stack.api.createFamily({ baby: { birthDate: BIRTH_DATE } })),

  /** The errors and warnings logged by every phone. A test fails if any remain at its end. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  consoleErrors: async ({}, provide) => {
    const consoleErrors = [];
    await provide(consoleErrors);
    expect(consoleErrors).toEqual([]);
  },

  /** Opens the app, signed out, in a new browser context. `time: null` keeps the real clock. */
  launchPhone: async ({ browser, stack, consoleErrors }, provide) => {
    const contexts = [];
    await provide(async ({ time = toInstantToday('12:00'), ...contextOptions } = {}) => {
      const context = await browser.newContext({
        ...PHONE_CONTEXT_OPTIONS,
        timezoneId: 'UTC',
        reducedMotion: 'reduce',
        extraHTTPHeaders: { 'X-Forwarded-For': newCallerAddress() },
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      collectConsoleErrors(page, consoleErrors);
      if (time) await page.clock.setFixedTime(time);
      await page.goto(stack.appUrl);
      return {
        ...createDriver(page),
        setTime: (instant) => page.clock.setFixedTime(instant),
        setOffline: (isOffline) => context.setOffline(isOffline),
      };
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** Opens the app signed in as `parent`, and waits for its first sync. */
  openPhone: ({ launchPhone }, provide) =>
    provide(async (parent, options) => {
      const phone = await launchPhone(options);
      await phone.signIn(parent);
      await expectSynced(phone);
      return phone;
    }),

  phone: async ({ family, openPhone }, provide) => provide(await openPhone(family.owner)),

  partnerPhone: async ({ family, openPhone }, provide) => provide(await openPhone(family.partner)),
});

export { expect };
