import { RECORD_TYPES } from '@cradlenote/core/recordTypes.js';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  hasTouch: true,
};

const LONG_PRESS_MS = 700;

/** Creates a page object for the app in the Playwright `page`. It locates by accessible name. */
export const createDriver = (page) => {
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const getField = (name) => page.getByRole('textbox', { name, exact: true });
  const pressButton = (name) => getButton(name).last().click();

  const findTile = async (type) => {
    const tile = getButton(`Log ${RECORD_TYPES[type].label}`);
    await getButton(/^Log /).first().waitFor();
    if (!(await tile.isVisible())) await pressButton('More record types');
    return tile;
  };

  return {
    page,
    sheet: page.locator('[role=dialog][aria-modal]'),
    syncBadge: page.getByTestId('sync-badge'),
    entryRows: page.getByTestId('entry').filter({ visible: true }),

    getButton,
    getField,
    getText: (text) => page.getByText(text).filter({ visible: true }),
    getTotal: (name) => page.getByTestId(`total-${name}`).last(),
    getChart: (name) => page.getByRole('img', { name }),

    pressButton,
    fillField: (name, text) => getField(name).fill(text),
    selectOption: (name) => page.getByRole('radio', { name, exact: true }).click(),
    toggleSwitch: (name) => page.getByRole('switch', { name }).click(),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    openRow: (titlePrefix) => pressButton(new RegExp(`^${titlePrefix}`)),
    openQuickEntry: async (type) => (await findTile(type)).click(),
    longPressTile: async (type) => (await findTile(type)).click({ delay: LONG_PRESS_MS }),

    answerDialog: (name) =>
      page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click(),

    /** Sets the picker field `label` to `value`, formatted as YYYY-MM-DD or HH:mm. */
    pickValue: async (label, value) => {
      await pressButton(new RegExp(`^${label}: `));
      await page.locator('dialog input').fill(value);
      await pressButton('OK');
    },

    /** Presses `buttonName` and answers its file chooser with `files`. */
    pickFiles: async (buttonName, files) => {
      const chooserEvent = page.waitForEvent('filechooser');
      await pressButton(buttonName);
      await (await chooserEvent).setFiles(files);
    },

    saveForm: async () => {
      await pressButton('Save');
      await getButton('Save').waitFor({ state: 'detached' });
    },

    signIn: async ({ email, password }) => {
      await getField('E-mail').fill(email);
      await getField('Password').fill(password);
      await pressButton('Sign in');
    },

    /** Returns the state of the preview's fake service `key`, such as "reminders" or "widget". */
    readDeviceState: (key) => page.evaluate((name) => JSON.parse(localStorage.getItem(name)), key),
  };
};
