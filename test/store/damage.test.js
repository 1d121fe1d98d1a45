import { dismissDamage, tidyUp } from '../../src/store/launchActions';
import { breakAtEachCall } from '../support/faults';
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

const trips = makeTrips(2 * 64 + 1);
const CUT_OFF = '{"trips":[{"id":"99e8';

const damagedIn = (store) => store.getState().session.damaged;
const valuesOn = async (services) => Object.values(await rowsOf(services));

const overwrite = (services, key, value) =>
  runSql(services, 'UPDATE records SET value = ? WHERE key = ?', [value, key]);

/** Three pages, with a photo on the second and on the third. */
async function phone() {
  const opened = await openPhone({ pro: true, trips });
  await attachPhoto(opened, trips[64].id);
  await attachPhoto(opened, trips[128].id);
  return opened.services;
}

async function useAndRelaunch(services) {
  const store = await launchStore(services);
  await store.dispatch(tidyUp());
  await startTrip(store);
  return launchStore(services);
}

test.each([
  ['cut off', CUT_OFF],
  ['null', 'null'],
  ['not a list', '{"trips":1}'],
  ['a list of something else', '{"trips":[null]}'],
  ['a trip without its handover', JSON.stringify({ trips: [makeTrip({ handover: {} })] })],
])(
  'a page that is %s is reported, its bytes and files stay, and the rest opens',
  async (_, text) => {
    const services = await phone();
    await overwrite(services, 'page:1', text);
    expect(damagedIn(await launchStore(services))).toBe(1);

    const store = await useAndRelaunch(services);
    expect(damagedIn(store)).toBe(1);
    expect(tripsIn(store)).toHaveLength(66);
    expect(await valuesOn(services)).toContain(text);
    expect(services.handles.keptPaths()).toHaveLength(2);
  },
);

test.each([
  ['in the middle', 'page:1', 66],
  ['at the end', 'page:2', 129],
])('a page missing %s is reported, and its files stay', async (_, key, left) => {
  const services = await phone();
  await runSql(services, 'DELETE FROM records WHERE key = ?', [key]);

  const store = await useAndRelaunch(services);
  expect(damagedIn(store)).toBe(1);
  expect(tripsIn(store)).toHaveLength(left);
  expect(services.handles.keptPaths()).toHaveLength(2);
});

test.each(['plates', 'settings', 'entitlement'])(
  'a damaged row of %s costs no trip',
  async (key) => {
    const services = await phone();
    await runSql(services, 'INSERT OR REPLACE INTO records VALUES (?, ?)', [key, CUT_OFF]);
    const store = await launchStore(services);
    expect(damagedIn(store)).toBe(1);
    expect(tripsIn(store)).toHaveLength(trips.length);
  },
);

test('dismissing the report keeps the bytes, as does later damage to the same page', async () => {
  const services = await phone();
  await overwrite(services, 'page:1', 'first damage');
  const store = await launchStore(services);
  await store.dispatch(dismissDamage());
  expect([damagedIn(store), damagedIn(await launchStore(services))]).toEqual([0, 0]);

  await overwrite(services, 'page:1', 'second damage');
  expect(damagedIn(await useAndRelaunch(services))).toBe(1);
  expect(await valuesOn(services)).toEqual(
    expect.arrayContaining(['first damage', 'second damage']),
  );
});

test("a save into a damaged page's place keeps its bytes, wherever it breaks", async () => {
  const { calls } = await breakAtEachCall({
    async arrange() {
      const { services } = await openPhone({ trips: makeTrips(1) });
      await overwrite(services, 'page:0', CUT_OFF);
      return { services };
    },
    act: (store) => startTrip(store),
    async check({ relaunched, services }) {
      expect(damagedIn(relaunched)).toBe(1);
      expect(await valuesOn(services)).toContain(CUT_OFF);
    },
  });
  expect(calls).toContain('INSERT page:0');
});
