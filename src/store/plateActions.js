import { momentAt } from '../rules/moments';
import { duplicatePlateError } from '../rules/plates';
import { Refusal } from '../rules/refusal';
import { commit } from './commit';
import { formerPlateId } from './queries/plateHistory';
import { demand } from './selectors';
import { plateDeleted, plateSaved } from './slices/plates';

/** Adds a plate, or edits the one with this `id`. Resolves with the saved plate. */
export const savePlate =
  ({ id, ...fields }) =>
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
        return plateSaved(saved);
      }),
    );
    return saved;
  };

export const deletePlate = (id) => commit(plateDeleted(id));
