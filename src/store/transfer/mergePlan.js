import { createMerger } from '../../rules/merge';
import { sharedFile } from '../../rules/snapshot';
import { putTrips } from '../pages';
import { forEachNamedPath } from '../queries/filePaths';
import { forEachInTimeSlices } from '../queries/timeSlices';

// A merge of 50,000 trips takes seconds, so it is computed in time slices, outside any commit.

/** Resolves with the merged `logbook`, the `counts` of its changes, and `hasChanges`. */
export async function mergeRecords(state, records) {
  const tripsById = new Map();
  const pageIndexById = new Map();
  await forEachInTimeSlices(state.pages.entries(), ([pageIndex, page]) => {
    for (const trip of page) {
      tripsById.set(trip.id, trip);
      pageIndexById.set(trip.id, pageIndex);
    }
  });

  const ours = { tripsById, plates: state.plates, settings: state.settings };
  const merger = createMerger(ours, records);
  await forEachInTimeSlices(records.trips, merger.addTrip);

  const { trips, plates, settings, counts } = merger.getResult();
  const pages = putTrips(state.pages, trips, (id) => pageIndexById.get(id) ?? -1);
  return {
    logbook: { pages, plates, settings: { ...state.settings, ...settings } },
    counts,
    hasChanges: trips.length > 0 || plates !== state.plates || counts.settings > 0,
  };
}

/**
 * Resolves with the result of `mergeRecords`, `baseState`, and the file paths involved:
 * - `localPaths`: the Set of paths in `baseState`
 * - `incomingPaths`: the paths in `records` that the merged logbook references
 * - `obsoletePaths`: the local paths that it no longer references, such as a replaced signature's
 */
export async function planMerge(baseState, records) {
  const result = await mergeRecords(baseState, records);

  const mergedPaths = new Set();
  const incomingPaths = [];
  await forEachNamedPath(result.logbook, (path) => {
    if (mergedPaths.has(path)) throw sharedFile();
    mergedPaths.add(path);
    if (records.paths.has(path)) incomingPaths.push(path);
  });

  const localPaths = new Set();
  const obsoletePaths = [];
  await forEachNamedPath(baseState, (path) => {
    localPaths.add(path);
    if (!mergedPaths.has(path)) obsoletePaths.push(path);
  });
  return { ...result, baseState, localPaths, incomingPaths, obsoletePaths };
}

/** Whether each slice that `plan` would replace is unchanged in `state`. */
export const isPlanCurrent = (plan, state) =>
  Object.keys(plan.logbook).every((slice) => state[slice] === plan.baseState[slice]);
