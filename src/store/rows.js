import { CATEGORIES } from '../rules/categories';

// How the stored state maps to rows: { revision, trips } for each page, and one row for each other
// slice.

/** This row is how a lost last page is noticed. */
export const PAGE_COUNT = 'pageCount';

export const pageKey = (number) => `page:${number}`;
export const pageNumberIn = (key) => (/^page:\d{1,6}$/.test(key) ? Number(key.slice(5)) : null);

const isObject = (value) => typeof value === 'object' && value !== null;

/** What lists and totals lean on. A full check of every trip would double the time to load. */
const looksLikeTrip = (trip) =>
  typeof trip?.id === 'string' &&
  typeof trip.startAt === 'string' &&
  typeof trip.startKm === 'number' &&
  (trip.status === 'active' ||
    (typeof trip.endAt === 'string' && typeof trip.endKm === 'number')) &&
  trip.category in CATEGORIES &&
  isObject(trip.categoryData) &&
  isObject(trip.handover?.loading?.checks) &&
  isObject(trip.handover.delivery?.checks) &&
  Array.isArray(trip.attachments);

function isSound(key, value) {
  if (pageNumberIn(key) !== null)
    return Array.isArray(value?.trips) && value.trips.every(looksLikeTrip);
  if (key === 'plates')
    return Array.isArray(value) && value.every((plate) => plate?.id && plate.plate);
  return isObject(value) && !Array.isArray(value);
}

/** A row's value, or undefined when it is damaged. */
export function parseRow({ key, value }) {
  try {
    const parsed = JSON.parse(value);
    return isSound(key, parsed) ? parsed : undefined;
  } catch {
    return undefined;
  }
}

/** The rows that differ between two states, found by identity, as changes for the records table. */
export function changedRows(before, after, getRevision) {
  const changes = [];
  const compare = (key, was, is) => was !== is && changes.push({ key, data: is });
  for (const key of Object.keys(before)) {
    if (key !== 'pages') compare(key, before[key], after[key]);
  }
  compare(PAGE_COUNT, before.pages.length, after.pages.length);
  const count = Math.max(before.pages.length, after.pages.length);
  for (let number = 0; number < count; number += 1) {
    const page = after.pages[number];
    if (page === before.pages[number]) continue;
    const data = page && { revision: getRevision(page), trips: page };
    changes.push({ key: pageKey(number), data });
  }
  return changes;
}
