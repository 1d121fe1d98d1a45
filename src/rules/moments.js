import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A moment is what the clock read at a place, with that place's UTC offset:
// '2027-03-29T11:00:00+03:00'. A day is '2027-03-29', and a clock reading '2027-03-29T11:00'.

const MINUTE = 60000;

export const momentAt = (time) => format(time, "yyyy-MM-dd'T'HH:mm:ssxxx");

/** Trips start and end on whole minutes, so two times that read the same are the same. */
export const minuteAt = (time) => momentAt(time - (time % MINUTE));

export const timeOf = (moment) => Date.parse(moment);
export const dayOf = (moment) => moment.slice(0, 10);
export const clockOf = (moment) => moment.slice(0, 16);
export const offsetOf = (moment) => moment.slice(19);
export const dayAt = (time) => format(time, 'yyyy-MM-dd');

/** Sets the clock reading. A moment recorded in another time zone stays in that zone. */
export function withClock(moment, clock) {
  if (clock === clockOf(moment)) return moment;
  const recordedHere = momentAt(timeOf(moment)) === moment;
  return recordedHere ? momentAt(parseISO(clock)) : `${clock}:00${offsetOf(moment)}`;
}

/** An `updatedAt` that is later than the previous one even when the clock was set back. */
export const stampAfter = (previous, now) =>
  new Date(previous ? Math.max(now, timeOf(previous) + 1) : now).toISOString();

export const showDay = (day, pattern = 'd MMM yyyy') => format(parseISO(day), pattern);
export const showMoment = (moment) => `${showDay(dayOf(moment))}, ${moment.slice(11, 16)}`;

/** Includes the UTC offset, for text that is read in other time zones. */
export const showZonedMoment = (moment) => `${showMoment(moment)} UTC${offsetOf(moment)}`;

/** No time has passed on a trip that starts later, or when the clock was set back. */
export function showDuration(ms) {
  const minutes = Math.max(0, Math.floor(ms / MINUTE));
  const hours = Math.floor(minutes / 60);
  if (hours >= 24) return `${Math.floor(hours / 24)} d ${hours % 24} h`;
  return hours ? `${hours} h ${minutes % 60} min` : `${minutes} min`;
}
