import { randomUUID } from 'node:crypto';
import { emptyHandover, withChecks } from '../../src/rules/handover';

const MORNING = '2027-03-29T08:00:00+03:00';

export const PLATE = {
  id: '00000000-0000-4000-8000-0000000000a1',
  plate: 'AB12CD',
  category: 'GENERAL',
  isDefault: true,
  createdAt: MORNING,
};

/** What the trip form gives for general cargo on `PLATE`. */
export const tripValues = (values) => ({
  plateId: PLATE.id,
  category: 'GENERAL',
  categoryData: { description: null, weightKg: null },
  vehiclesCount: 1,
  loadingPoint: 'Bursa',
  deliveryPoint: 'Gemlik',
  startAt: MORNING,
  startKm: 1000,
  plannedKm: null,
  client: null,
  waybillNo: null,
  notes: null,
  ...values,
});

/** A stored trip. Given an `endKm` it is completed, at its start unless it has an `endAt`. */
export function makeTrip(values = {}) {
  const trip = tripValues(values);
  const completed = values.endKm !== undefined && values.endKm !== null;
  return {
    id: randomUUID(),
    plateText: PLATE.plate,
    status: completed ? 'completed' : 'active',
    endKm: null,
    endAt: completed ? trip.startAt : null,
    createdAt: trip.startAt,
    updatedAt: new Date(trip.startAt).toISOString(),
    attachments: [],
    handover: emptyHandover(),
    ...trip,
  };
}

export const makeTrips = (count) => Array.from({ length: count }, () => makeTrip());

export const chassisNumber = (serial) => `WVWZZZ1KZAW${String(serial).padStart(6, '0')}`;

/** The values of an Automotive load, with the chassis numbers 1 to `count`. */
export const cars = (count) => ({
  category: 'AUTO',
  categoryData: {
    chassisNumbers: Array.from({ length: count }, (_, index) => chassisNumber(index + 1)),
    makeModel: null,
  },
  vehiclesCount: count,
});

/** Four trips from Monday 29 March to Sunday 4 April 2027, across a month's end and two zones. */
export const workedWeek = () =>
  [
    ['03-29T08:00:00+03:00', '03-29T11:00:00+03:00', 412300, 412342, 40, 9],
    ['03-29T13:00:00+03:00', '03-29T16:00:00+03:00', 412384, 412425, null, 9],
    ['03-30T07:00:00+03:00', '03-31T23:30:00+02:00', 412540, 413610, 1050, 9],
    ['04-03T07:00:00+02:00', '04-04T18:00:00+03:00', 413750, 414650, 920, 8],
  ].map(([start, end, startKm, endKm, plannedKm, vehicles]) =>
    makeTrip({
      ...cars(vehicles),
      startAt: `2027-${start}`,
      endAt: `2027-${end}`,
      startKm,
      endKm,
      plannedKm,
    }),
  );

/** The trip with `subject` inspected at `end`. Each mark is { kind }, with a `part` on a vehicle. */
export function inspected(trip, end, subject, ...found) {
  const marks = found.map((it) => ({
    id: randomUUID(),
    part: null,
    note: null,
    photoIds: [],
    ...it,
  }));
  return withChecks(trip, end, { [subject]: { at: trip.startAt, marks } });
}
