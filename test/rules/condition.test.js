import { conditionOf, marksShownAt, summarizeCondition } from '../../src/rules/condition';
import { withEnd } from '../../src/rules/handover';
import { cars, chassisNumber, inspected, makeTrip } from '../support/trips';

const [A, B, C] = [1, 2, 3].map(chassisNumber);
const SCRATCH = { kind: 'scratch', part: 'leftFrontDoor' };
const DENT = { kind: 'dent', part: 'roof' };

const withAll = (trip, ...checks) => checks.reduce((it, check) => inspected(it, ...check), trip);

/** Null stands for an end that nobody inspected. */
function oneCar(loading, delivery) {
  const ends = Object.entries({ loading, delivery }).filter(([, marks]) => marks);
  const checks = ends.map(([end, marks]) => [end, A, ...marks]);
  return conditionOf(withAll(makeTrip(cars(1)), ...checks))[0];
}

test.each([
  ['Not inspected', 'Not inspected', null, null],
  ['No damage', 'Not inspected', [], null],
  ['No damage', 'No new damage', [], []],
  ['1 mark', 'No new damage', [SCRATCH], []],
  ['1 mark', '1 new mark', [SCRATCH], [DENT]],
  ['Not inspected', 'No damage; not inspected at loading', null, []],
  ['Not inspected', '1 mark; not inspected at loading', null, [DENT]],
])('a vehicle reads "%s" at loading and "%s" at delivery', (first, second, ...marks) => {
  const { loading, delivery } = oneCar(...marks);
  expect([loading.verdict, delivery.verdict]).toEqual([first, second]);
});

test('at delivery the loading marks are shown, and the later ones are numbered on as new', () => {
  const car = oneCar([SCRATCH], [DENT]);
  expect(marksShownAt(car, 'loading')).toMatchObject([SCRATCH]);
  expect(marksShownAt(car, 'delivery')).toMatchObject([
    { ...SCRATCH, number: 1, isNew: false },
    { ...DENT, number: 2, isNew: true },
  ]);
});

test('a mark is not called new when nobody looked at loading', () => {
  expect(oneCar(null, [DENT]).delivery.marks).toMatchObject([{ isNew: false }]);
});

test('the summary accounts for every vehicle, those without a chassis number too', () => {
  const trip = withAll(
    makeTrip({ ...cars(3), vehiclesCount: 5 }),
    ['loading', A, SCRATCH],
    ['loading', B],
    ['delivery', A],
    ['delivery', B, DENT],
    ['delivery', C, DENT],
  );
  expect(summarizeCondition(trip, 'loading').lines).toEqual([
    'Damage on 1 vehicle',
    'No damage on 1 vehicle',
    '3 vehicles not inspected',
  ]);
  expect(summarizeCondition(trip, 'delivery').lines).toEqual([
    'New damage on 1 vehicle',
    'Damage on 1 vehicle; not inspected at loading',
    'No new damage on 1 vehicle',
    '2 vehicles not inspected',
  ]);
});

test('other cargo is inspected as a whole', () => {
  const trip = withAll(makeTrip(), ['loading', 'load'], ['delivery', 'load', { kind: 'short' }]);
  expect(summarizeCondition(makeTrip(), 'loading').lines).toEqual(['Not inspected']);
  expect(summarizeCondition(trip, 'loading').lines).toEqual(['In order']);
  expect(summarizeCondition(trip, 'delivery').lines).toEqual(['New: Short']);
});

test.each([
  ['FOOD', 0, 'Measured temperature: 0 °C'],
  ['FOOD', -17.5, 'Measured temperature: −17.5 °C'],
  ['CONTAINER', false, 'Seal: Not intact'],
  ['PALLET', 0, 'Pallets counted: 0'],
])('a %s reading of %s is on the record', (category, reading, line) => {
  const trip = withEnd(makeTrip({ category }), 'delivery', { reading });
  expect(summarizeCondition(trip, 'delivery').lines).toContain(line);
});

test('only the lines that report damage are warnings', () => {
  const trip = withAll(makeTrip(cars(3)), ['loading', A, SCRATCH], ['loading', B]);
  expect(summarizeCondition(trip, 'loading').warningLines).toEqual(['Damage on 1 vehicle']);
});

test.each([
  ['CONTAINER', true, true, []],
  ['CONTAINER', true, false, ['Seal broken since loading']],
  ['CONTAINER', null, false, ['Seal found broken']],
  ['CONTAINER', true, null, []],
  ['PALLET', 32, 32, []],
  ['PALLET', 33, 31, ['2 pallets fewer than at loading']],
  ['PALLET', null, 34, ['1 pallet more than the 33 stated']],
  ['FOOD', -18, -17, []],
])('%s readings %s then %s give the warnings %j', (category, atLoading, atDelivery, expected) => {
  const trip = makeTrip({ category, categoryData: { palletCount: 33 } });
  trip.handover.loading.reading = atLoading;
  trip.handover.delivery.reading = atDelivery;
  expect(summarizeCondition(trip, 'delivery').warningLines).toEqual(expected);
});
