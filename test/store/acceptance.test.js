import { preselectedPlate, plateSchema } from '../../src/rules/plates';
import { ProNeeded } from '../../src/rules/tiers';
import { closeSchema } from '../../src/rules/tripForm';
import { distanceFacts } from '../../src/rules/trips';
import { checkAllowed } from '../../src/store/entitlementActions';
import { savePlate } from '../../src/store/plateActions';
import { closeTrip, deleteTrip } from '../../src/store/tripActions';
import { filledForm, submit, submitTrip } from '../support/forms';
import { launchStore, openPhone, startTrip, tripIn, tripsIn } from '../support/stores';
import { makeTrips } from '../support/trips';

const endAt = '2027-03-29T18:00:00+03:00';

test('Acceptance check 1: the first plate is stored upper-cased, starred and preselected', async () => {
  const { store, services } = await openPhone({ plates: [] });
  const typed = { plate: 'ab12cd', category: 'AUTO', isDefault: true };
  await store.dispatch(savePlate(submit(plateSchema(null, []), typed).values));

  const { plates } = (await launchStore(services)).getState();
  expect(plates).toMatchObject([{ plate: 'AB12CD', category: 'AUTO', isDefault: true }]);
  expect(preselectedPlate(plates)).toBe(plates[0]);
});

test('Acceptance check 2: a sixth trip on the free tier calls for Pro and is not created', async () => {
  const { store, services } = await openPhone({ trips: makeTrips(5) });
  await expect(store.dispatch(checkAllowed('trips'))).rejects.toThrow(ProNeeded);
  await expect(startTrip(store)).rejects.toThrow(ProNeeded);
  expect(tripsIn(await launchStore(services))).toHaveLength(5);
});

test('Acceptance check 3: deleting one of five trips makes room for another', async () => {
  const [first, ...rest] = makeTrips(5);
  const { store, services } = await openPhone({ trips: [first, ...rest] });
  await store.dispatch(deleteTrip(first.id));
  const id = await startTrip(store);
  expect(tripsIn(await launchStore(services))).toMatchObject([...rest, { id }]);
});

test('Acceptance check 4: closing at 120830 gives 330 km and +30 (10.0%)', async () => {
  const { store, services } = await openPhone();
  const id = await startTrip(store, { startKm: 120500, plannedKm: 300 });
  await store.dispatch(closeTrip(id, { endKm: 120830, endAt }));

  const trip = tripIn(await launchStore(services), id);
  expect(trip.status).toBe('completed');
  expect(distanceFacts(trip, 'km').slice(-2)).toEqual([
    { label: 'Actual', value: '330 km' },
    { label: 'Deviation', value: '+30 (10.0%)' },
  ]);
});

test('Acceptance check 5: an end km below the start is refused, and the trip stays active', async () => {
  const { store } = await openPhone();
  const id = await startTrip(store, { startKm: 1000 });
  const { errors } = submit(closeSchema(tripIn(store, id), 'km'), { endKm: '900', endAt });
  expect(errors.endKm).toMatch(/lower than the start/);
  await expect(store.dispatch(closeTrip(id, { endKm: 900, endAt }))).rejects.toThrow(errors.endKm);
  expect(tripIn(store, id)).toMatchObject({ status: 'active', endKm: null });
});

test('Acceptance check 6: UN number "1203x" blocks the save until it is corrected', async () => {
  const { store } = await openPhone();
  const submitWith = (unNumber) =>
    submitTrip(filledForm({ category: 'HAZMAT', cargo: { unNumber, adrClass: '3' } }));
  expect(submitWith('1203x')).toEqual({
    errors: { 'cargo.unNumber': expect.stringContaining('UN and 4 digits') },
  });
  const id = await startTrip(store, submitWith('1203').values);
  expect(tripIn(store, id).categoryData.unNumber).toBe('UN1203');
});
