import { defaultSettings } from '@cradlenote/core/settings.js';

const KEY = 'settings';

export const storeSettings = ({ preferences }, settings) =>
  preferences.set(KEY, JSON.stringify(settings));

/** This device's settings, over the defaults of its region. */
export const loadSettings = async ({ preferences, locale }) => ({
  ...defaultSettings(locale.region()),
  ...JSON.parse(await preferences.get(KEY)),
});
