import { appointmentReminder, feedReminder } from '@cradlenote/core/reminders.js';
import { readBabies } from '../database/babyQueries.js';
import { readRemindedAppointments } from '../database/deviceQueries.js';
import { readGlance } from '../database/entryQueries.js';

const readFeedReminders = async ({ db, baby, settings, format }) => {
  if (!settings.reminderOn) return [];
  const { lastFeed } = await readGlance(db, baby.id);
  const intervalMin = settings.reminderIntervalMin;
  return lastFeed ? [feedReminder({ baby, lastFeed, intervalMin, format })] : [];
};

const readAppointmentReminders = async ({ db, baby, format }) => {
  const appointments = await readRemindedAppointments(db, baby.id);
  return appointments.map((appointment) => appointmentReminder({ baby, appointment, format }));
};

/** Every reminder that the log calls for, whether or not its time has passed. */
export const readReminders = async ({ logbook, settings, format }) => {
  if (!logbook.user) return [];
  const { db } = logbook;
  const lists = (await readBabies(db)).flatMap((baby) => [
    readFeedReminders({ db, baby, settings, format }),
    readAppointmentReminders({ db, baby, format }),
  ]);
  return (await Promise.all(lists)).flat();
};
