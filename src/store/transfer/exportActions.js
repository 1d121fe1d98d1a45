import { fileName } from '../../rules/fileNames';
import { dayOf, momentAt } from '../../rules/moments';
import { Refusal } from '../../rules/refusal';
import { commit, storedState } from '../commit';
import { shareFile } from '../shareActions';
import { backupNoted } from '../slices/backup';
import { writeArchive } from './archive';
import { writeScratch } from './bytes';
import { failure } from './failure';
import { createProgress } from './progress';
import { takeSnapshot } from './snapshots';

const NOT_EXPORTED = "The logbook couldn't be exported. Check that the phone has free storage.";
const NOT_NOTED = "The export was made, but its date couldn't be saved. The storage may be full.";

/** Offers the whole logbook as one ZIP file in the share sheet, on any tier. */
export const exportLogbook =
  ({ onProgress } = {}) =>
  async (dispatch, _getState, { files, storage }) => {
    const state = await dispatch(storedState());
    const lastExportAt = momentAt(Date.now());
    const name = fileName(['logbook', dayOf(lastExportAt)], 'zip');
    try {
      const snapshot = await takeSnapshot(state, files, storage.pageRevisions);
      const uri = await writeScratch(files, name, (writer) =>
        writeArchive(writer, snapshot, createProgress(onProgress)),
      );
      await dispatch(shareFile(uri, { name, mime: 'application/zip' }));
    } catch (cause) {
      throw failure(cause, NOT_EXPORTED);
    }
    const noted = backupNoted({ lastExportAt, exported: state.backup.changes });
    await dispatch(commit(noted)).catch((cause) => {
      throw new Refusal(NOT_NOTED, { cause });
    });
  };
