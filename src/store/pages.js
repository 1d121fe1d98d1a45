// Trips are kept in pages, in order of creation. A change replaces one page and leaves the others
// identical, so only that page is written, and only what was worked out from it is redone.

export const PAGE_SIZE = 64;

/** Caches `compute(page)` for as long as that page lives. */
export function perPage(compute) {
  const cache = new WeakMap();
  return (page) => {
    if (!cache.has(page)) cache.set(page, compute(page));
    return cache.get(page);
  };
}

export const placesById = perPage((page) => new Map(page.map((trip, place) => [trip.id, place])));

const pageNumberOf = (pages, id) => pages.findLastIndex((page) => placesById(page).has(id));

export function findTrip(pages, id) {
  const page = pages[pageNumberOf(pages, id)];
  return page?.[placesById(page).get(id)];
}

/**
 * Replaces the trips that exist and appends the others. `findPageIndex(id)` returns -1 for a new
 * trip. The default scans every page, so a caller with many trips passes an indexed lookup.
 */
export function putTrips(pages, trips, findPageIndex = (id) => pageNumberOf(pages, id)) {
  const next = [...pages];
  const writable = (number) => {
    if (next[number] === pages[number]) next[number] = [...(pages[number] ?? [])];
    return next[number];
  };
  for (const trip of trips) {
    const number = findPageIndex(trip.id);
    if (number >= 0) writable(number)[placesById(pages[number]).get(trip.id)] = trip;
    else writable(next.at(-1)?.length < PAGE_SIZE ? next.length - 1 : next.length).push(trip);
  }
  return next;
}

/** An emptied page stays, so that the later ones keep their numbers. */
export function dropTrip(pages, id) {
  const at = pageNumberOf(pages, id);
  return pages.map((page, n) => (n === at ? page.filter((trip) => trip.id !== id) : page));
}

export const toPages = (trips) => putTrips([], trips);
