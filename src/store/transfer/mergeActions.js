import { commit, saveFailure, storedState } from '../commit';
import { removeFiles } from '../fileActions';
import { collectNamedPaths } from '../queries/filePaths';
import { warmUp } from '../queries/warmUp';
import { backupRequested } from '../slices/backup';
import { logbookReplaced } from '../slices/shared';
import { keepBytes } from './bytes';
import { exclusively } from './exclusively';
import { isPlanCurrent, planMerge } from './mergePlan';

// Restore and import both end here, with a snapshot's checked `records` and `read` for its files.

/** Reads every file that a merge would name, and resolves with its summary. Changes nothing. */
export const previewMerge =
  ({ records, read, progress }) =>
  async (dispatch, _getState, { files }) => {
    const { counts, incomingPaths } = await planMerge(await dispatch(storedState()), records);
    const summary = { ...counts, files: 0, missingFiles: 0 };
    for (const path of incomingPaths) {
      const bytes = await read(path);
      if (!(await files.uriOf(path))) summary[bytes ? 'files' : 'missingFiles'] += 1;
      await progress.step();
    }
    progress.finish();
    return summary;
  };

const removeUnnamed = (paths) => async (dispatch) => {
  const named = await collectNamedPaths(await dispatch(storedState()));
  await dispatch(removeFiles(paths.filter((path) => !named.has(path))));
};

/**
 * Puts the files in place, and then merges the records in one save, together with the actions that
 * `alongWith(state)` gives. Resolves with the summary.
 *
 * Other saves are not blocked meanwhile. If one changes the logbook, the plan is stale: nothing is
 * committed, and the merge is planned again.
 */
export const mergeSnapshot = ({ records, read, progress, alongWith = () => [] }) =>
  exclusively('merging', async (dispatch, _getState, { files, storage }) => {
    const copied = new Set();
    const missing = new Set();
    // For each processed path, whether a local record referenced it then. Deleting that record
    // also deletes the file, so the next plan has to process the path again.
    const wasLocalByPath = new Map();
    let plan;
    let isStale;

    async function copyFileIfAbsent(path) {
      const isLocal = plan.localPaths.has(path);
      if (wasLocalByPath.get(path) === isLocal) return;
      wasLocalByPath.set(path, isLocal);
      storage.claimed.add(path);
      if (await files.uriOf(path)) return;
      const bytes = await read(path);
      (bytes ? copied : missing).add(path);
      if (!bytes) return;
      await keepBytes(files, path, bytes).catch((cause) => {
        throw saveFailure(cause);
      });
    }

    function createMergeActions(state) {
      isStale = !isPlanCurrent(plan, state);
      if (isStale) return null;
      return [
        ...(plan.hasChanges ? [logbookReplaced(plan.logbook)] : []),
        ...alongWith(state),
        // A file that is back changes no record, yet the backup may lack it.
        ...(copied.size ? [backupRequested()] : []),
      ];
    }

    try {
      do {
        plan = await planMerge(await dispatch(storedState()), records);
        for (const path of plan.incomingPaths) {
          await copyFileIfAbsent(path);
          await progress.step();
        }
        await warmUp(plan.logbook.pages);
        await dispatch(commit(createMergeActions));
      } while (isStale);
    } catch (error) {
      await dispatch(removeUnnamed([...copied]));
      throw error;
    }
    await dispatch(removeFiles(plan.obsoletePaths));
    progress.finish();
    return { ...plan.counts, files: copied.size, missingFiles: missing.size };
  });
