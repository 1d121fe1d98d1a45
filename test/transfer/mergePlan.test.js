import { DEFAULT_SETTINGS } from '../../src/rules/settings';
import { PAGE_SIZE, toPages } from '../../src/store/pages';
import { isPlanCurrent, planMerge } from '../../src/store/transfer/mergePlan';
import { makeTrip, makeTrips, PLATE } from '../support/trips';

const createState = (trips) => ({
  pages: toPages(trips),
  plates: [PLATE],
  settings: DEFAULT_SETTINGS,
  drafts: {},
});

const createRecords = (trips) => ({ trips, plates: [PLATE], settings: {}, paths: new Set() });

test('an updated trip replaces the local one and leaves the other pages identical', async () => {
  const trips = makeTrips(3 * PAGE_SIZE);
  const state = createState(trips);
  const updatedTrip = {
    ...trips[PAGE_SIZE],
    notes: 'Ramp 4',
    updatedAt: '2028-01-01T00:00:00.000Z',
  };

  const { logbook } = await planMerge(state, createRecords([updatedTrip]));

  expect(logbook.pages[1][0]).toEqual(updatedTrip);
  expect(logbook.pages.map((page, index) => page === state.pages[index])).toEqual([
    true,
    false,
    true,
  ]);
});

test.each([
  ['pages', false],
  ['plates', false],
  ['settings', false],
  ['drafts', true],
])('after a change to %s, isPlanCurrent returns %s', async (slice, expected) => {
  const state = createState([makeTrip()]);
  const plan = await planMerge(state, createRecords([makeTrip()]));

  const changedState = { ...state, [slice]: structuredClone(state[slice]) };

  expect(isPlanCurrent(plan, changedState)).toBe(expected);
});
