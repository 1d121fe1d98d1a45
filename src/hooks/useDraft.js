import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { dropDraft, keepDraft } from '../store/tripActions';

const THROTTLE_MS = 400;

const differences = (values, saved) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, v]) => JSON.stringify(v) !== JSON.stringify(saved?.[name]),
    ),
  );

/**
 * While the form is `unsaved`, stores what differs from the `saved` values within THROTTLE_MS of a
 * change, and when the app leaves the screen. The result ends that and drops the draft. A draft that
 * can't be written is not reported: it is still in the form, and Save reports its own failure.
 */
export function useDraft(form, { id, saved, unsaved }) {
  const dispatch = useDispatch();
  const ended = useRef(false);

  useEffect(() => {
    if (!unsaved) {
      Promise.allSettled([dispatch(dropDraft(id))]);
      return undefined;
    }
    let timer = setTimeout(store, THROTTLE_MS);
    function store() {
      if (timer === null || ended.current) return;
      clearTimeout(timer);
      timer = null;
      Promise.allSettled([dispatch(keepDraft(id, differences(form.getValues(), saved)))]);
    }
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback() {
        timer ??= setTimeout(store, THROTTLE_MS);
      },
    });
    const onLeaving = AppState.addEventListener('change', store);
    return () => {
      clearTimeout(timer);
      unsubscribe();
      onLeaving.remove();
    };
  }, [dispatch, form, id, saved, unsaved]);

  return () => {
    ended.current = true;
    Promise.allSettled([dispatch(dropDraft(id))]);
  };
}
