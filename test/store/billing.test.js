import { askBilling, refreshEntitlement } from '../../src/store/entitlementActions';
import { selectTier } from '../../src/store/selectors';
import { DAY, moveClock, setClock } from '../support/clock';
import { breakable } from '../support/faults';
import { launchStore, openPhone, startTrip, tripsIn } from '../support/stores';
import { makeTrips } from '../support/trips';

const failure = (code) => Object.assign(new Error('internal detail'), { code });

/** Resolves, once the store has been asked, with the function that gives its answer. */
const holdStatus = ({ billing }) =>
  new Promise((asked) => {
    jest.spyOn(billing, 'getStatus').mockImplementationOnce(() => new Promise(asked));
  });

beforeEach(() => setClock('2027-03-29T08:00:00Z'));
afterEach(() => jest.restoreAllMocks());

test('the one trial lasts 14 days, and setting the clock back does not revive it', async () => {
  const { store, services } = await openPhone();
  expect(await store.dispatch(askBilling('startTrial'))).toBe(true);
  moveClock(14 * DAY - 1);
  expect(selectTier(store.getState())).toBe('trial');
  moveClock(1);
  expect(selectTier(store.getState())).toBe('free');
  await store.dispatch(refreshEntitlement());
  await expect(store.dispatch(askBilling('startTrial'))).rejects.toThrow(/refused/);

  moveClock(-10 * DAY);
  const next = await launchStore(services);
  await next.dispatch(refreshEntitlement());
  expect(selectTier(next.getState())).toBe('free');
});

test('Pro stays in force while the store is unreachable, and ends when the store says so', async () => {
  const { services } = await openPhone({ pro: true });
  await services.billing.expire();
  jest.spyOn(services.billing, 'getStatus').mockRejectedValueOnce(failure('offline'));
  moveClock(90 * DAY);

  const store = await launchStore(services);
  await store.dispatch(refreshEntitlement());
  expect(selectTier(store.getState())).toBe('pro');
  await store.dispatch(refreshEntitlement());
  expect(selectTier(store.getState())).toBe('free');
});

test('a store that does not answer holds up no save', async () => {
  const { store, services } = await openPhone({ pro: true, trips: makeTrips(5) });
  const asked = holdStatus(services);
  store.dispatch(refreshEntitlement());
  await asked;
  await startTrip(store);
  expect(tripsIn(store)).toHaveLength(6);
});

test('a slow answer does not undo a purchase that was made meanwhile', async () => {
  const { store, services } = await openPhone();
  const asked = holdStatus(services);
  const refreshing = store.dispatch(refreshEntitlement());
  const answer = await asked;
  await store.dispatch(askBilling('subscribe'));
  answer({ tier: 'free', expiresAt: null, trialUsed: false });
  await refreshing;
  expect(selectTier(store.getState())).toBe('pro');
});

test.each([
  ['refuses', { subscribe: () => Promise.reject(failure('refused')) }, /refused/],
  ['is unreachable', { subscribe: () => Promise.reject(failure()) }, /can't be reached/],
  ['is not part of the app', undefined, /aren't available/],
])('a store that %s gives a message and leaves the tier', async (_, billing, message) => {
  const { store } = await openPhone({ overrides: { billing } });
  await expect(store.dispatch(askBilling('subscribe'))).rejects.toThrow(message);
  expect(selectTier(store.getState())).toBe('free');
});

test('backing out of a purchase is no error', async () => {
  const billing = { subscribe: () => Promise.reject(failure('cancelled')) };
  const { store } = await openPhone({ overrides: { billing } });
  expect(await store.dispatch(askBilling('subscribe'))).toBe(false);
});

test('restoring says when there is no purchase, and finds one that there is', async () => {
  const { store, services } = await openPhone();
  await expect(store.dispatch(askBilling('restore'))).rejects.toThrow(/no active subscription/);
  await services.billing.grantPro();
  expect(await store.dispatch(askBilling('restore'))).toBe(true);
});

test('a purchase that the phone could not save is not called undone, and can be restored', async () => {
  const { services, run } = breakable((await openPhone()).services);
  const store = await launchStore(services);
  const { error } = await run(() => store.dispatch(askBilling('subscribe')), 'fail', 1);
  expect(error.message).toMatch(/Restore purchases/);
  expect(await store.dispatch(askBilling('restore'))).toBe(true);
});
