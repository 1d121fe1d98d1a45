import { pathsOf } from '../rules/attachments';
import { stampAfter } from '../rules/moments';
import { Refusal } from '../rules/refusal';
import { commit } from './commit';
import { removeFiles } from './fileActions';
import { selectTrip } from './selectors';
import { tripSaved } from './slices/trips';

export function existingTrip(state, id) {
  const trip = selectTrip(state, id);
  if (!trip) throw new Refusal('This trip has been deleted.');
  return trip;
}

/**
 * Marks a trip as edited, which decides whose fields win in a merge. Adding a file or a signature
 * does not call for it, since those are merged on their own.
 */
export const touched = (trip) => ({ ...trip, updatedAt: stampAfter(trip.updatedAt, Date.now()) });

/** Saves `change(trip, state)`, and then removes the files that the trip no longer names. */
export const changeTrip = (id, change) => async (dispatch) => {
  let dropped;
  await dispatch(
    commit((state) => {
      const trip = existingTrip(state, id);
      const changed = change(trip, state);
      const kept = new Set(pathsOf(changed));
      dropped = pathsOf(trip).filter((path) => !kept.has(path));
      return tripSaved(changed);
    }),
  );
  await dispatch(removeFiles(dropped));
};
