import { momentAt } from '../rules/moments';
import { duplicatePlateError } from '../rules/plates';
import { Refusal } from '../rules/refusal';
import { touched } from './changeTrip';
import { commit } from './commit';
import { formerPlateId } from './queries/plateHistory';
import { demand } from './selectors';
import { plateDeleted, plateSaved } from './slices/plates';
import { tripsSaved } from './slices/trips';

const getCorrectedTrips = (pages, { id, plate }) =>
  pages
    .flat()
    .filter((trip) => trip.plateId === id && trip.plateText !== plate)
    .map((trip) => touched({ ...trip, plateText: plate }));

/**
 * Adds a plate, or edits the one with `id`, and resolves with the saved plate. With
 * `correctTrips`, the `plateText` snapshot of its trips is overwritten in the same transaction.
 */
export const savePlate =
  ({ id, ...fields }, { correctTrips = false } = {}) =>
  async (dispatch, _getState, { newId }) => {
    let saved;
    await dispatch(
      commit((state) => {
        const duplicate = duplicatePlateError({ id, ...fields }, state.plates);
        if (duplicate) throw new Refusal(duplicate);
        const existing = state.plates.find((plate) => plate.id === id);
        if (!existing) demand(state, 'plates');
        const base = existing ?? {
          id: formerPlateId(state.pages, state.plates, fields.plate) ?? newId(),
          createdAt: momentAt(Date.now()),
        };
        saved = { ...base, ...fields };
        if (!correctTrips) return plateSaved(saved);
        return [plateSaved(saved), tripsSaved(getCorrectedTrips(state.pages, saved))];
      }),
    );
    return saved;
  };

export const deletePlate = (id) => commit(plateDeleted(id));
