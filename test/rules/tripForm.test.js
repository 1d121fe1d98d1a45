import {
  closeSchema,
  formOfNewTrip,
  formOfTrip,
  hasCargoInput,
  lowOdometerWarning,
  repeatOf,
  returnOf,
} from '../../src/rules/tripForm';
import { filledForm, submit, submitTrip } from '../support/forms';
import { cars, chassisNumber, makeTrip, PLATE, workedWeek } from '../support/trips';

const [A, B] = [1, 2].map(chassisNumber);
const save = (typed) => submitTrip(filledForm(typed));
const saveCars = (numbers, pending, vehiclesCount = '') =>
  save({
    category: 'AUTO',
    cargo: {
      chassisNumbers: { rows: numbers.map((number) => ({ number })), pending },
      vehiclesCount,
    },
  });

test.each([
  ['AUTO', ['chassisNumbers']],
  ['FOOD', []],
  ['CONTAINER', ['containerId']],
  ['PALLET', ['palletCount']],
  ['MACHINERY', ['description']],
  ['HAZMAT', ['unNumber', 'adrClass']],
  ['GENERAL', []],
])('an empty %s form asks for the plate, the route, the start km and %j', (category, cargo) => {
  const { errors } = submitTrip(formOfNewTrip({ category }, Date.now()));
  const always = ['plateId', 'loadingPoint', 'deliveryPoint', 'startKm'];
  expect(Object.keys(errors)).toEqual([...always, ...cargo.map((name) => `cargo.${name}`)]);
});

test('a start km of 0 is valid, and a planned km of 0 is empty', () => {
  expect(save({ startKm: '0', plannedKm: '0' }).values).toMatchObject({
    startKm: 0,
    plannedKm: null,
  });
});

test.each([
  ['loadingPoint', 200],
  ['client', 200],
  ['notes', 5000],
])('%s takes %i characters and no more', (name, limit) => {
  expect(save({ [name]: 'x'.repeat(limit) }).values[name]).toHaveLength(limit);
  expect(save({ [name]: 'x'.repeat(limit + 1) }).errors[name]).toContain(`${limit} characters`);
});

test.each(['Şişli', 'Łódź', 'Київ', '<b>A & B</b>'])('%s is kept as typed', (client) => {
  expect(save({ client }).values.client).toBe(client);
});

test('a chassis number that is typed but not yet added is saved and counted', () => {
  expect(saveCars([A], B.toLowerCase(), '1').values).toMatchObject(cars(2));
});

test.each([
  [[A], 'WVW123', /6 characters/],
  [[], `${A} AW000002`, /AW000002/],
  [[A], A, /already in the list/],
  [[A, A], '', /already in the list/],
])('with %j listed and %j typed, saving drops nothing and says why', (listed, pending, cause) => {
  expect(saveCars(listed, pending).errors['cargo.chassisNumbers']).toMatch(cause);
});

test('the vehicle count can be raised above the chassis numbers, but not lowered', () => {
  expect(saveCars([A, B], '', '9').values.vehiclesCount).toBe(9);
  expect(saveCars([A, B], '', '1').errors['cargo.vehiclesCount']).toMatch(/2 chassis numbers/);
});

test('a packing group is not saved for a class that has none', () => {
  const groupFor = (adrClass) =>
    save({ category: 'HAZMAT', cargo: { unNumber: '1203', adrClass, packingGroup: 'II' } }).values
      .categoryData.packingGroup;
  expect(groupFor('3')).toBe('II');
  expect(groupFor('2.1')).toBeNull();
});

test('changing the category asks only when some cargo was typed', () => {
  expect(hasCargoInput(filledForm({ category: 'AUTO' }))).toBe(false);
  expect(hasCargoInput(filledForm({ category: 'FOOD', cargo: { setTempC: '0' } }))).toBe(true);
  expect(hasCargoInput(formOfTrip(makeTrip(cars(1))))).toBe(true);
});

test('editing another field leaves the offsets alone', () => {
  const trip = workedWeek()[2];
  expect(submitTrip({ ...formOfTrip(trip), client: 'Acme' }, true).values).toMatchObject({
    startAt: '2027-03-30T07:00:00+03:00',
    endAt: '2027-03-31T23:30:00+02:00',
  });
});

test('an end may equal the start but not come before it, in real time', () => {
  const trip = makeTrip({ startKm: 1000, startAt: '2027-03-29T08:00:00+03:00' });
  const close = (endKm, endAt) => submit(closeSchema(trip, 'km'), { endKm, endAt });
  expect(close('1000', '2027-03-29T07:00:00+02:00').errors).toBeUndefined();
  expect(close('999', '2027-03-29T08:30:00+04:00').errors).toEqual({
    endKm: expect.stringContaining('lower than the start'),
    endAt: expect.stringContaining('before the start'),
  });
});

test('a start below the last end km warns', () => {
  expect(lowOdometerWarning(999, 1000, 'km')).toContain('1000');
  expect(lowOdometerWarning(1000, 1000, 'km')).toBeNull();
  expect(lowOdometerWarning(0, null, 'km')).toBeNull();
});

test('a repeat and a return copy the plate, category, points, plan and client, and no more', () => {
  const trip = makeTrip({ ...cars(2), plannedKm: 40, client: 'Acme', waybillNo: '7', notes: 'x' });
  const same = { plateId: PLATE.id, category: 'AUTO', plannedKm: 40, client: 'Acme' };
  expect(repeatOf(trip)).toEqual({ ...same, loadingPoint: 'Bursa', deliveryPoint: 'Gemlik' });
  expect(returnOf(trip)).toEqual({ ...same, loadingPoint: 'Gemlik', deliveryPoint: 'Bursa' });
});
