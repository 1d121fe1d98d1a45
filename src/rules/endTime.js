import { showDuration, showMoment, timeOf } from './moments';

const HOUR_MS = 60 * 60 * 1000;
const BACKDATED_THRESHOLD_MS = 12 * HOUR_MS;
const LONG_TRIP_THRESHOLD_MS = 14 * 24 * HOUR_MS;

/**
 * Whether `now` is an unsafe default for the trip's `endAt`: the trip was entered long after its
 * start, or has been active for weeks. A wrong `endAt` counts the trip in the wrong period.
 */
export function isDefaultEndTimeUnlikely(trip, now) {
  const startTime = timeOf(trip.startAt);
  const isBackdated = timeOf(trip.createdAt) - startTime > BACKDATED_THRESHOLD_MS;
  return isBackdated || now - startTime > LONG_TRIP_THRESHOLD_MS;
}

/** Returns the `confirm` options that ask whether the trip ended at the default `endAt`. */
export function buildEndTimeQuestion({ startAt }, endAt) {
  const duration = showDuration(timeOf(endAt) - timeOf(startAt));
  return {
    title: 'Did this trip end just now?',
    message: `It started ${duration} ago, on ${showMoment(startAt)}. A trip counts on the day that it ends.`,
    action: 'Yes, save',
    keep: 'Set the time',
  };
}

export const getFutureEndWarning = (endAt, now) =>
  timeOf(endAt) - now > HOUR_MS ? 'This is in the future. You can still save.' : null;
