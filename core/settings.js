import { TYPE_KEYS } from './recordTypes.js';
import { unitsForRegion } from './units.js';

export const REMINDER_INTERVAL_MIN = { min: 60, max: 360, step: 15 };

export const WIDGET_TYPES = { feeding: 'Feeding', nappies: 'Nappies' };

/** `typeOrder` holds every type, so that a hidden one keeps its place. `babyId` is the one shown. */
export const defaultSettings = (region) => ({
  babyId: null,
  theme: 'system',
  units: unitsForRegion(region),
  typeOrder: TYPE_KEYS,
  visibleTypes: TYPE_KEYS,
  reminderOn: false,
  reminderIntervalMin: 180,
  widgetType: 'feeding',
});
