import { CATEGORIES } from '../../rules/categories';
import { nameKey, searchKey } from '../../rules/text';
import { perPage } from '../pages';
import { getNameSearchKey } from './nameSearchKeys';

const places = (trip) => [trip.deliveryPoint, trip.loadingPoint];

/** A page's distinct values, newest first, each with its search key. */
const vocabulary = (valuesOf) =>
  perPage((page) => {
    const texts = [...new Set(page.flatMap(valuesOf).reverse())].filter(Boolean);
    const keys = texts.map(getNameSearchKey);
    return { texts, keys, whole: keys.join('\n') };
  });

const placeNames = vocabulary(places);

export const VOCABULARIES = {
  loadingPoint: placeNames,
  deliveryPoint: placeNames,
  client: vocabulary((trip) => trip.client),
  ...Object.fromEntries(
    Object.values(CATEGORIES)
      .flatMap((category) => category.fields.filter((field) => field.suggested))
      .map(({ name }) => [name, vocabulary((trip) => trip.categoryData[name])]),
  ),
};

/** Earlier values of a field that contain what is typed, most recent first. */
export function suggest(pages, fieldName, typed, limit = 3) {
  const wanted = searchKey(typed);
  if (!wanted) return [];
  const seen = new Set();
  const found = new Map();
  for (let number = pages.length - 1; number >= 0 && found.size <= limit; number -= 1) {
    const { texts, keys, whole } = VOCABULARIES[fieldName](pages[number]);
    if (!whole.includes(wanted)) continue;
    texts.forEach((text, place) => {
      if (!keys[place].includes(wanted) || seen.has(text)) return;
      seen.add(text);
      if (!found.has(nameKey(text))) found.set(nameKey(text), text);
    });
  }
  return [...found.values()].filter((text) => text !== typed).slice(0, limit);
}
