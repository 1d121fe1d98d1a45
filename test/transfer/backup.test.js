import { pathsOf } from '../../src/rules/attachments';
import { dayAt } from '../../src/rules/moments';
import { daysAfter } from '../../src/rules/periods';
import { ProNeeded } from '../../src/rules/tiers';
import { tidyUp } from '../../src/store/launchActions';
import { saveSettings } from '../../src/store/settingsActions';
import { backUpIfWaiting, backUpNow, restoreBackup } from '../../src/store/transfer/backupActions';
import { SILENCE_MS } from '../../src/store/transfer/backupCalls';
import { selectBackupStatus, selectNeedsExport } from '../../src/store/transfer/status';
import { deleteTrip } from '../../src/store/tripActions';
import { createMemoryServices } from '../support/memoryServices';
import { openSqlDatabase } from '../support/sqlDatabase';
import { attachPhoto, rowsOf, runSql, signTrip, startTrip, tripsIn } from '../support/stores';
import { makeTrip } from '../support/trips';
import {
  createCloud,
  exportOf,
  logbookIn,
  logbookOf,
  newPhone,
  NOTHING_NEW,
  relaunch,
  samplePhone,
} from './phones';

const statusOf = ({ store }) => selectBackupStatus(store.getState());
const lastBackupOf = ({ store }) => store.getState().settings.lastBackupAt;
const addTrip = ({ store }) => startTrip(store, { plateId: store.getState().plates[0].id });

/** Runs `interruption` just before the next call of `service[method]`. */
function beforeNext(service, method, interruption) {
  const call = service[method];
  service[method] = async (...args) => {
    service[method] = call;
    await interruption();
    return call(...args);
  };
}

async function backedUpPhone(count = 3) {
  const cloud = createCloud();
  const phone = await samplePhone({ count, cloud });
  await phone.store.dispatch(backUpIfWaiting());
  return { cloud, phone };
}

/** What the platform's own backup gives a new Android phone: the database, and no files. */
async function cloneOf({ services }, cloud) {
  const database = await openSqlDatabase((await services.records.open()).exportBytes());
  const overrides = { records: { open: async () => database }, backupStore: cloud.connect() };
  return relaunch({ services: await createMemoryServices(overrides) });
}

afterEach(() => jest.useRealTimers());

test('Acceptance check 11: trips, plates, attachments and signatures appear on a second device', async () => {
  const { cloud, phone } = await backedUpPhone(70);
  const original = logbookOf(phone);
  expect(original.trips.some((trip) => trip.handover.delivery.signature)).toBe(true);
  expect(Object.values(original.files)).not.toContain(null);

  const second = await newPhone({ cloud, pro: true });
  const onProgress = jest.fn();
  const summary = await second.store.dispatch(restoreBackup({ onProgress }));

  expect(logbookOf(await relaunch(second))).toEqual(original);
  expect(second.services.handles.keptPaths()).toEqual(phone.services.handles.keptPaths());
  const files = Object.keys(original.files).length;
  expect(summary).toEqual({ ...NOTHING_NEW, newTrips: 70, newPlates: 2, files, settings: 3 });
  expect(onProgress).toHaveBeenLastCalledWith(files + 2, files + 2);
});

describe('backing up', () => {
  test('does nothing by itself without Pro, a store or a change', async () => {
    const cloud = createCloud();
    const free = await newPhone({ cloud, trips: [makeTrip()] });
    const storeless = await samplePhone({ count: 1 });
    for (const phone of [free, storeless, await newPhone({ cloud, pro: true })]) {
      await phone.store.dispatch(backUpIfWaiting());
      expect(lastBackupOf(phone)).toBeNull();
    }
    await expect(free.store.dispatch(backUpNow())).rejects.toBeInstanceOf(ProNeeded);
    await expect(storeless.store.dispatch(backUpNow())).rejects.toThrow("isn't available");
    await expect(storeless.store.dispatch(restoreBackup())).rejects.toThrow("isn't available");
    await expect(free.store.dispatch(restoreBackup())).rejects.toThrow('no Haulnote backup');
  });

  test('after one new photo it copies that file, its part of the trips and the index', async () => {
    const { cloud, phone } = await backedUpPhone(130);
    const later = await relaunch(phone);
    const id = await attachPhoto(later, tripsIn(later.store)[0].id);
    const keep = jest.spyOn(cloud.files, 'keep');
    await later.store.dispatch(backUpIfWaiting());
    expect(keep.mock.calls.map(([, path]) => path)).toEqual([
      expect.stringMatching(/^backup\/trips\/0001-/),
      `backup/files/${id}.jpg`,
      expect.stringMatching(/^backup\/logbook\./),
    ]);
  });

  test('includes a change that was saved before a relaunch', async () => {
    const { cloud, phone } = await backedUpPhone();
    await addTrip(phone);
    const relaunched = await relaunch(phone);
    await relaunched.store.dispatch(backUpIfWaiting());
    expect(await logbookIn(cloud)).toEqual(logbookOf(phone));
  });

  test('includes a page whose stored revision is malformed', async () => {
    const { cloud, phone } = await backedUpPhone();
    await addTrip(phone);
    await runSql(
      phone.services,
      "UPDATE records SET value = json_set(value, '$.revision', '../?') WHERE key = 'page:0'",
    );
    const relaunched = await relaunch(phone);
    await relaunched.store.dispatch(backUpIfWaiting());
    expect(await logbookIn(cloud)).toEqual(logbookOf(phone));
  });

  test("a deleted trip's files leave the next backup", async () => {
    const { cloud, phone } = await backedUpPhone();
    const [trip] = tripsIn(phone.store);
    await phone.store.dispatch(deleteTrip(trip.id));
    await phone.store.dispatch(backUpIfWaiting());
    for (const path of pathsOf(trip))
      expect(cloud.disk.keptPaths()).not.toContain(`backup/${path}`);
    expect(await logbookIn(cloud)).toEqual(logbookOf(phone));
  });

  test('a request outlasts many refusals and a restart', async () => {
    const { phone } = await backedUpPhone();
    const { settings } = phone.store.getState();
    const write = jest.spyOn(phone.services.backupStore, 'write');
    write.mockRejectedValue(Object.assign(new Error('Full'), { code: 'refused' }));
    await expect(phone.store.dispatch(backUpNow())).rejects.toThrow('The cloud refused');
    for (let tries = 0; tries < 20; tries += 1) await phone.store.dispatch(backUpIfWaiting());
    expect(statusOf(phone)).toBe('failed');
    expect(phone.store.getState().settings).toBe(settings);

    write.mockRestore();
    const later = await relaunch(phone);
    expect(statusOf(later)).toBe('waiting');
    await later.store.dispatch(backUpIfWaiting());
    expect(statusOf(later)).toBe('upToDate');
  });

  test('a change made during a run is in the next, which follows by itself', async () => {
    const cloud = createCloud();
    const phone = await samplePhone({ count: 1, cloud });
    const write = jest.spyOn(phone.services.backupStore, 'write');
    beforeNext(cloud.files, 'keep', () => addTrip(phone));
    const runs = [1, 2, 3].map(() => phone.store.dispatch(backUpIfWaiting()));
    expect(statusOf(phone)).toBe('running');
    await Promise.all(runs);
    expect(write).toHaveBeenCalledTimes(2);
    expect((await logbookIn(cloud)).trips).toHaveLength(2);
  });

  test.each(['restore', 'write'])('a %s that hangs is given up on', async (method) => {
    const phone = await samplePhone({ count: 1, cloud: createCloud() });
    jest.useFakeTimers();
    beforeNext(phone.services.backupStore, method, () => new Promise(() => {}));
    phone.store.dispatch(backUpIfWaiting());
    await jest.advanceTimersByTimeAsync(2 * SILENCE_MS);
    expect([statusOf(phone), lastBackupOf(phone)]).toEqual(['failed', null]);
    await phone.store.dispatch(backUpIfWaiting());
    expect(statusOf(phone)).toBe('upToDate');
  });

  test('a slow write goes on for as long as it makes progress', async () => {
    const cloud = createCloud();
    const phone = await samplePhone({ count: 3, cloud });
    const { keep } = cloud.files;
    jest.useFakeTimers();
    cloud.files.keep = (...args) =>
      new Promise((resolve) => setTimeout(() => resolve(keep(...args)), 0.9 * SILENCE_MS));
    phone.store.dispatch(backUpIfWaiting());
    await jest.advanceTimersByTimeAsync(40 * SILENCE_MS);
    expect(statusOf(phone)).toBe('upToDate');
  });

  test('a record that restore would refuse never replaces the backup', async () => {
    const cloud = createCloud();
    const phone = await newPhone({ cloud, pro: true, trips: [makeTrip({ startKm: -1 })] });
    await expect(phone.store.dispatch(backUpNow())).rejects.toThrow('check startKm');
    expect(await cloud.connect().restore()).toBeNull();
  });
});

describe('two phones', () => {
  test("neither a new one nor the old one switched on again wipes the other's trips", async () => {
    const { cloud, phone: old } = await backedUpPhone();
    const fresh = await newPhone({ cloud, pro: true });
    await expect(fresh.store.dispatch(backUpNow())).rejects.toThrow('Restore it first');
    expect([statusOf(fresh), lastBackupOf(fresh)]).toEqual(['restoreFirst', null]);
    await fresh.store.dispatch(restoreBackup());
    expect(statusOf(fresh)).toBe('waiting');
    await addTrip(fresh);
    await fresh.store.dispatch(backUpIfWaiting());

    await addTrip(old);
    await old.store.dispatch(backUpIfWaiting());
    expect(statusOf(old)).toBe('restoreFirst');
    expect(await logbookIn(cloud)).toEqual(logbookOf(fresh));
    await old.store.dispatch(restoreBackup());
    await old.store.dispatch(backUpIfWaiting());
    expect((await logbookIn(cloud)).trips).toHaveLength(5);
  });

  test('a clone without files leaves them in the backup, and gets them by restoring', async () => {
    const { cloud, phone } = await backedUpPhone();
    const clone = await cloneOf(phone, cloud);
    await addTrip(clone);
    await clone.store.dispatch(backUpNow());
    const { files } = logbookOf(phone);
    const summary = await clone.store.dispatch(restoreBackup());
    expect(summary).toEqual({ ...NOTHING_NEW, files: Object.keys(files).length });
    expect(logbookOf(clone).files).toEqual(files);
    await expect(phone.store.dispatch(backUpNow())).rejects.toThrow('Restore it first');
  });

  test("a clone made after a failed try can't replace the old phone's later work", async () => {
    const { cloud, phone } = await backedUpPhone();
    jest.spyOn(phone.services.backupStore, 'write').mockRejectedValueOnce(new Error('Offline'));
    await expect(phone.store.dispatch(backUpNow())).rejects.toThrow("didn't finish");
    const clone = await cloneOf(phone, cloud);
    await addTrip(phone);
    await phone.store.dispatch(backUpNow());
    await expect(clone.store.dispatch(backUpNow())).rejects.toThrow('Restore it first');
  });

  test('the later signature replaces the earlier one, file and all', async () => {
    const cloud = createCloud();
    const trips = [makeTrip()];
    const [early, late] = await Promise.all(
      [1, 2].map(() => newPhone({ cloud, pro: true, trips })),
    );
    await signTrip(early.store, trips[0].id, 'delivery', 'First');
    await signTrip(late.store, trips[0].id, 'delivery', 'Second');
    await signTrip(late.store, trips[0].id, 'delivery', 'Third');
    await late.store.dispatch(backUpNow());
    await early.store.dispatch(restoreBackup());
    expect(logbookOf(early)).toEqual(logbookOf(late));
    expect(early.services.handles.keptPaths()).toHaveLength(1);
  });
});

describe('restoring', () => {
  test('brings everything on the free tier, and a second time changes nothing', async () => {
    const { cloud } = await backedUpPhone(8);
    const { store, services } = await newPhone({ cloud });
    await store.dispatch(restoreBackup());
    expect([tripsIn(store).length, store.getState().entitlement.tier]).toEqual([8, 'free']);
    const rows = await rowsOf(services);
    expect(await store.dispatch(restoreBackup())).toEqual(NOTHING_NEW);
    expect(await rowsOf(services)).toEqual(rows);
  });

  test('leaves the pages that gain nothing identical', async () => {
    const { phone } = await backedUpPhone(70);
    await phone.store.dispatch(deleteTrip(tripsIn(phone.store).at(-1).id));
    const [firstPage] = phone.store.getState().pages;
    expect(await phone.store.dispatch(restoreBackup())).toMatchObject({ newTrips: 1 });
    expect(phone.store.getState().pages[0]).toBe(firstPage);
  });

  test('loses nothing to a save, a deletion or a sweep while its files are copied', async () => {
    const phone = await relaunch((await backedUpPhone()).phone);
    const { store, services } = phone;
    const { trips, files } = logbookOf(phone);
    await store.dispatch(deleteTrip(trips[1].id));
    await store.dispatch(deleteTrip(trips[2].id));
    beforeNext(services.files, 'keep', () =>
      beforeNext(services.files, 'keep', async () => {
        await addTrip(phone);
        await store.dispatch(deleteTrip(trips[0].id));
        await store.dispatch(tidyUp());
      }),
    );
    await store.dispatch(restoreBackup());
    expect(tripsIn(store)).toHaveLength(4);
    expect(logbookOf(phone).files).toEqual(files);
  });

  test('keeps a setting that is saved while its files are copied', async () => {
    const { cloud } = await backedUpPhone();
    const { store, services } = await newPhone({ cloud, pro: true });
    beforeNext(services.files, 'keep', () => store.dispatch(saveSettings({ companyName: 'Acme' })));
    await store.dispatch(restoreBackup());
    expect(store.getState().settings.companyName).toBe('Acme');
  });

  test("a damaged page's trips stay in the backup beside new work, and come back", async () => {
    const { cloud, phone } = await backedUpPhone(70);
    const { trips, files } = logbookOf(phone);
    const database = await phone.services.records.open();
    await database.runAsync("UPDATE records SET value = '[{' WHERE key = 'page:0'");
    const damaged = await relaunch(phone);
    await addTrip(damaged);
    await damaged.store.dispatch(backUpNow());
    expect((await logbookIn(cloud)).trips).toHaveLength(71);

    expect(await damaged.store.dispatch(restoreBackup())).toEqual({ ...NOTHING_NEW, newTrips: 64 });
    expect(tripsIn(damaged.store)).toEqual(expect.arrayContaining(trips));
    expect((await logbookIn(cloud)).files).toEqual(files);
  });
});

describe('the request for an export', () => {
  const asks = ({ store }, today) => selectNeedsExport(store.getState(), today);
  const inDays = (count) => daysAfter(dayAt(Date.now()), count);

  test('comes a month after the first trip', async () => {
    expect(asks(await newPhone(), '2099-01-01')).toBe(false);
    const phone = await newPhone({ trips: [makeTrip()] });
    expect([asks(phone, '2027-04-28'), asks(phone, '2027-04-29')]).toEqual([false, true]);
  });

  test.each([
    ['an export', exportOf],
    ['a backup', ({ store }) => store.dispatch(backUpNow())],
  ])('comes a month after %s, if anything has changed', async (_, copy) => {
    const phone = await samplePhone({ count: 1, cloud: createCloud() });
    await copy(phone);
    expect(asks(phone, inDays(400))).toBe(false);
    await addTrip(phone);
    expect([asks(phone, inDays(26)), asks(phone, inDays(31))]).toEqual([false, true]);
  });
});
