import { momentAt } from '../../rules/moments';
import { Refusal } from '../../rules/refusal';
import { commit } from '../commit';
import { warmUp } from '../queries/warmUp';
import { demand, selectIsPro } from '../selectors';
import { backupNoted, backupRequested, revisionsNoted } from '../slices/backup';
import { phoneSettingsChanged } from '../slices/settings';
import { transferChanged } from '../slices/transfer';
import { openBackup, writeBackup } from './backupCalls';
import { exclusively } from './exclusively';
import { failure } from './failure';
import { mergeSnapshot } from './mergeActions';
import { mergeRecords } from './mergePlan';
import { createProgress } from './progress';
import { readRecords, takeSnapshot } from './snapshots';
import { selectBackupStatus, selectIsWaiting } from './status';

const NO_STORE = "Cloud backup isn't available in this version of Haulnote.";
const NO_BACKUP = 'This cloud account has no Haulnote backup.';
const RESTORE_FIRST =
  'The backup may hold trips that this phone lacks. Restore it first, so that none is lost.';
const REFUSED = 'The cloud refused the request. Check that you are signed in and have space there.';
const NOT_BACKED_UP =
  "The backup didn't finish, and will be tried again. Check that you are online.";
const NOT_RESTORED =
  "The backup couldn't be read, so no record was changed. Check that you are online.";

const cloudFailure = (cause, otherwise) =>
  cause.code === 'conflict'
    ? new Refusal(RESTORE_FIRST, { cause })
    : failure(cause, cause.code === 'refused' ? REFUSED : otherwise);

const mayReplace = (state, { revision }) => state.backup.revisions.includes(revision);

async function replaceBackup(dispatch, getState, { backupStore, files, newId, storage }) {
  const held = await openBackup(backupStore);
  if (held && !mayReplace(getState(), held)) {
    throw Object.assign(new Error('Another phone wrote the backup'), { code: 'conflict' });
  }

  // The revision is stored before it is written, so an app that is ended midway still knows it.
  // It is stored with the very state that it will hold, so a clone of this phone that knows the
  // revision also has everything in it.
  const [replaces, revision] = [held?.revision ?? null, newId()];
  let state;
  await dispatch(
    commit((stored) => {
      state = stored;
      return revisionsNoted([replaces, revision].filter(Boolean));
    }),
  );

  // The backup may be the only copy of a damaged row's records, so they are carried over.
  const logbook =
    held && state.session.damaged
      ? (await mergeRecords(state, await readRecords(held.read, createProgress()))).logbook
      : state;
  // After a launch, the snapshot would compete with the warm-up that a first search depends on.
  await warmUp(state.pages);
  const snapshot = await takeSnapshot(logbook, files, storage.pageRevisions);
  await writeBackup(backupStore, { ...snapshot, revision, replaces });
  await dispatch(
    commit([
      backupNoted({ backedUp: state.backup.changes }),
      phoneSettingsChanged({ lastBackupAt: momentAt(Date.now()) }),
    ]),
  );
}

const backUp = () =>
  exclusively('usingBackup', async (dispatch, getState) => {
    // The run before this one may have taken the change along.
    if (!selectIsWaiting(getState())) return;
    dispatch(transferChanged({ run: 'running' }));
    try {
      await dispatch(replaceBackup);
      dispatch(transferChanged({ run: null }));
    } catch (cause) {
      dispatch(transferChanged({ run: cause.code === 'conflict' ? 'restoreFirst' : 'failed' }));
      throw cloudFailure(cause, NOT_BACKED_UP);
    }
  });

/** Never rejects. `selectBackupStatus` tells how it went, and after a failure the request stays. */
export const backUpIfWaiting =
  () =>
  async (dispatch, getState, { backupStore }) => {
    if (!backupStore || selectBackupStatus(getState()) === 'running') return;
    const catchUp = async () => {
      while (selectIsPro(getState()) && selectIsWaiting(getState())) await dispatch(backUp());
    };
    await Promise.allSettled([catchUp()]);
  };

/** Resolves only once the logbook as it is now is in the backup. */
export const backUpNow =
  () =>
  async (dispatch, getState, { backupStore }) => {
    demand(getState(), 'backup');
    if (!backupStore) throw new Refusal(NO_STORE);
    await dispatch(commit(backupRequested()));
    await dispatch(backUp());
    dispatch(backUpIfWaiting());
  };

/** Merges the backup into the logbook, on any tier. Resolves with the summary. */
export const restoreBackup = ({ onProgress } = {}) =>
  exclusively('usingBackup', async (dispatch, _getState, { backupStore }) => {
    if (!backupStore) throw new Refusal(NO_STORE);
    try {
      const held = await openBackup(backupStore);
      if (!held) throw new Refusal(NO_BACKUP);
      const progress = createProgress(onProgress);
      const records = await readRecords(held.read, progress);
      // The request wakes a backup that has been waiting for this restore.
      const alongWith = (state) =>
        mayReplace(state, held) ? [] : [revisionsNoted([held.revision]), backupRequested()];
      const summary = await dispatch(
        mergeSnapshot({ records, read: held.read, progress, alongWith }),
      );
      dispatch(transferChanged({ run: null }));
      return summary;
    } catch (cause) {
      throw cloudFailure(cause, NOT_RESTORED);
    }
  });
