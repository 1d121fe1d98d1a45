import { dayOf } from '../../rules/moments';
import { inRange } from '../../rules/periods';
import { filedAt, isCompleted } from '../../rules/trips';
import { perPage } from '../pages';

/** Enough about a page to pass over it: the `first` and `last` moments that its trips are filed at. */
export const overviewOf = perPage((page) => {
  const overview = { first: '9', last: '', active: [] };
  for (const trip of page) {
    const at = filedAt(trip);
    if (at < overview.first) overview.first = at;
    if (at > overview.last) overview.last = at;
    if (!isCompleted(trip)) overview.active.push(trip);
  }
  return overview;
});

export function touchesRange(page, { from, to }) {
  const { first, last } = overviewOf(page);
  return last >= from && dayOf(first) <= to;
}

/** The completed trips whose local end date is in the range. */
export const tripsEndedIn = (pages, range) =>
  pages
    .filter((page) => touchesRange(page, range))
    .flatMap((page) =>
      page.filter((trip) => isCompleted(trip) && inRange(dayOf(trip.endAt), range)),
    );
