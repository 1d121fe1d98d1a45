import * as fc from 'fast-check';
import { cars, makeTrip } from './trips';

const SEED = 2027;
const HOUR = 3600000;
const FIRST = Date.parse('2027-02-20T00:00:00Z');

/** Checks `holds` on values from a fixed seed, so that every run tries the same ones. */
export const forAll = (arbitraries, holds, numRuns = 200) =>
  fc.assert(fc.property(...arbitraries, holds), { seed: SEED, numRuns });

export const forAllAsync = (arbitraries, holds, numRuns = 40) =>
  fc.assert(fc.asyncProperty(...arbitraries, holds), { seed: SEED, numRuns });

/** Text put together from these pieces, which finds more than random characters would. */
export const textFrom = (pieces, maxLength = 8) =>
  fc.string({ unit: fc.constantFrom(...pieces), maxLength, size: 'max' });

function momentAfter(hours, offset) {
  const clock = new Date(FIRST + (hours + offset) * HOUR).toISOString().slice(0, 19);
  return `${clock}${offset < 0 ? '-' : '+'}${String(Math.abs(offset)).padStart(2, '0')}:00`;
}

const anyOffset = fc.constantFrom(-12, -8, 0, 2, 3, 14);
// Few enough hours that trips often start together.
const anyHour = fc.nat(120).map((step) => step * 11);
const anyPlace = fc.constantFrom('Bursa', 'BURSA', 'Gemlik', 'Koper', 'Bremen', 'Bremerhaven');

export const anyPlateId = fc.constantFrom('first', 'second');
export const anyMoment = fc.tuple(anyHour, anyOffset).map((parts) => momentAfter(...parts));
export const anyDay = anyMoment.map((moment) => moment.slice(0, 10));
export const anyRange = fc
  .tuple(anyDay, anyDay)
  .map(([a, b]) => (a < b ? { from: a, to: b } : { from: b, to: a }));

const anyTrip = fc
  .record({
    start: anyHour,
    hours: fc.nat(100),
    offsets: fc.tuple(anyOffset, anyOffset),
    driven: fc.option(fc.nat(2000)),
    vehicles: fc.nat(3),
    plateId: anyPlateId,
    startKm: fc.nat(5000),
    plannedKm: fc.option(fc.integer({ min: 1, max: 2000 })),
    loadingPoint: anyPlace,
    deliveryPoint: anyPlace,
  })
  .map(({ start, hours, offsets, driven, vehicles, ...values }) =>
    makeTrip({
      ...values,
      ...(vehicles && cars(vehicles)),
      startAt: momentAfter(start, offsets[0]),
      ...(driven !== null && {
        endKm: values.startKm + driven,
        endAt: momentAfter(start + hours, offsets[1]),
      }),
    }),
  );

/** Trips of February to April 2027 in no order of time, on small pages, some of them emptied. */
export const anyPages = fc.array(fc.array(anyTrip, { maxLength: 5 }), { maxLength: 10 });
