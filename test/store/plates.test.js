import { plateRecord } from '../../src/rules/records';
import { deletePlate, savePlate } from '../../src/store/plateActions';
import { launchStore, openPhone, startTrip, tripIn } from '../support/stores';
import { PLATE } from '../support/trips';

const add = (store, plate, isDefault = false) =>
  store.dispatch(savePlate({ plate, category: 'AUTO', isDefault }));
const defaultsIn = (store) => store.getState().plates.filter((plate) => plate.isDefault);

test('one plate is the default, and deleting it leaves none', async () => {
  const { store } = await openPhone();
  const second = await add(store, 'ZZ99', true);
  expect(defaultsIn(store)).toEqual([plateRecord.parse(second)]);
  await store.dispatch(deletePlate(second.id));
  expect(defaultsIn(store)).toEqual([]);
});

test('a plate that exists is refused', async () => {
  const { store } = await openPhone();
  await expect(add(store, 'AB-12 CD')).rejects.toThrow(/already exists/);
});

test('a trip keeps its plate text when the plate is renamed or deleted', async () => {
  const { store } = await openPhone();
  const id = await startTrip(store);
  await store.dispatch(savePlate({ ...PLATE, plate: 'ZZ99' }));
  await startTrip(store, { client: 'Acme' }, id);
  await store.dispatch(deletePlate(PLATE.id));
  await startTrip(store, { client: 'Borusan' }, id);
  expect(tripIn(store, id)).toMatchObject({ plateText: 'AB12CD', client: 'Borusan' });
  await expect(startTrip(store)).rejects.toThrow(/plate has been deleted/);
});

test('a deleted plate that is added again has its trips back', async () => {
  const { store } = await openPhone();
  const id = await startTrip(store);
  await store.dispatch(deletePlate(PLATE.id));
  expect((await add(store, 'AB 12 CD')).id).toBe(tripIn(store, id).plateId);
});

test("correctTrips stores the new text on that plate's trips only", async () => {
  const { store, services } = await openPhone();
  const otherPlate = await add(store, 'ZZ99');
  const ownTripId = await startTrip(store);
  const otherTripId = await startTrip(store, { plateId: otherPlate.id });
  await store.dispatch(savePlate({ ...PLATE, plate: 'AB17CD' }, { correctTrips: true }));

  const relaunchedStore = await launchStore(services);
  expect(tripIn(relaunchedStore, ownTripId).plateText).toBe('AB17CD');
  expect(tripIn(relaunchedStore, otherTripId).plateText).toBe('ZZ99');
});
