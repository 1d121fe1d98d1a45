/** @jest-environment ./test/support/zoneEnvironment.js */
/* global setTimeZone */
import { minuteAt, showDuration, showMoment, timeOf, withClock } from '../../src/rules/moments';
import { PERIODS, rangeError, rangeOf, weeksOf } from '../../src/rules/periods';

describe.each([
  ['America/Los_Angeles', '2027-03-29T01:00:00-07:00'],
  ['Europe/Istanbul', '2027-03-29T11:00:00+03:00'],
  ['Pacific/Auckland', '2027-03-29T21:00:00+13:00'],
  // Its clocks change at midnight, so some of its days have no 00:00.
  ['America/Santiago', '2027-03-29T05:00:00-03:00'],
  ['UTC', '2027-03-29T08:00:00+00:00'],
])('with the phone in %s', (zone, moment) => {
  beforeEach(() => setTimeZone(zone));

  test('the present is stored as the clock reads, with its offset', () => {
    expect(minuteAt(Date.parse('2027-03-29T08:00:42Z'))).toBe(moment);
  });

  test('a moment from elsewhere is shown and edited as the clock read there', () => {
    const end = '2027-03-31T23:30:00+02:00';
    expect(showMoment(end)).toBe('31 Mar 2027, 23:30');
    expect(withClock(end, '2027-03-31T22:00')).toBe('2027-03-31T22:00:00+02:00');
  });

  test.each([
    ['thisMonth', '2027-03-31', '2027-03-01', '2027-03-31'],
    ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
    ['lastMonth', '2028-03-30', '2028-02-01', '2028-02-29'],
    ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31'],
  ])('%s on %s is %s to %s', (rangeMode, today, from, to) => {
    expect(rangeOf({ rangeMode }, today)).toEqual({ from, to });
  });

  test.each(['2027-03-29', '2027-04-04'])('the week of %s runs Monday to Sunday', (day) => {
    expect(PERIODS.weekly.around(day)).toEqual({ from: '2027-03-29', to: '2027-04-04' });
  });

  test('the weeks that a range cuts are partial', () => {
    expect(weeksOf({ from: '2027-09-05', to: '2027-09-13' })).toEqual([
      { from: '2027-09-05', to: '2027-09-05', partial: true },
      { from: '2027-09-06', to: '2027-09-12', partial: false },
      { from: '2027-09-13', to: '2027-09-13', partial: true },
    ]);
  });
});

test('back-dating a trip across a clock change takes the offset of that day', () => {
  setTimeZone('Europe/Berlin');
  expect(withClock('2027-03-29T08:00:00+02:00', '2027-03-27T08:00')).toBe(
    '2027-03-27T08:00:00+01:00',
  );
});

test.each([
  ['2027-03-28T01:00:00+01:00', '2027-03-28T04:30:00+02:00', '2 h 30 min'],
  ['2027-03-29T08:00:00+03:00', '2027-03-31T09:00:00+02:00', '2 d 2 h'],
  ['2027-03-29T08:00:00+03:00', '2027-03-29T06:30:00+03:00', '0 min'],
])('from %s to %s the elapsed time is %s', (start, now, shown) => {
  expect(showDuration(timeOf(now) - timeOf(start))).toBe(shown);
});

test('a range may be one day, but may not end before it starts', () => {
  expect(rangeError({ from: '2027-03-29', to: '2027-03-29' })).toBeNull();
  expect(rangeError({ from: '2027-03-29', to: '2027-03-28' })).toMatch(/can't be before/);
});
