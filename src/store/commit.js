import { Refusal } from '../rules/refusal';
import { writeFailed } from './slices/shared';

export const saveFailure = (cause) =>
  cause instanceof Refusal
    ? cause
    : new Refusal("Couldn't save, so nothing was changed. Check that the phone has free storage.", {
        cause,
        canRetry: true,
      });

/**
 * The one way to change what is stored. `change` is an action, or a function from the state to an
 * action, to a list of actions, or to nothing. It resolves once the change is on disk. If the write
 * fails, the store goes back to what is stored, and it rejects.
 */
export const commit =
  (change) =>
  (dispatch, getState, { storage }) =>
    storage.inTurn(async () => {
      if (getState().session.status !== 'ready') throw saveFailure();
      const actions = typeof change === 'function' ? change(getState()) : change;
      if (!actions) return;
      try {
        for (const action of [actions].flat()) dispatch(action);
        await storage.flush();
      } catch (cause) {
        dispatch(writeFailed(storage.engine.getCommittedSlices()));
        await storage.flush();
        throw saveFailure(cause);
      }
    });

/** The state with no save half done, which is the state on disk. */
export const storedState =
  () =>
  (_dispatch, getState, { storage }) =>
    storage.inTurn(getState);
