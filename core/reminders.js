import { dateOf } from './days.js';
import { formatRelativeDay } from './format.js';
import { notebookLink, quickEntryLink } from './links.js';
import { MINUTE, toMs } from './time.js';

export const nextFeedAt = (lastFeed, intervalMin) => toMs(lastFeed.startAt) + intervalMin * MINUTE;

// A reminder's id holds its time, so one that has moved is another reminder. Its words are chosen
// for the day on which it shows.

/** A closed app may not have heard of the partner's feed, so this claims only what was seen. */
export const feedReminder = ({ baby, lastFeed, intervalMin, format }) => {
  const at = nextFeedAt(lastFeed, intervalMin);
  return {
    id: `feed:${baby.id}:${at}`,
    at,
    title: `Time to feed ${baby.name}?`,
    body: `Last feed seen: ${format.moment(lastFeed.startAt, dateOf(at))}`,
    url: quickEntryLink(lastFeed.type, baby.id),
  };
};

export const appointmentReminder = ({ baby, appointment, format }) => {
  const at = toMs(appointment.at) - appointment.remindMin * MINUTE;
  const day = formatRelativeDay(dateOf(appointment.at), dateOf(at));
  const when = `At ${format.time(appointment.at)} ${day}`;
  return {
    id: `appointment:${appointment.id}:${at}`,
    at,
    title: `${baby.name}: ${appointment.title}`,
    body: appointment.place ? `${when}, ${appointment.place}` : when,
    url: notebookLink(baby.id),
  };
};
