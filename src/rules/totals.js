import { deviationOf } from './distances';
import { dayOf } from './moments';
import { inRange, weeksOf } from './periods';
import { vehiclesOf } from './trips';

/** The totals of completed trips, for every screen and document that shows any. */
export function totalsOf(trips) {
  const totals = { trips: trips.length, vehicles: 0, km: 0 };
  const planned = { km: 0, plannedKm: 0 };
  for (const trip of trips) {
    totals.vehicles += vehiclesOf(trip);
    totals.km += trip.endKm - trip.startKm;
    const deviation = deviationOf(trip);
    if (deviation) {
      planned.km += deviation.km;
      planned.plannedKm += deviation.plannedKm;
    }
  }
  return { ...totals, deviation: planned.plannedKm ? planned : null };
}

export function groupTrips(trips, keyOf) {
  const groups = new Map();
  for (const trip of trips) {
    const key = keyOf(trip);
    if (groups.has(key)) groups.get(key).push(trip);
    else groups.set(key, [trip]);
  }
  return groups;
}

/** The totals of each week that the range touches. */
export function weeklyTotals(trips, range) {
  const days = [...groupTrips(trips, (trip) => dayOf(trip.endAt))];
  return weeksOf(range).map((week) => ({
    ...week,
    ...totalsOf(days.filter(([day]) => inRange(day, week)).flatMap(([, ended]) => ended)),
  }));
}
