import { deviationOf, isUnlikelyDistance, showDeviation } from '../../src/rules/distances';
import { totalsOf } from '../../src/rules/totals';
import { cars, makeTrip } from '../support/trips';

const driven = (km, plannedKm, values) => makeTrip({ startKm: 0, endKm: km, plannedKm, ...values });

test.each([
  [330, 300, '+30 (10.0%)'],
  [2023, 2000, '+23 (1.2%)'],
  [1977, 2000, '−23 (−1.2%)'],
  [4999, 5000, '−1 (0.0%)'],
  [300, 300, '0 (0.0%)'],
  [330, null, '—'],
  [330, 0, '—'],
  [null, 300, '—'],
])('%s km against a plan of %s reads %s', (km, plannedKm, shown) => {
  expect(showDeviation(deviationOf(driven(km, plannedKm)))).toBe(shown);
});

test('the total deviation weighs trips by their plan, and leaves out those with none', () => {
  const totals = totalsOf([driven(150, 100), driven(900, 900), driven(700, null)]);
  expect(totals.km).toBe(1750);
  expect(showDeviation(totals.deviation)).toBe('+50 (5.0%)');
});

test('vehicles moved is the count or the chassis numbers, whichever is more, of Automotive trips', () => {
  const counting = (vehiclesCount) => driven(10, null, { ...cars(3), vehiclesCount });
  expect(totalsOf([counting(9), counting(1), driven(10, null)]).vehicles).toBe(12);
});

test.each([
  [900, 300, false],
  [901, 300, true],
  [110, 10, false],
  [111, 10, true],
  [5000, null, false],
  [5001, null, true],
  [6000, 5500, false],
])('%s km against a plan of %s is questioned: %s', (km, plannedKm, questioned) => {
  expect(isUnlikelyDistance(driven(km, plannedKm))).toBe(questioned);
});
