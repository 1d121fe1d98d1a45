import { Refusal } from '../../src/rules/refusal';
import { createStore } from '../../src/store/createStore';
import { refreshEntitlement } from '../../src/store/entitlementActions';
import { launch, loadLogbook, tidyUp } from '../../src/store/launchActions';
import { saveSettings } from '../../src/store/settingsActions';
import { shareRawData } from '../../src/store/shareActions';
import { breakable, breakAtEachCall } from '../support/faults';
import { createMemoryServices } from '../support/memoryServices';
import {
  attachPhoto,
  launchStore,
  missingFiles,
  openPhone,
  rowsOf,
  runSql,
  startTrip,
  tripsIn,
} from '../support/stores';
import { makeTrips } from '../support/trips';

const trips = makeTrips(3);
const statusOf = (store) => store.getState().session.status;

async function phoneWithPhoto() {
  const phone = await openPhone({ pro: true, trips });
  await attachPhoto(phone, trips[0].id);
  return phone;
}

const bytesOn = async (services) => [await rowsOf(services), services.handles.keptPaths()];

async function tryToWrite(store) {
  await expect(store.dispatch(saveSettings({ companyName: 'Acme' }))).rejects.toThrow(Refusal);
  await store.dispatch(refreshEntitlement());
  await store.dispatch(tidyUp());
}

test('a fresh install opens empty and free, without writing', async () => {
  const services = await createMemoryServices();
  expect((await launchStore(services)).getState()).toMatchObject({
    session: { status: 'ready', damaged: 0 },
    pages: [],
    plates: [],
    entitlement: { tier: 'free' },
  });
  expect(await rowsOf(services)).toEqual({});
});

test('nothing is written before the logbook has loaded', async () => {
  const { services } = await phoneWithPhoto();
  const before = await bytesOn(services);
  await tryToWrite(createStore(services));
  expect(await bytesOn(services)).toEqual(before);
});

test('a failed load leaves the bytes alone, and can be tried again', async () => {
  const { services } = await phoneWithPhoto();
  const before = await bytesOn(services);
  const database = await services.records.open();
  jest.spyOn(database, 'getAllAsync').mockRejectedValueOnce(new Error('database is locked'));

  const store = await launchStore(services);
  expect(statusOf(store)).toBe('failed');
  await tryToWrite(store);
  expect(await bytesOn(services)).toEqual(before);

  expect(await store.dispatch(loadLogbook())).toBe('ready');
  await startTrip(store);
  expect(tripsIn(await launchStore(services))).toHaveLength(4);
});

test('a double tap on "Try again" reads the logbook once', async () => {
  const { services, run } = breakable((await openPhone({ trips })).services);
  const store = createStore(services);
  const load = () => store.dispatch(loadLogbook());
  const { result, calls } = await run(() => Promise.all([load(), load()]));
  expect(result).toEqual(['ready', 'ready']);
  expect(calls.filter((call) => call === 'SELECT')).toHaveLength(1);
});

test.each([
  ['a newer format', "UPDATE records SET value = '2' WHERE key = 'format'", 'newer'],
  ['an unreadable format', "UPDATE records SET value = '?' WHERE key = 'format'", 'failed'],
  ['no format', "DELETE FROM records WHERE key = 'format'", 'failed'],
])('data with %s is refused untouched, and can be shared raw', async (_, sql, status) => {
  const { services } = await phoneWithPhoto();
  await runSql(services, sql);
  const before = await bytesOn(services);

  const store = await launchStore(services);
  expect(statusOf(store)).toBe(status);
  await tryToWrite(store);
  await store.dispatch(shareRawData());
  expect(await bytesOn(services)).toEqual(before);
  expect(services.handles.textOf(services.handles.shared[0].uri)).toContain(before[0]['page:0']);
});

test('a launch loses nothing, wherever it breaks', async () => {
  const { calls } = await breakAtEachCall({
    launched: false,
    async arrange() {
      const { store, services } = await phoneWithPhoto();
      await services.files.keep(services.handles.put('stray'), 'files/stray.jpg');
      await services.handles.billing.expire();
      return { services, saved: tripsIn(store) };
    },
    async act(store) {
      for (const step of [launch, refreshEntitlement, tidyUp]) await store.dispatch(step());
    },
    async check({ outcome, store, relaunched, services, saved }) {
      expect(outcome).not.toBe('rejected');
      expect(tripsIn(relaunched)).toEqual(saved);
      expect(missingFiles(relaunched, services)).toEqual([]);
      if (outcome === 'stopped') return;
      if (statusOf(store) === 'failed') await store.dispatch(loadLogbook());
      expect(tripsIn(store)).toEqual(saved);
    },
  });
  expect(calls).toEqual(expect.arrayContaining(['records.open', 'files.remove', 'COMMIT']));
});
