import { CATEGORIES } from '../../rules/categories';
import { dayAt, timeOf } from '../../rules/moments';
import { daysAfter } from '../../rules/periods';
import { groupTrips, totalsOf } from '../../rules/totals';
import { overviewOf, tripsEndedIn } from './overview';
import { platesAmong, tripBefore, tripsByPlate, ZONE_DAYS } from './plateHistory';

/**
 * The km that a truck ran before each of `trips`, since the logged trip before it. An odometer that
 * went backwards adds nothing, and nor does the stretch after a trip that was never closed.
 */
function kmBetween(pages, plateId, trips) {
  const counted = new Set(trips);
  const earliest = trips.reduce((time, trip) => Math.min(time, timeOf(trip.startAt)), Infinity);
  const since = daysAfter(dayAt(earliest), -ZONE_DAYS);
  const inOrder = pages
    .filter((page) => overviewOf(page).last >= since)
    .flatMap((page) => tripsByPlate(page).get(plateId) ?? [])
    .map((trip) => ({ trip, time: timeOf(trip.startAt) }))
    .filter(({ time }) => time >= earliest)
    .sort((a, b) => a.time - b.time);

  let endKm = tripBefore(pages, inOrder[0].trip)?.endKm ?? null;
  let sum = 0;
  for (const { trip } of inOrder) {
    if (counted.has(trip) && endKm !== null) sum += Math.max(0, trip.startKm - endKm);
    endKm = trip.endKm;
  }
  return sum;
}

const mostKmFirst = (a, b) => b.km - a.km;

export function statisticsOf(pages, plates, range) {
  const trips = tripsEndedIn(pages, range);
  const byPlate = platesAmong(trips, plates).map((plate) => ({
    key: plate.plateId,
    label: plate.label,
    ...totalsOf(plate.trips),
    betweenKm: kmBetween(pages, plate.plateId, plate.trips),
  }));
  const byCategory = [...groupTrips(trips, (trip) => trip.category)].map(([key, own]) => ({
    key,
    label: CATEGORIES[key].label,
    ...totalsOf(own),
  }));
  return { byPlate: byPlate.sort(mostKmFirst), byCategory: byCategory.sort(mostKmFirst) };
}
