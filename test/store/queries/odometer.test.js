import { dropTrip, putTrips, toPages } from '../../../src/store/pages';
import { tripsEndedIn } from '../../../src/store/queries/overview';
import { lastEndKm } from '../../../src/store/queries/plateHistory';
import { statisticsOf } from '../../../src/store/queries/statistics';
import { anyMoment, anyPages, anyPlateId, anyRange, forAll } from '../../support/properties';
import { makeTrip, PLATE, workedWeek } from '../../support/trips';

const APRIL = { from: '2027-04-01', to: '2027-04-30' };

const on = (day, startKm, endKm, values) =>
  makeTrip({ startAt: `2027-${day}T08:00:00+03:00`, startKm, endKm, ...values });

const inOrderOfStart = (trips, plateId) =>
  trips
    .filter((trip) => trip.plateId === plateId)
    .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));

describe('the last end km', () => {
  const typo = on('03-01', 1000, 911000);
  const latest = on('03-10', 1200, 1300);
  const backDated = on('03-05', 1100, 1200);
  const others = [on('03-11', 1300, null), on('03-12', 50, 60, { plateId: 'other' })];
  const pages = toPages([typo, latest, backDated, ...others]);

  test("is that of the plate's completed trip that started last, not the highest", () => {
    expect(lastEndKm(pages, on('03-20'))).toBe(1300);
    expect(lastEndKm(pages, on('03-07'))).toBe(1200);
    expect(lastEndKm(pages, typo)).toBeNull();
  });

  test('follows edits and deletions', () => {
    expect(lastEndKm(putTrips(pages, [{ ...latest, endKm: 1350 }]), on('03-20'))).toBe(1350);
    expect(lastEndKm(dropTrip(pages, latest.id), on('03-20'))).toBe(1200);
  });

  test('is what sorting every trip gives, for a saved trip and for a new one', () => {
    forAll([anyPages, anyPlateId, anyMoment], (saved, plateId, startAt) => {
      const trips = [...saved.flat(), makeTrip({ plateId, startAt })];
      let expected = null;
      for (const trip of inOrderOfStart(trips, plateId)) {
        expect(lastEndKm(saved, trip)).toBe(expected);
        expected = trip.endKm ?? expected;
      }
    });
  });
});

describe('statistics', () => {
  const betweenKm = (trips) => statisticsOf(toPages(trips), [PLATE], APRIL).byPlate[0].betweenKm;

  test('give trips, km and deviation by plate and by category', () => {
    const other = on('04-02', 0, 100, { plateId: 'deleted', plateText: 'ZZ99' });
    const week = { from: '2027-03-29', to: '2027-04-04' };
    const carried = { trips: 4, km: 2053, deviation: { km: 2, plannedKm: 2010 } };
    expect(statisticsOf(toPages([other, ...workedWeek()]), [PLATE], week)).toMatchObject({
      byPlate: [
        { label: 'AB12CD', ...carried, betweenKm: 42 + 115 + 140 },
        { label: 'ZZ99', trips: 1, km: 100, deviation: null, betweenKm: 0 },
      ],
      byCategory: [
        { label: 'Automotive', ...carried },
        { label: 'General cargo', km: 100 },
      ],
    });
  });

  test('count the km between two trips with the later one', () => {
    expect(betweenKm(workedWeek())).toBe(140);
  });

  test('count nothing where the odometer went backwards', () => {
    expect(betweenKm([on('04-01', 500, 600), on('04-02', 100, 200), on('04-03', 230, 300)])).toBe(
      30,
    );
  });

  test.each(['03-10', '03-31'])('count nothing after a trip of %s that was never closed', (day) => {
    expect(betweenKm([on('03-01', 0, 100), on(day, 100, null), on('04-01', 900, 950)])).toBe(0);
  });

  test('put trips in order by real time, whatever their clocks read', () => {
    const first = makeTrip({ startAt: '2027-03-30T00:30:00+03:00', startKm: 0, endKm: 40 });
    const second = makeTrip({ startAt: '2027-03-29T23:45:00+01:00', startKm: 40, endKm: 500 });
    expect(betweenKm([first, second, on('04-01', 510, 600)])).toBe(10);
  });

  test('count between trips what sorting every trip gives', () => {
    forAll([anyPages, anyRange], (pages, range) => {
      const counted = tripsEndedIn(pages, range);
      for (const plate of statisticsOf(pages, [], range).byPlate) {
        const gaps = inOrderOfStart(pages.flat(), plate.key).map((trip, place, all) =>
          counted.includes(trip) ? trip.startKm - (all[place - 1]?.endKm ?? Infinity) : 0,
        );
        expect(plate.betweenKm).toBe(gaps.reduce((sum, gap) => sum + Math.max(0, gap), 0));
      }
    });
  });
});
