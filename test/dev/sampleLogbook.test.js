import { sampleLogbook } from '../../dev/sample/sampleLogbook';
import { pathsOf } from '../../src/rules/attachments';
import { CATEGORIES } from '../../src/rules/categories';
import { plateRecord, settingsRecord, tripRecord } from '../../src/rules/records';

const now = Date.parse('2027-03-31T15:00:00Z');
const YEAR = 365 * 24 * 3600 * 1000;

test('every record is one that the app could have stored', () => {
  const { trips, plates, settings } = sampleLogbook({ count: 500, seed: 3, now });
  trips.forEach((trip) => expect(tripRecord.parse(trip)).toEqual(trip));
  plates.forEach((plate) => expect(plateRecord.parse(plate)).toEqual(plate));
  expect(settings).toMatchObject(settingsRecord.parse(settings));
});

test('one seed gives one logbook', () => {
  const withSeed = (seed) => sampleLogbook({ count: 50, seed, now });
  expect(withSeed(1)).toEqual(withSeed(1));
  expect(withSeed(1)).not.toEqual(withSeed(2));
});

test.each([0, 1, 7, 50])('it has exactly %i trips', (count) => {
  expect(sampleLogbook({ count, now }).trips).toHaveLength(count);
});

test('the smallest sample has every category, active trips and trips without a plan', () => {
  const { trips } = sampleLogbook({ count: 50, now });
  expect(new Set(trips.map((trip) => trip.category))).toEqual(new Set(Object.keys(CATEGORIES)));
  expect(trips.filter((trip) => trip.status === 'active')).toHaveLength(2);
  expect(trips.some((trip) => trip.plannedKm === null)).toBe(true);
});

test('the largest sample runs in order through at most ten years, with nothing named twice', () => {
  const { trips } = sampleLogbook({ count: 50000, now });
  const starts = trips.map((trip) => Date.parse(trip.createdAt));
  expect(starts.every((start, index) => start <= (starts[index + 1] ?? now))).toBe(true);
  expect(now - starts[0]).toBeLessThan(10 * YEAR);

  const names = trips.flatMap((trip) => [trip.id, ...pathsOf(trip)]);
  expect(new Set(names).size).toBe(names.length);
});

test('a truck starts each trip after its last one, by the clock and by the odometer', () => {
  const lastOfTruck = new Map();
  for (const trip of sampleLogbook({ count: 5000, now }).trips) {
    const last = lastOfTruck.get(trip.plateId);
    lastOfTruck.set(trip.plateId, trip);
    if (!last) continue;
    expect(trip.startKm).toBeGreaterThan(last.endKm);
    expect(Date.parse(trip.startAt)).toBeGreaterThan(Date.parse(last.endAt));
  }
});
