import { createFormat } from '@cradlenote/core/format.js';
import { Mutex } from 'async-mutex';
import { applyReminders } from '../reminders/applyReminders.js';
import { readReminders } from '../reminders/readReminders.js';
import { readSnapshot } from '../widget/readSnapshot.js';
import { loadSettings } from './storedSettings.js';

const SHOWN_TOPICS = ['baby', 'entry', 'notebookRecord', 'timer'];

// Long enough for the screen to draw a save first, and for a burst of changes to become one.
const SETTLE_MS = 150;

// The open app and a background task may both ask, and an older reading must not finish last.
const turns = new Mutex();

/** Brings the reminders and the widget into line with the log. */
export const refreshDevice = ({ logbook, services }) =>
  turns.runExclusive(async () => {
    await logbook.open();
    const settings = await loadSettings(services);
    const format = createFormat({ units: settings.units, hour12: services.locale.hour12() });
    const db = logbook.user && logbook.account.db;
    const reading = { db, settings, format, now: services.clock.now() };
    try {
      await applyReminders(services, db ? await readReminders(reading) : []);
    } finally {
      await services.widget.update(db && (await readSnapshot(reading)));
    }
  });

/** Refreshes the device after every change to the log. Gives the way to ask for a refresh. */
export const keepDeviceCurrent = ({ logbook, services }) => {
  let timer = null;

  // A sign-out can close the database under a refresh. It also starts the next one, as does every
  // change and return to the app, so a refresh that fails is left at that.
  const refresh = () => refreshDevice({ logbook, services }).catch(() => {});

  const refreshNow = () => {
    clearTimeout(timer);
    timer = null;
    return refresh();
  };

  const refreshSoon = () => {
    timer ??= setTimeout(refreshNow, SETTLE_MS);
  };

  logbook.on('change', (topics) => {
    if (topics.some((topic) => SHOWN_TOPICS.includes(topic))) refreshSoon();
  });
  // Timers stop once the app is left, and the clock or the zone may differ on its return.
  services.foreground.subscribe(refreshNow);
  return refreshSoon;
};
