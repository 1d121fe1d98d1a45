/** @jest-environment ./test/support/zoneEnvironment.js */
/* global setTimeZone */
import * as fc from 'fast-check';
import { showDeviation } from '../../../src/rules/distances';
import { totalsOf, weeklyTotals } from '../../../src/rules/totals';
import { toPages } from '../../../src/store/pages';
import { tripsEndedIn } from '../../../src/store/queries/overview';
import { narrowingsOf, reportOf } from '../../../src/store/queries/report';
import { DAY } from '../../support/clock';
import { anyDay, anyPages, anyRange, forAll } from '../../support/properties';
import { makeTrip, PLATE, workedWeek } from '../../support/trips';

describe.each(['America/Los_Angeles', 'Europe/Istanbul', 'Pacific/Auckland'])(
  'the worked week, with the phone in %s',
  (zone) => {
    beforeEach(() => setTimeZone(zone));

    test.each([
      ['monthly', '2027-03-01', 27, 1153, '+22 (2.0%)'],
      ['monthly', '2027-04-30', 8, 900, '−20 (−2.2%)'],
      ['weekly', '2027-04-04', 35, 2053, '+2 (0.1%)'],
      ['daily', '2027-04-01', 0, 0, '—'],
    ])('%s around %s: %i vehicles, %i km, %s', (period, anchor, ...figures) => {
      const { vehicles, km, deviation } = reportOf(toPages(workedWeek()), {
        period,
        anchor,
      }).totals;
      expect([vehicles, km, showDeviation(deviation)]).toEqual(figures);
    });

    test('the chart has the empty weeks too, and counts only what is inside the range', () => {
      const range = { from: '2027-03-22', to: '2027-03-31' };
      expect(weeklyTotals(tripsEndedIn(toPages(workedWeek()), range), range)).toMatchObject([
        { from: '2027-03-22', partial: false, km: 0, deviation: null },
        { from: '2027-03-29', partial: true, km: 1153, deviation: { km: 22, plannedKm: 1090 } },
      ]);
    });
  },
);

function summed(parts) {
  const sum = (figureOf) => parts.reduce((total, part) => total + (figureOf(part) ?? 0), 0);
  return [
    ...['trips', 'vehicles', 'km'].map((name) => sum((part) => part[name])),
    ...['km', 'plannedKm'].map((name) => sum((part) => part.deviation?.[name])),
  ];
}

const daysOf = ({ from, to }) =>
  Array.from({ length: (Date.parse(to) - Date.parse(from)) / DAY + 1 }, (_, index) =>
    new Date(Date.parse(from) + index * DAY).toISOString().slice(0, 10),
  );

test('the days add up to the week and to the month', () => {
  forAll([anyPages, fc.constantFrom('weekly', 'monthly'), anyDay], (pages, period, anchor) => {
    const { range, totals } = reportOf(pages, { period, anchor });
    const days = daysOf(range).map((day) => reportOf(pages, { period: 'daily', anchor: day }));
    expect(summed(days.map((day) => day.totals))).toEqual(summed([totals]));
  });
});

test('a range holds the trips that ended on its days, and its bars add up to their total', () => {
  forAll([anyPages, anyRange], (pages, range) => {
    const days = daysOf(range);
    const trips = pages.flat().filter((trip) => days.includes(trip.endAt?.slice(0, 10)));
    expect(tripsEndedIn(pages, range)).toEqual(trips);
    expect(summed(weeklyTotals(trips, range))).toEqual(summed([totalsOf(trips)]));
  });
});

test('a report narrowed to a client or a plate says so, and holds only their trips', () => {
  const trips = [
    { client: 'ACME' },
    { client: 'Acme' },
    { client: 'Borusan', plateId: 'deleted', plateText: 'ZZ99' },
    { client: null },
  ].map((values) => makeTrip({ endKm: 1100, ...values }));
  const pages = toPages(trips);
  const day = { period: 'daily', anchor: '2027-03-29' };
  const { clients, plates } = narrowingsOf(pages, [PLATE], reportOf(pages, day).range);

  expect(clients.map((client) => client.label)).toEqual(['Acme', 'Borusan']);
  expect(reportOf(pages, { ...day, client: clients[0] })).toMatchObject({
    title: 'Daily report for Acme',
    trips: trips.slice(0, 2),
  });
  expect(reportOf(pages, { ...day, plate: plates[1] })).toMatchObject({
    title: 'Daily report for ZZ99',
    trips: [trips[2]],
  });
});
