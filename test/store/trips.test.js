import * as fc from 'fast-check';
import { CATEGORIES } from '../../src/rules/categories';
import { tripRecord } from '../../src/rules/records';
import { formOfTrip, tripFields } from '../../src/rules/tripForm';
import { closeTrip, reopenTrip } from '../../src/store/tripActions';
import { DAY, moveClock } from '../support/clock';
import { filledForm, submitTrip } from '../support/forms';
import { anyMoment, forAllAsync, textFrom } from '../support/properties';
import { launchStore, openPhone, startTrip, tripIn } from '../support/stores';
import { chassisNumber, makeTrip } from '../support/trips';

afterEach(() => jest.restoreAllMocks());

test('a completed trip can be edited, its end too, and reopened', async () => {
  const trip = makeTrip({ endKm: 1100 });
  const { store } = await openPhone({ trips: [trip] });
  const endAt = '2027-03-30T09:00:00+02:00';
  const { values } = submitTrip({ ...formOfTrip(trip), endKm: '1 200', endAt }, true);
  await startTrip(store, values, trip.id);
  expect(tripIn(store, trip.id)).toMatchObject({ status: 'completed', endKm: 1200, endAt });

  await expect(startTrip(store, { startKm: 1201 }, trip.id)).rejects.toThrow(
    /lower than the start/,
  );
  await store.dispatch(reopenTrip(trip.id));
  expect(tripIn(store, trip.id)).toMatchObject({ status: 'active', endKm: null, endAt: null });
});

test('a change made with the clock set back is still the newer one', async () => {
  const { store } = await openPhone();
  const id = await startTrip(store);
  const { updatedAt, startAt } = tripIn(store, id);
  moveClock(-365 * DAY);
  await store.dispatch(closeTrip(id, { endKm: 1100, endAt: startAt }));
  expect(Date.parse(tripIn(store, id).updatedAt)).toBeGreaterThan(Date.parse(updatedAt));
});

const anyText = fc.oneof(
  textFrom('0123456789 .,-', 5),
  fc.string({ unit: 'binary' }),
  textFrom(['a', 'İ', ' ', '\n', '\u0000', '\u200b', '\u0301', '\ud83d', '"', '\\']),
  // The last of these is at the limit as typed, and three times as long once normalised.
  fc.constantFrom('', 'hlxu 200841-9', 'un 0004', '\ufb2c'.repeat(200)),
);

function acceptedBy(field) {
  const pending = textFrom([chassisNumber(1), chassisNumber(2).toLowerCase(), '\n', ' '], 4);
  const inputs = {
    text: () => anyText,
    moment: () => anyMoment,
    toggle: fc.boolean,
    choice: () => fc.constantFrom(null, ...field.options.map((option) => option.value)),
    chassis: () => fc.record({ rows: fc.subarray([{ number: chassisNumber(3) }]), pending }),
  };
  return inputs[field.input]().filter((typed) => !field.parse(typed).error);
}

const typedInto = (fields) =>
  fc.record(Object.fromEntries(fields.map((field) => [field.name, acceptedBy(field)])));

test.each(Object.keys(CATEGORIES))(
  'whatever the %s form accepts is stored as a valid record, and saves again unchanged',
  async (category) => {
    const own = Object.values(tripFields('km')).filter((it) => !/plateId|category/.test(it.name));
    await forAllAsync(
      [typedInto(own), typedInto(CATEGORIES[category].fields)],
      async (typed, cargo) => {
        const { store, services } = await openPhone();
        const { values } = submitTrip(filledForm({ ...typed, category, cargo }));
        const id = await startTrip(store, values);

        const trip = tripIn(await launchStore(services), id);
        expect(tripRecord.parse(trip)).toEqual(trip);
        expect(submitTrip(formOfTrip(trip)).values).toMatchObject(values);
      },
    );
  },
);
