import { dayOf, timeOf } from '../../rules/moments';
import { daysAfter } from '../../rules/periods';
import { plateKey } from '../../rules/plates';
import { nameKey } from '../../rules/text';
import { groupTrips } from '../../rules/totals';
import { routeOf } from '../../rules/tripForm';
import { isCompleted } from '../../rules/trips';
import { perPage } from '../pages';
import { overviewOf } from './overview';

export const tripsByPlate = perPage((page) => groupTrips(page, (trip) => trip.plateId));

const tripsOf = (page, plateId) => tripsByPlate(page).get(plateId) ?? [];

// Clocks around the world differ by at most 26 hours.
export const ZONE_DAYS = 2;

/**
 * The plate's trip that started most recently before this one, among those that `counts` admits.
 * Of trips that start in the same minute, the one made first is the earlier.
 */
export function tripBefore(pages, { id, plateId, startAt }, counts = () => true) {
  const before = timeOf(startAt);
  let best = null;
  let tied = null;
  for (let number = pages.length - 1; number >= 0; number -= 1) {
    if (best && overviewOf(pages[number]).last < best.horizon) continue;
    const trips = tripsOf(pages[number], plateId);
    for (let place = trips.length - 1; place >= 0; place -= 1) {
      const trip = trips[place];
      if (trip.id === id) tied = null;
      if (trip.id === id || !counts(trip)) continue;
      const time = timeOf(trip.startAt);
      if (time === before) tied ??= trip;
      else if (time < before && !(best?.time >= time)) {
        best = { trip, time, horizon: daysAfter(dayOf(trip.startAt), -ZONE_DAYS) };
      }
    }
  }
  return tied ?? best?.trip;
}

/** The end km of the plate's completed trip before this one, or null. */
export const lastEndKm = (pages, trip) => tripBefore(pages, trip, isCompleted)?.endKm ?? null;

const RECENT_TRIPS = 100;

/** The different routes among the plate's latest trips, most recent first. */
export function recentRoutes(pages, plateId, limit = 3) {
  const routes = new Map();
  let looked = 0;
  for (let number = pages.length - 1; number >= 0 && looked < RECENT_TRIPS; number -= 1) {
    for (const trip of [...tripsOf(pages[number], plateId)].reverse()) {
      const key = nameKey([trip.loadingPoint, trip.deliveryPoint, trip.client].join('|'));
      if (!routes.has(key)) routes.set(key, routeOf(trip));
      if (routes.size === limit) return [...routes.values()];
      looked += 1;
    }
  }
  return [...routes.values()];
}

/** The id that a deleted plate with this text had, so that adding it again rejoins its trips. */
export function formerPlateId(pages, plates, text) {
  const ruledOut = new Set(plates.map((plate) => plate.id));
  for (const page of [...pages].reverse()) {
    for (const [plateId, trips] of tripsByPlate(page)) {
      if (ruledOut.has(plateId)) continue;
      if (plateKey(trips.at(-1).plateText) === plateKey(text)) return plateId;
      ruledOut.add(plateId);
    }
  }
  return null;
}

/** The plates of these trips as [{ plateId, label, trips }]. A deleted one keeps its last text. */
export const platesAmong = (trips, plates) =>
  [...groupTrips(trips, (trip) => trip.plateId)].map(([plateId, own]) => ({
    plateId,
    label: plates.find((plate) => plate.id === plateId)?.plate ?? own.at(-1).plateText,
    trips: own,
  }));
