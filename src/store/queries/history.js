import { CATEGORIES } from '../../rules/categories';
import { dayOf } from '../../rules/moments';
import { inRange } from '../../rules/periods';
import { compareText, searchKey, tidy } from '../../rules/text';
import { filedAt, referenceOf } from '../../rules/trips';
import { perPage } from '../pages';
import { overviewOf, touchesRange } from './overview';

/** The ASCII record separator. `tidy` strips it from a query, so no match can span two trips. */
const TRIP_SEPARATOR = '\u001e';

function joinSearchedFields(trip) {
  const { plateText, loadingPoint, deliveryPoint, waybillNo, client, categoryData } = trip;
  const numbers = CATEGORIES[trip.category].fields
    .filter((field) => field.searched)
    .flatMap((field) => categoryData[field.name]);
  const own = [plateText, loadingPoint, deliveryPoint, waybillNo, client, referenceOf(trip)];
  return [...own, ...numbers].join('\n').replaceAll(TRIP_SEPARATOR, '');
}

export const searchTextsOf = perPage((page) => {
  // Normalizing a page in one call is faster than normalizing each of its trips.
  const whole = searchKey(page.map(joinSearchedFields).join(TRIP_SEPARATOR));
  return { whole, byTrip: whole.split(TRIP_SEPARATOR) };
});

function matchesIn(page, { words, category, status, range }) {
  if (range && !touchesRange(page, range)) return [];
  if (status === 'active' && !overviewOf(page).active.length) return [];
  const texts = words.length ? searchTextsOf(page) : null;
  if (!words.every((word) => texts.whole.includes(word))) return [];
  return page.filter(
    (trip, place) =>
      (!category || trip.category === category) &&
      (!status || trip.status === status) &&
      (!range || inRange(dayOf(filedAt(trip)), range)) &&
      words.every((word) => texts.byTrip[place].includes(word)),
  );
}

const newestFirst = (a, b) => compareText(filedAt(b), filedAt(a));

/** Pages are passed over once they hold nothing newer than the `limit` trips already found. */
function newestMatches(pages, filters, limit) {
  let found = [];
  for (let number = pages.length - 1; number >= 0; number -= 1) {
    const page = pages[number];
    if (found.length === limit && overviewOf(page).last <= filedAt(found[limit - 1])) continue;
    const matches = matchesIn(page, filters).reverse();
    if (!matches.length) continue;
    found = found.concat(matches);
    if (found.length >= limit) found = found.sort(newestFirst).slice(0, limit);
  }
  return found.sort(newestFirst);
}

/** References and chassis numbers contain no letter O, so in a query with digits it can mean 0. */
const replaceLetterO = (query) => (/\d/.test(query) ? query.replaceAll('o', '0') : query);

/**
 * Returns the newest `limit` matching trips. `search` is first matched as one string ('AB 12 CD'),
 * then as separate words ('acme lodz'), then with O read as 0, until one attempt has a result.
 */
export function searchTrips(pages, { search = '', ...filters }, limit) {
  const findMatches = (words) => newestMatches(pages, { ...filters, words }, limit);
  const words = tidy(search).split(' ').map(searchKey).filter(Boolean);
  if (words.length === 0) return findMatches([]);

  const query = words.join('');
  const codeQuery = replaceLetterO(query);
  let matches = findMatches([query]);
  if (matches.length === 0 && words.length > 1) matches = findMatches(words);
  if (matches.length === 0 && codeQuery !== query) matches = findMatches([codeQuery]);
  return matches;
}
