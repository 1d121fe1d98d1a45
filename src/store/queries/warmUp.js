import { placesById } from '../pages';
import { searchTextsOf } from './history';
import { overviewOf } from './overview';
import { tripsByPlate } from './plateHistory';
import { indexSignersByPoint } from './signers';
import { VOCABULARIES } from './suggestions';
import { forEachInTimeSlices } from './timeSlices';

/** In priority order. One search keystroke can need the search text of every page. */
const PAGE_CACHES = [
  overviewOf,
  searchTextsOf,
  placesById,
  tripsByPlate,
  ...Object.values(VOCABULARIES),
  indexSignersByPoint,
];

/** Fills the pages' caches while the UI is idle, so that no first tap or keystroke has to. */
export async function warmUp(pages) {
  const newestFirst = [...pages].reverse();
  const steps = PAGE_CACHES.flatMap((fillCache) =>
    newestFirst.map((page) => ({ fillCache, page })),
  );
  await forEachInTimeSlices(steps, ({ fillCache, page }) => fillCache(page));
}
