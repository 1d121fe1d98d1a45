import { Platform } from 'react-native';
import { commit } from '../../src/store/commit';
import { namedPaths, removeFiles } from '../../src/store/fileActions';
import { toPages } from '../../src/store/pages';
import { waitForIdle } from '../../src/store/queries/timeSlices';
import { logbookReplaced } from '../../src/store/slices/shared';
import { keepSampleFiles } from './keepSampleFiles';
import { sampleLogbook } from './sampleLogbook';

/** Replaces the logbook with a sample. `files` is the service without its faults. */
export const loadSample = (count, files) => async (dispatch, getState) => {
  await waitForIdle();
  const { trips, plates, settings } = sampleLogbook({ count, seed: count });
  if (Platform.OS === 'web') await keepSampleFiles({ trips, settings }, files);
  await dispatch(commit(logbookReplaced({ pages: toPages(trips), plates, settings })));

  const named = new Set(namedPaths(getState()));
  await dispatch(removeFiles((await files.list('files')).filter((path) => !named.has(path))));
};
