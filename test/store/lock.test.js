import { ProNeeded } from '../../src/rules/tiers';
import { createStore } from '../../src/store/createStore';
import { refreshEntitlement } from '../../src/store/entitlementActions';
import { lockIfAwayTooLong, noteBackground, setLock, unlock } from '../../src/store/lockActions';
import { shareFile } from '../../src/store/shareActions';
import { moveClock, setClock } from '../support/clock';
import { launchStore, openPhone } from '../support/stores';

const isLocked = (store) => store.getState().lock.locked;

async function lockedPhone() {
  const { store, services } = await openPhone({ pro: true });
  await store.dispatch(setLock(true));
  return { services, lock: services.handles.lock, store: await launchStore(services) };
}

function returnAfter(store, ms) {
  moveClock(ms);
  return store.dispatch(lockIfAwayTooLong());
}

beforeEach(() => setClock('2027-03-29T08:00:00Z'));
afterEach(() => jest.restoreAllMocks());

test('the app is locked until the flag is read, and stays so when it cannot be', async () => {
  const readFlag = () => Promise.reject(new Error('Keychain error'));
  const { store, services } = await openPhone({ overrides: { lock: { readFlag } } });
  expect(isLocked(createStore(services))).toBe(true);
  expect(isLocked(store)).toBe(true);
});

test('a locked launch opens only for someone who is verified', async () => {
  const { store, lock } = await lockedPhone();
  expect(lock.shielded).toBe(true);
  lock.approves = false;
  expect([await store.dispatch(unlock()), isLocked(store)]).toEqual([false, true]);
  lock.approves = true;
  expect([await store.dispatch(unlock()), isLocked(store)]).toEqual([true, false]);
});

test.each([
  [59999, false],
  [60000, true],
  [-1, true],
])('after %i ms in the background the app is locked: %s', async (away, locked) => {
  const { store } = await lockedPhone();
  await store.dispatch(unlock());
  store.dispatch(noteBackground());
  await returnAfter(store, away);
  expect(isLocked(store)).toBe(locked);
});

test('time in the foreground does not count, and with the lock off no time does', async () => {
  const { store } = await lockedPhone();
  await store.dispatch(unlock());
  await returnAfter(store, 120000);
  expect(isLocked(store)).toBe(false);

  await store.dispatch(setLock(false));
  store.dispatch(noteBackground());
  await returnAfter(store, 120000);
  expect(isLocked(store)).toBe(false);
});

test.each([
  [1000, false],
  [120000, true],
])('verified in the background and back %i ms later, it is locked: %s', async (away, locked) => {
  const { store } = await lockedPhone();
  store.dispatch(noteBackground());
  moveClock(90000);
  await store.dispatch(unlock());
  await returnAfter(store, away);
  expect(isLocked(store)).toBe(locked);
});

test('turning the lock off or on asks for verification', async () => {
  const { store, lock } = await lockedPhone();
  for (const wanted of [false, true]) {
    lock.approves = false;
    await expect(store.dispatch(setLock(wanted))).rejects.toThrow(/Not verified/);
    expect(lock.flag).toBe(!wanted);
    lock.approves = true;
    await store.dispatch(setLock(wanted));
    expect(lock).toMatchObject({ flag: wanted, shielded: wanted });
  }
});

test('after Pro ends the lock stays on, and can be turned off but not on again', async () => {
  const { store, services } = await lockedPhone();
  await services.billing.expire();
  await store.dispatch(refreshEntitlement());
  expect(isLocked(await launchStore(services))).toBe(true);
  await store.dispatch(setLock(false));
  await expect(store.dispatch(setLock(true))).rejects.toThrow(ProNeeded);
});

test('on a phone whose passcode was removed, the lock turns itself off and says so', async () => {
  const { store, lock } = await lockedPhone();
  lock.enrolment = 'none';
  await store.dispatch(unlock());
  expect(store.getState().lock).toMatchObject({ locked: false, lapsed: true, canEnable: false });
  expect(lock.flag).toBe(false);
});

test('the share sheet waits for the lock to open', async () => {
  const { store, services } = await lockedPhone();
  const { put, shared } = services.handles;
  const sharing = store.dispatch(shareFile(put('report'), { name: 'a.txt', mime: 'text/plain' }));
  await returnAfter(store, 0);
  expect(shared).toEqual([]);
  await store.dispatch(unlock());
  await sharing;
  expect(shared).toHaveLength(1);
});
