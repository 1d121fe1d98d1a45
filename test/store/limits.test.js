import { randomUUID } from 'node:crypto';
import { ProNeeded } from '../../src/rules/tiers';
import { askBilling, checkAllowed, refreshEntitlement } from '../../src/store/entitlementActions';
import { savePlate } from '../../src/store/plateActions';
import { closeTrip, deleteTrip, keepDraft } from '../../src/store/tripActions';
import { attachPhoto, openPhone, signTrip, startTrip, tripIn, tripsIn } from '../support/stores';
import { makeTrips } from '../support/trips';

async function endPro({ store, services }) {
  await services.billing.expire();
  await store.dispatch(refreshEntitlement());
}

async function refusedOfThree(act) {
  const outcomes = await Promise.allSettled(['A', 'B', 'C'].map(act));
  return outcomes.filter(({ reason }) => reason instanceof ProNeeded).length;
}

describe('calls made at once cannot pass the free limit', () => {
  test('of five trips', async () => {
    const { store } = await openPhone({ trips: makeTrips(4) });
    expect(await refusedOfThree(() => startTrip(store))).toBe(2);
    expect(tripsIn(store)).toHaveLength(5);
  });

  test('of two plates', async () => {
    const { store } = await openPhone();
    const add = (plate) => store.dispatch(savePlate({ plate, category: 'AUTO', isDefault: false }));
    expect(await refusedOfThree(add)).toBe(2);
    expect(store.getState().plates).toHaveLength(2);
  });

  test('of one file in each group', async () => {
    const phone = await openPhone();
    const id = await startTrip(phone.store);
    expect(await refusedOfThree(() => attachPhoto(phone, id, 'departure'))).toBe(2);
    await attachPhoto(phone, id, 'arrival');
    expect(tripIn(phone.store, id).attachments).toHaveLength(2);
    expect(phone.services.handles.keptPaths()).toHaveLength(2);
  });
});

test('when Pro ends in the middle of a form, the draft waits and is saved with Pro', async () => {
  const { store, services } = await openPhone({ pro: true, trips: makeTrips(7) });
  const id = randomUUID();
  await store.dispatch(checkAllowed('trips'));
  await store.dispatch(keepDraft(id, { client: 'Acme' }));
  await endPro({ store, services });

  await expect(startTrip(store, {}, id)).rejects.toMatchObject({ feature: 'trips' });
  await store.dispatch(askBilling('subscribe'));
  await startTrip(store, store.getState().drafts[id], id);
  expect(tripIn(store, id).client).toBe('Acme');
});

test('after Pro ends, what exists stays and can be edited, closed and deleted', async () => {
  const phone = await openPhone({ pro: true, trips: makeTrips(7) });
  const { store } = phone;
  const [{ id, startAt }, other] = tripsIn(store);
  await attachPhoto(phone, id);
  await attachPhoto(phone, id);
  await signTrip(store, id);
  await endPro(phone);

  await startTrip(store, { client: 'Acme' }, id);
  await store.dispatch(closeTrip(id, { endKm: 1100, endAt: startAt }));
  await store.dispatch(deleteTrip(other.id));
  await expect(startTrip(store)).rejects.toThrow(ProNeeded);
  await expect(attachPhoto(phone, id)).rejects.toThrow(ProNeeded);
  await expect(signTrip(store, id, 'loading')).rejects.toThrow(ProNeeded);

  expect(tripsIn(store)).toHaveLength(6);
  expect(tripIn(store, id)).toMatchObject({ client: 'Acme', status: 'completed' });
  expect(phone.services.handles.keptPaths()).toHaveLength(3);
});
