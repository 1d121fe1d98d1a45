import { CATEGORIES } from '../../rules/categories';
import { dayOf } from '../../rules/moments';
import { inRange } from '../../rules/periods';
import { compareText, searchKey, tidy } from '../../rules/text';
import { filedAt, referenceOf } from '../../rules/trips';
import { perPage } from '../pages';
import { getNameSearchKey } from './nameSearchKeys';
import { overviewOf, touchesRange } from './overview';

/** The ASCII record separator. It delimits the trips while a page's numbers are normalized. */
const TRIP_SEPARATOR = '\u001e';

function joinNumbers(trip) {
  const cargoNumbers = CATEGORIES[trip.category].fields
    .filter((field) => field.searched)
    .map((field) => trip.categoryData[field.name]);
  const numbers = [trip.waybillNo, referenceOf(trip)].concat(...cargoNumbers);
  return numbers.join('\n').replaceAll(TRIP_SEPARATOR, '');
}

const joinNameKeys = ({ plateText, loadingPoint, deliveryPoint, client }) =>
  [plateText, loadingPoint, deliveryPoint, client].map(getNameSearchKey).join('\n');

/** One line per field. `tidy` strips line breaks from a query, so no match can span two fields. */
export const searchTextsOf = perPage((page) => {
  // Normalizing a page's numbers in one call is faster than normalizing each trip's.
  const numberKeys = searchKey(page.map(joinNumbers).join(TRIP_SEPARATOR)).split(TRIP_SEPARATOR);
  const byTrip = page.map((trip, index) => `${joinNameKeys(trip)}\n${numberKeys[index]}`);
  return { whole: byTrip.join('\n'), byTrip };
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

/** A hyphen separates places ('Gdynia-Brno'), but not the parts of a number ('CMR-5571'). */
const WORD_SEPARATOR = /[ ,;>→]|(?<!\d)[-\u2010-\u2015](?!\d)/;

/**
 * Returns the newest `limit` matching trips. `search` is first matched as one string ('AB 12 CD'),
 * then as separate words ('acme lodz'), then with O read as 0, until one attempt has a result.
 */
export function searchTrips(pages, { search = '', ...filters }, limit) {
  const findMatches = (words) => newestMatches(pages, { ...filters, words }, limit);
  const words = tidy(search).split(WORD_SEPARATOR).map(searchKey).filter(Boolean);
  if (words.length === 0) return findMatches([]);

  const query = searchKey(tidy(search));
  const codeQuery = replaceLetterO(query);
  let matches = findMatches([query]);
  if (matches.length === 0 && words[0] !== query) matches = findMatches(words);
  if (matches.length === 0 && codeQuery !== query) matches = findMatches([codeQuery]);
  return matches;
}
