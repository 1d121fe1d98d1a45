import { dayAt } from '../rules/moments';
import { daysAfter, inRange } from '../rules/periods';
import { commit, storedState } from './commit';
import { collectNamedPaths } from './queries/filePaths';
import { forEachInTimeSlices } from './queries/timeSlices';
import { deviceNoted } from './slices/device';

// Listing ten years of files takes too long to do at every launch.
const DAYS_BETWEEN_SWEEPS = 7;

/**
 * Removes the files that no record names. It waits while records may be missing: until a load has
 * succeeded, in a new database, and while a damaged row is set aside.
 */
export const sweepStrayFiles =
  () =>
  async (dispatch, getState, { files, storage }) => {
    const { session, device } = getState();
    if (session.status !== 'ready' || session.isNew || session.damaged) return;
    const today = dayAt(Date.now());
    const lately = { from: daysAfter(today, 1 - DAYS_BETWEEN_SWEEPS), to: today };
    if (device.sweptOn && inRange(device.sweptOn, lately)) return;

    const present = [...(await files.list('files')), ...(await files.list('thumbs'))];
    const named = await collectNamedPaths(await dispatch(storedState()));
    const unreferencedPaths = [];
    await forEachInTimeSlices(present, (path) => {
      if (!named.has(path.replace(/^thumbs\//, 'files/'))) unreferencedPaths.push(path);
    });
    for (const path of unreferencedPaths) {
      // A file on its way in has no record yet, and while it is copied not even its name.
      if (storage.claimed.size) return;
      await files.remove(path);
    }
    await dispatch(commit(deviceNoted({ sweptOn: today })));
  };
