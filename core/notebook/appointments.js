import { dateOf } from '../days.js';
import { toMs } from '../time.js';
import { ofSorts } from './sorts.js';

/** An appointment stays ahead to the end of its day, so its questions are at hand in the room. */
const isAhead = (appointment, today) => dateOf(appointment.at) >= today;

/** Soonest first. */
export const upcomingAppointments = (records, today) =>
  ofSorts(records, 'appointment')
    .filter((appointment) => isAhead(appointment, today))
    .sort((a, b) => toMs(a.at) - toMs(b.at));
