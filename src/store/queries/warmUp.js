import { placesById } from '../pages';
import { searchTextsOf } from './history';
import { overviewOf } from './overview';
import { tripsByPlate } from './plateHistory';
import { VOCABULARIES } from './suggestions';
import { forEachInTimeSlices } from './timeSlices';

const PAGE_CACHES = [
  overviewOf,
  placesById,
  tripsByPlate,
  searchTextsOf,
  ...Object.values(VOCABULARIES),
];

/** Fills the pages' caches between frames, so that no first tap or keystroke has to. */
export async function warmUp(pages) {
  const newestFirst = [...pages].reverse();
  for (const fillCache of PAGE_CACHES) await forEachInTimeSlices(newestFirst, fillCache);
}
