import { discardFiles } from '../fileActions';
import { listArchive, readFrom } from './archive';
import { withReader } from './bytes';
import { failure } from './failure';
import { mergeSnapshot, previewMerge } from './mergeActions';
import { createProgress } from './progress';
import { readRecords } from './snapshots';

const UNREADABLE =
  "The file couldn't be read, so no record was changed. Check that the phone has free storage.";

/** Frees the picker's copy of the file. */
export const cancelImport = ({ uri }) => discardFiles(uri);

/**
 * Lets the user pick an export, and checks all of it. Resolves with null when they back out, and
 * otherwise with what `applyImport` takes, whose `summary` says what it would add.
 */
export const inspectImport =
  ({ onProgress } = {}) =>
  async (dispatch, _getState, { files, pickers }) => {
    let pick;

    async function inspect(reader) {
      const progress = createProgress(onProgress);
      const entries = await listArchive(reader);
      const read = readFrom(reader, entries);
      const records = await readRecords(read, progress);
      const summary = await dispatch(previewMerge({ records, read, progress }));
      return { summary, uri: pick.uri, entries, records };
    }

    try {
      [pick] = await pickers.documents();
      return pick ? await withReader(files, pick.uri, inspect) : null;
    } catch (cause) {
      if (pick) await dispatch(cancelImport(pick));
      throw failure(cause, UNREADABLE);
    }
  };

/** Resolves with the summary. After a failure it can be tried again, or cancelled. */
export const applyImport =
  ({ uri, entries, records }, { onProgress } = {}) =>
  async (dispatch, _getState, { files }) => {
    const progress = createProgress(onProgress);
    progress.start(records.paths.size);
    const summary = await withReader(files, uri, (reader) =>
      dispatch(mergeSnapshot({ records, read: readFrom(reader, entries), progress })),
    ).catch((cause) => {
      throw failure(cause, UNREADABLE);
    });
    await dispatch(discardFiles(uri));
    return summary;
  };
