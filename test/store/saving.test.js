import { randomUUID } from 'node:crypto';
import { chooseRange, saveSettings } from '../../src/store/settingsActions';
import { deleteTrip } from '../../src/store/tripActions';
import { interceptCalls } from '../support/faults';
import {
  attachPhoto,
  launchStore,
  openPhone,
  rowsOf,
  runSql,
  startTrip,
  tripsIn,
} from '../support/stores';
import { makeTrip, makeTrips } from '../support/trips';

test('a save writes only the page that changed, in one transaction', async () => {
  const trips = makeTrips(3 * 64);
  const { services } = await openPhone({ pro: true, trips });
  const intercept = jest.fn((_name, run) => run());
  const store = await launchStore(interceptCalls(services, intercept));
  async function writesOf(act) {
    intercept.mockClear();
    await act();
    return intercept.mock.calls.flatMap(([name]) => name.match(/page:\d+|plates|COMMIT/) ?? []);
  }

  const edit = () => startTrip(store, { client: 'Acme' }, trips[64].id);
  expect(await writesOf(edit)).toEqual(['page:1', 'COMMIT']);
  expect(await writesOf(() => startTrip(store))).toEqual(['page:3', 'COMMIT']);
  expect(await writesOf(() => store.dispatch(deleteTrip(trips[0].id)))).toEqual([
    'page:0',
    'COMMIT',
  ]);
  expect(await writesOf(() => store.dispatch(saveSettings({ unit: 'mi' })))).toEqual(['COMMIT']);
});

test('a logbook of many pages comes back in its order', async () => {
  const trips = makeTrips(40 * 64 + 1);
  const { services } = await openPhone({ trips });
  const idsOf = (list) => list.map((trip) => trip.id);
  expect(idsOf(tripsIn(await launchStore(services)))).toEqual(idsOf(trips));
});

test('a double tap on Save makes one trip, even in the last free place', async () => {
  const { store, services } = await openPhone({ trips: makeTrips(4) });
  const id = randomUUID();
  await Promise.all([startTrip(store, {}, id), startTrip(store, {}, id)]);
  expect(tripsIn(await launchStore(services))).toHaveLength(5);
});

test('a save that fails takes none of the saves around it along', async () => {
  const { services } = await openPhone();
  let commits = 0;
  const store = await launchStore(
    interceptCalls(services, async (name, run) => {
      if (name === 'COMMIT' && ++commits === 2) throw new Error('disk I/O error');
      return run();
    }),
  );
  const saves = await Promise.allSettled(
    ['A', 'B', 'C'].map((client) => startTrip(store, { client })),
  );
  expect(saves.map((save) => save.status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(tripsIn(store)).toMatchObject([{ client: 'A' }, { client: 'C' }]);
  expect(tripsIn(await launchStore(services))).toEqual(tripsIn(store));
});

test('a full disk refuses a save, still opens, and takes the save once there is room', async () => {
  const trip = makeTrip();
  const { store, services } = await openPhone({ trips: [trip] });
  const rows = await rowsOf(services);
  // SQLite raises this limit to the present size, and then answers as it does on a full disk.
  await runSql(services, 'PRAGMA max_page_count = 1');
  jest.spyOn(services.files, 'keep').mockRejectedValueOnce(new Error('ENOSPC'));
  const save = () => startTrip(store, { notes: 'ş'.repeat(5000) });

  await expect(save()).rejects.toThrow(/free storage/);
  await expect(attachPhoto({ store, services }, trip.id)).rejects.toThrow(/free storage/);
  expect(await rowsOf(services)).toEqual(rows);
  expect(tripsIn(store)).toEqual([trip]);
  expect(tripsIn(await launchStore(services))).toEqual([trip]);

  await runSql(services, 'PRAGMA max_page_count = 1000');
  await save();
  expect(tripsIn(await launchStore(services))).toHaveLength(2);
});

test('a custom range survives a restart, and a reversed one changes nothing', async () => {
  const { store, services } = await openPhone();
  const choose = (from, to) => store.dispatch(chooseRange('custom', { from, to }));
  await choose('2027-03-29', '2027-04-04');
  await expect(choose('2027-04-05', '2027-04-04')).rejects.toThrow(/can't be before/);
  expect((await launchStore(services)).getState().settings).toMatchObject({
    rangeMode: 'custom',
    rangeFrom: '2027-03-29',
    rangeTo: '2027-04-04',
  });
});

test('subscribers see a change only after its transaction has committed', async () => {
  const { services } = await openPhone();
  const events = [];
  const recordTripCount = (event) => events.push(`${event}: ${tripsIn(store).length}`);
  const store = await launchStore(
    interceptCalls(services, (name, run) => {
      if (name === 'COMMIT') recordTripCount('commit');
      return run();
    }),
  );
  store.subscribe(() => recordTripCount('notify'));
  await startTrip(store);
  expect(events.slice(-3)).toEqual(['notify: 0', 'commit: 0', 'notify: 1']);
});
