import { ofSorts } from '@cradlenote/core/notebook/sorts.js';
import { appointmentReminder, feedReminder } from '@cradlenote/core/reminders.js';
import { readBabies } from '../database/babyQueries.js';
import { readGlance } from '../database/entryQueries.js';
import { readNotebook } from '../database/notebookQueries.js';

const readFeedReminders = async ({ db, baby, settings, format }) => {
  if (!settings.reminderOn) return [];
  const { lastFeed } = await readGlance(db, { babyId: baby.id });
  const intervalMin = settings.reminderIntervalMin;
  return lastFeed ? [feedReminder({ baby, lastFeed, intervalMin, format })] : [];
};

const readAppointmentReminders = async ({ db, baby, format }) =>
  ofSorts(await readNotebook(db, { babyId: baby.id }), 'appointment')
    .filter(({ remindMin }) => remindMin !== null)
    .map((appointment) => appointmentReminder({ baby, appointment, format }));

/** Every reminder that the log calls for, whether or not its time has passed. */
export const readReminders = async ({ db, settings, format }) => {
  const lists = (await readBabies(db)).flatMap((baby) => [
    readFeedReminders({ db, baby, settings, format }),
    readAppointmentReminders({ db, baby, format }),
  ]);
  return (await Promise.all(lists)).flat();
};
