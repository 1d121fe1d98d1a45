import { mergeLogbooks } from '../../rules/merge';
import { sharedFile } from '../../rules/snapshot';
import { commit, saveFailure, storedState } from '../commit';
import { namedPaths, removeFiles } from '../fileActions';
import { putTrips } from '../pages';
import { backupRequested } from '../slices/backup';
import { logbookReplaced } from '../slices/shared';
import { keepBytes } from './bytes';
import { exclusively } from './exclusively';

// Restore and import both end here, with a snapshot's checked `records` and `read` for its files.

export const pathsIn = ({ trips, settings }) => namedPaths({ pages: [trips], settings });

/** The `logbook` that the merge gives, with its `counts` and whether it `differs` at all. */
export function mergedLogbook(state, records) {
  const ours = { trips: state.pages.flat(), plates: state.plates, settings: state.settings };
  const { trips, plates, settings, counts } = mergeLogbooks(ours, records);
  const pages = putTrips(state.pages, trips);
  return {
    logbook: { pages, plates, settings: { ...state.settings, ...settings } },
    counts,
    differs: trips.length > 0 || plates !== state.plates || counts.settings > 0,
  };
}

/**
 * The `actions` that merge the records, and those of their `paths` that the result names. `own` are
 * the paths that this phone names so far, and `replaced` those of its signatures that give way.
 */
function planMerge(state, records) {
  const { logbook, counts, differs } = mergedLogbook(state, records);
  const [before, after] = [namedPaths(state), namedPaths(logbook)];
  const named = new Set(after);
  if (named.size < after.length) throw sharedFile();
  return {
    counts,
    actions: differs ? [logbookReplaced(logbook)] : [],
    paths: pathsIn(records).filter((path) => named.has(path)),
    own: new Set(before),
    replaced: before.filter((path) => !named.has(path)),
  };
}

/** Reads every file that a merge would name, and resolves with its summary. Changes nothing. */
export const previewMerge =
  ({ records, read, progress }) =>
  async (dispatch, _getState, { files }) => {
    const { counts, paths } = planMerge(await dispatch(storedState()), records);
    const summary = { ...counts, files: 0, missingFiles: 0 };
    for (const path of paths) {
      const bytes = await read(path);
      if (!(await files.uriOf(path))) summary[bytes ? 'files' : 'missingFiles'] += 1;
      await progress.step();
    }
    progress.finish();
    return summary;
  };

const removeUnnamed = (paths) => async (dispatch) => {
  const named = new Set(namedPaths(await dispatch(storedState())));
  await dispatch(removeFiles(paths.filter((path) => !named.has(path))));
};

/**
 * Puts the files in place, and then merges the records in one save, together with the actions that
 * `alongWith(state)` gives. Resolves with the summary.
 */
export const mergeSnapshot = ({ records, read, progress, alongWith = () => [] }) =>
  exclusively('merging', async (dispatch, _getState, { files, storage }) => {
    const copied = new Set();
    const missing = new Set();
    // Whether a record here named the file when it was seen to. If that record is deleted
    // meanwhile, it takes the file along, and the file has to be seen to again.
    const wasOwn = new Map();
    let plan;
    let pending;

    function mergeIfReady(state) {
      plan = planMerge(state, records);
      pending = plan.paths.filter((path) => wasOwn.get(path) !== plan.own.has(path));
      if (pending.length) return null;
      // A file that is back changes no record, yet the backup may lack it.
      return [...plan.actions, ...alongWith(state), ...(copied.size ? [backupRequested()] : [])];
    }

    async function putInPlace(path) {
      storage.claimed.add(path);
      wasOwn.set(path, plan.own.has(path));
      if (await files.uriOf(path)) return;
      const bytes = await read(path);
      (bytes ? copied : missing).add(path);
      if (!bytes) return;
      await keepBytes(files, path, bytes).catch((cause) => {
        throw saveFailure(cause);
      });
    }

    try {
      do {
        await dispatch(commit(mergeIfReady));
        for (const path of pending) {
          await putInPlace(path);
          await progress.step();
        }
      } while (pending.length);
    } catch (error) {
      await dispatch(removeUnnamed([...copied]));
      throw error;
    }
    await dispatch(removeFiles(plan.replaced));
    progress.finish();
    return { ...plan.counts, files: copied.size, missingFiles: missing.size };
  });
