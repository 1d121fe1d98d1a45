import { NewerFormat } from './engine';
import { saveFailure } from './commit';
import { readLockFlag } from './lockActions';
import { waitForIdle } from './queries/timeSlices';
import { warmUp } from './queries/warmUp';
import { sessionChanged } from './slices/session';
import { sweepStrayFiles } from './sweep';

/** Never rejects. `session.status` tells how it went, and after a failure it can be tried again. */
export const loadLogbook =
  () =>
  async (dispatch, _getState, { storage }) => {
    const outcome = await storage.load().then(
      (report) => ({ ...report, status: 'ready' }),
      (error) => ({ status: error instanceof NewerFormat ? 'newer' : 'failed' }),
    );
    dispatch(sessionChanged(outcome));
    return outcome.status;
  };

/** Everything that the first screen waits for. */
export const launch =
  () =>
  (dispatch, _getState, { files }) =>
    Promise.allSettled([dispatch(readLockFlag()), dispatch(loadLogbook()), files.clearScratch()]);

/** What can follow the first screen. Whatever fails here is tried again at the next launch. */
export const tidyUp = () => async (dispatch, getState) => {
  await waitForIdle();
  await Promise.allSettled([warmUp(getState().pages)]);
  await Promise.allSettled([dispatch(sweepStrayFiles())]);
};

/** Stops reporting damaged rows, which lets sweeping go on. Their bytes stay in the database. */
export const dismissDamage =
  () =>
  async (dispatch, _getState, { storage }) => {
    await storage.engine.archiveDamaged().catch((cause) => {
      throw saveFailure(cause);
    });
    dispatch(sessionChanged({ damaged: 0 }));
  };
