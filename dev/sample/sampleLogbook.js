import { formatISO } from 'date-fns/formatISO';
import { isWeekend } from 'date-fns/isWeekend';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { emptyHandover } from '../../src/rules/handover';
import { DEFAULT_SETTINGS } from '../../src/rules/settings';
import { CARGO } from './cargo';
import { recordEnd, recordExpense } from './evidence';
import { createRandom } from './random';
import { ROUTES } from './routes';

const MINUTE = 60000;
const HOUR = 60 * MINUTE;
// Two shifts on each weekday come to about 500 trips for a truck in a year.
const SHIFT_STARTS = [13 * HOUR, 6 * HOUR];
const SHIFT_LENGTH = 7 * HOUR;
const ACTIVE_SINCE = 3 * HOUR;
const TRAILERS = Object.keys(ROUTES).filter((category) => category !== 'AUTO');
const NOTES = [
  'Call the gate 30 minutes before arriving.',
  'Roadworks on the usual route, so expect a diversion.',
  'Unloading at ramp 4 only.',
];

// Several times faster than the general formatter behind the app's own `momentAt`.
const momentOf = (time) => formatISO(time).replace('Z', '+00:00');

function createFleet(random, count) {
  const size = Math.max(2, Math.min(7, Math.ceil(count / 1000)), Math.ceil(count / 5000));
  return Array.from({ length: size }, (_, index) => ({
    id: random.uuid(),
    plate: `${random.pick(['SK', 'SB', 'SG'])} ${41 + index}${random.digits(2)}${random.pick('AHMRT')}`,
    category: index % 7 === 0 ? 'AUTO' : TRAILERS[(index % 7) - 1],
    odometer: random.between(60000, 420000),
    tripsMade: 0,
  }));
}

/** The start of each of the last `count` shifts that were over by `time`, oldest first. */
function shiftsBefore(time, count) {
  const starts = [];
  for (let day = startOfDay(time); starts.length < count; day = subDays(day, 1)) {
    if (isWeekend(day)) continue;
    const ofDay = SHIFT_STARTS.map((start) => day.getTime() + start);
    starts.push(...ofDay.filter((start) => start + SHIFT_LENGTH <= time));
  }
  return starts.slice(0, count).reverse();
}

/** Which truck leaves when, oldest first. The last few are still on the road. */
function departures(random, fleet, count, now) {
  function convoy(trucks, shiftStart, isActive) {
    const first = shiftStart + random.between(0, 25) * MINUTE;
    return trucks.map((truck, place) => ({ truck, start: first + place * 4 * MINUTE, isActive }));
  }
  const activeStart = now - (now % MINUTE) - ACTIVE_SINCE;
  const past = shiftsBefore(activeStart, Math.ceil(count / fleet.length));
  const all = [
    ...past.flatMap((start) => convoy(fleet, start, false)),
    ...convoy(fleet.slice(0, 3), activeStart, true),
  ];
  return all.slice(all.length - count);
}

// A car transporter carries only cars. A tractor takes each other trailer in turn between its own.
function nextCategory({ category, tripsMade }) {
  if (category === 'AUTO' || tripsMade % 2 === 1) return category;
  return TRAILERS[(tripsMade / 2) % TRAILERS.length];
}

function driveTrip(random, { truck, start, isActive }) {
  const category = nextCategory(truck);
  const { km, ...route } = random.pick(ROUTES[category]);
  const categoryData = CARGO[category](random);
  const detour = random.chance(0.08) ? random.between(10, 35) : 0;
  const driven = Math.round((km * random.between(97, 105)) / 100) + detour;
  const end = start + Math.round(30 + driven * 0.85) * MINUTE;
  const emptyRun = random.between(4, 90);
  const startKm = truck.odometer + emptyRun;
  const startAt = momentOf(start);
  truck.odometer = startKm + driven;
  truck.tripsMade += 1;

  const trip = {
    id: random.uuid(),
    plateId: truck.id,
    plateText: truck.plate,
    category,
    ...route,
    startAt,
    endAt: isActive ? null : momentOf(end),
    startKm,
    endKm: isActive ? null : truck.odometer,
    plannedKm: random.chance(0.85) ? km : null,
    status: isActive ? 'active' : 'completed',
    waybillNo: random.chance(0.8) ? `CMR ${random.digits(7)}` : null,
    notes: random.chance(0.12) ? random.pick(NOTES) : null,
    vehiclesCount: categoryData.chassisNumbers?.length ?? 1,
    categoryData,
    createdAt: startAt,
    updatedAt: new Date(isActive ? start : end).toISOString(),
    attachments: [],
    handover: emptyHandover(),
  };
  recordEnd(random, trip, 'loading', startAt);
  if (!isActive) recordEnd(random, trip, 'delivery', trip.endAt);
  if (random.chance(0.35)) recordExpense(random, trip, trip.endAt ?? startAt);
  return trip;
}

/**
 * A carrier's logbook of `count` trips that leads up to `now`, in the local time zone. It names
 * files but makes none.
 */
export function sampleLogbook({ count, seed = 1, now = Date.now() }) {
  const random = createRandom(seed);
  const fleet = createFleet(random, count);
  const trips = departures(random, fleet, count, Number(now)).map((departure) =>
    driveTrip(random, departure),
  );
  const plates = fleet.map(({ id, plate, category }, index) => ({
    id,
    plate,
    category,
    isDefault: index === 0,
    createdAt: trips[0]?.createdAt ?? momentOf(now),
  }));
  const settings = {
    ...DEFAULT_SETTINGS,
    companyName: 'Żuraw Transport',
    logoPath: `files/${random.uuid()}.png`,
    weeklyTargetKm: fleet.length * 1800,
  };
  return { trips, plates, settings };
}
