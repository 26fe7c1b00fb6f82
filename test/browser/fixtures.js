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

/** Runs in the page. Only the app's first load stores the session, so a sign-out survives a reload. */
const storeSessionOnce = ({ user, accessToken, refreshToken }) => {
  if (location.protocol !== 'http:' || localStorage.getItem('preferences.user') !== null) return;
  localStorage.setItem('preferences.user', JSON.stringify(user));
  localStorage.setItem('secrets.tokens', JSON.stringify({ accessToken, refreshToken }));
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

  /**
   * Opens the app in a new browser context. It starts signed out, unless `session` is a response
   * of POST /auth/login. `time: null` keeps the real clock.
   */
  launchPhone: async ({ browser, stack, consoleErrors }, provide) => {
    const contexts = [];
    await provide(async ({ time = toInstantToday('12:00'), session, ...contextOptions } = {}) => {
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
      if (session) await page.addInitScript(storeSessionOnce, session);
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
  openPhone: ({ stack, launchPhone }, provide) =>
    provide(async ({ email, password }, options) => {
      const session = await stack.api.newCaller()('POST', '/auth/login', { email, password });
      const phone = await launchPhone({ ...options, session });
      await expectSynced(phone);
      return phone;
    }),

  phone: async ({ family, openPhone }, provide) => provide(await openPhone(family.owner)),

  partnerPhone: async ({ family, openPhone }, provide) => provide(await openPhone(family.partner)),
});

export { expect };
