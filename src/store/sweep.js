import { dayAt } from '../rules/moments';
import { daysAfter, inRange } from '../rules/periods';
import { commit, storedState } from './commit';
import { namedPaths } from './fileActions';
import { deviceNoted } from './slices/device';

// Listing ten years of files takes too long to do at every launch.
const DAYS_BETWEEN_SWEEPS = 7;

/**
 * Removes the files that no record names. It waits while records may be missing: in a new
 * database, or when a damaged row is set aside.
 */
export const sweepStrayFiles =
  () =>
  async (dispatch, getState, { files, storage }) => {
    const { session, device } = getState();
    const today = dayAt(Date.now());
    const lately = { from: daysAfter(today, 1 - DAYS_BETWEEN_SWEEPS), to: today };
    if (session.isNew || session.damaged || (device.sweptOn && inRange(device.sweptOn, lately)))
      return;

    const present = [...(await files.list('files')), ...(await files.list('thumbs'))];
    const named = new Set(namedPaths(await dispatch(storedState())));
    for (const path of present) {
      const original = path.replace(/^thumbs\//, 'files/');
      if (!named.has(original) && !storage.claimed.has(original)) await files.remove(path);
    }
    await dispatch(commit(deviceNoted({ sweptOn: today })));
  };
