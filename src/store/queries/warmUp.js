import { breathe } from '../../rules/timeout';
import { placesById } from '../pages';
import { searchTextsOf } from './history';
import { tripsByPlate } from './plateHistory';
import { VOCABULARIES } from './suggestions';

const SLICE_MS = 8;

/** Fills the pages' caches between frames, so that no first tap or keystroke has to. */
export async function warmUp(pages) {
  let since = Date.now();
  for (const cached of [placesById, tripsByPlate, searchTextsOf, ...Object.values(VOCABULARIES)]) {
    for (let number = pages.length - 1; number >= 0; number -= 1) {
      cached(pages[number]);
      if (Math.abs(Date.now() - since) < SLICE_MS) continue;
      await breathe();
      since = Date.now();
    }
  }
}
