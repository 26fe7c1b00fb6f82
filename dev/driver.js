import { RECORD_TYPES } from '@cradlenote/core/recordTypes.js';

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', hasTouch: true };

const LONG_PRESS_MS = 700;

/** Uses the app in a Playwright page as a parent would: by the names of what is on screen. */
export const drive = (page) => {
  const button = (name) => page.getByRole('button', { name, exact: true });
  const tap = (name) => button(name).last().click();
  const field = (name) => page.getByRole('textbox', { name, exact: true });
  const sheet = page.locator('[role=dialog][aria-modal]');

  const tile = async (type) => {
    const own = button(`Log ${RECORD_TYPES[type].label}`);
    await button(/^Log /).first().waitFor();
    if (!(await own.isVisible())) await tap('More record types');
    return own;
  };

  return {
    page,
    button,
    tap,
    field,
    sheet,
    badge: page.getByTestId('sync-badge'),
    entries: page.getByTestId('entry').filter({ visible: true }),
    total: (name) => page.getByTestId(`total-${name}`).last(),
    text: (words) => page.getByText(words).filter({ visible: true }),
    type: (name, text) => field(name).fill(text),
    choose: (name) => page.getByRole('radio', { name, exact: true }).click(),
    tab: (name) => page.getByRole('tab', { name }).click(),
    /** Opens the row whose name begins with `title`. */
    open: (title) => tap(new RegExp(`^${title}`)),
    agree: (name) =>
      page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click(),
    quickEntry: async (type) => (await tile(type)).click(),
    hold: async (type) => (await tile(type)).click({ delay: LONG_PRESS_MS }),

    /** Sets the date or time field called `label` through the picker. */
    pick: async (label, value) => {
      await tap(new RegExp(`^${label}: `));
      await page.locator('dialog input').fill(value);
      await tap('OK');
    },

    save: async () => {
      await tap('Save');
      await button('Save').waitFor({ state: 'detached' });
    },

    signIn: async ({ email, password }) => {
      await field('E-mail').fill(email);
      await field('Password').fill(password);
      await tap('Sign in');
    },

    /** What one of the preview's stand-ins holds, such as `reminders` or `widget`. */
    device: (key) => page.evaluate((name) => JSON.parse(localStorage.getItem(name)), key),
  };
};
