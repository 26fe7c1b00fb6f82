import { defaultSettings } from '@cradlenote/core/settings.js';

const KEY = 'settings';

export const storeSettings = ({ preferences }, settings) =>
  preferences.set(KEY, JSON.stringify(settings));

/** This device's settings, over the defaults of its region. A new record type starts visible. */
export const loadSettings = async ({ preferences, locale }) => {
  const defaults = defaultSettings(locale.region());
  const settings = { ...defaults, ...JSON.parse(await preferences.get(KEY)) };
  const added = defaults.typeOrder.filter((type) => !settings.typeOrder.includes(type));
  return {
    ...settings,
    typeOrder: [...settings.typeOrder, ...added],
    visibleTypes: [...settings.visibleTypes, ...added],
  };
};
