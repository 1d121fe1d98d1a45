import { pathsOf } from '../rules/attachments';
import { emptyHandover, handoverAfterEdit } from '../rules/handover';
import { momentAt } from '../rules/moments';
import { Refusal } from '../rules/refusal';
import { endErrors } from '../rules/tripForm';
import { isCompleted } from '../rules/trips';
import { changeTrip, touched } from './changeTrip';
import { commit } from './commit';
import { removeFiles } from './fileActions';
import { demand, selectTrip, selectUnit } from './selectors';
import { draftDropped, draftKept } from './slices/drafts';
import { tripDeleted, tripSaved } from './slices/trips';

const OPEN = { status: 'active', endKm: null, endAt: null };

function withCheckedEnd(trip, state) {
  const [error] = Object.values(endErrors(trip, selectUnit(state)));
  if (error) throw new Refusal(error);
  return touched(trip);
}

/** A trip keeps the text that its plate had, until it is moved to another plate. */
function plateTextFor(state, plateId, existing) {
  if (existing?.plateId === plateId) return existing.plateText;
  const plate = state.plates.find(({ id }) => id === plateId);
  if (!plate) throw new Refusal('This plate has been deleted. Choose another.');
  return plate.plate;
}

/** Saves what `tripSchema` gave. The form chose the `id`, so saving twice makes one trip. */
export const saveTrip = (id, { savedAs = {}, ...fields }) =>
  commit((state) => {
    const existing = selectTrip(state, id);
    if (!existing) demand(state, 'trips');
    const base = existing ?? { id, createdAt: momentAt(Date.now()), attachments: [] };
    const trip = {
      ...base,
      ...fields,
      ...(isCompleted(base) ? {} : OPEN),
      plateText: plateTextFor(state, fields.plateId, existing),
    };
    trip.handover = existing ? handoverAfterEdit(existing, trip, savedAs) : emptyHandover();
    return [tripSaved(withCheckedEnd(trip, state)), draftDropped(id)];
  });

export const closeTrip = (id, { endKm, endAt }) =>
  changeTrip(id, (trip, state) =>
    withCheckedEnd({ ...trip, status: 'completed', endKm, endAt }, state),
  );

export const reopenTrip = (id) => changeTrip(id, (trip) => touched({ ...trip, ...OPEN }));

export const deleteTrip = (id) => async (dispatch) => {
  let paths = [];
  await dispatch(
    commit((state) => {
      const trip = selectTrip(state, id);
      if (trip) paths = pathsOf(trip);
      return trip && tripDeleted(id);
    }),
  );
  await dispatch(removeFiles(paths));
};

/**
 * Stores `values` as the draft of trip `id`. The draft is stale, and is skipped, if a write that is
 * queued ahead of it saves or deletes that trip.
 */
export const keepDraft =
  (id, values) =>
  (dispatch, _getState, { storage }) => {
    const committedTrip = selectTrip(storage.engine.getCommittedSlices(), id);
    // The reducer freezes its payload, and the form keeps mutating `values`.
    const action = draftKept({ id, values: structuredClone(values) });
    return dispatch(commit((state) => selectTrip(state, id) === committedTrip && action));
  };

export const dropDraft = (id) => commit(draftDropped(id));
