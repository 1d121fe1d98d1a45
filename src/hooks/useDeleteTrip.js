import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { showRoute } from '../rules/trips';
import { deleteTrip } from '../store/tripActions';
import { usePrompts } from './usePrompts';
import { useTask } from './useTask';

/** Returns `remove(trip)`, which asks first. */
export function useDeleteTrip() {
  const dispatch = useDispatch();
  const { confirm, notify } = usePrompts();
  const { run } = useTask();
  return useCallback(
    async (trip) => {
      const sure = await confirm({
        title: 'Delete this trip?',
        message: `${showRoute(trip)} is deleted with its photos, documents and signatures. This can't be undone.`,
        action: 'Delete',
        danger: true,
      });
      if (!sure) return;
      await run(async () => {
        await dispatch(deleteTrip(trip.id));
        notify({ message: 'Trip deleted.' });
      });
    },
    [confirm, dispatch, notify, run],
  );
}
