import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { refreshEntitlement } from '../store/entitlementActions';
import { launch, tidyUp } from '../store/launchActions';
import { lockIfAwayTooLong, noteBackground } from '../store/lockActions';
import { backUpIfWaiting } from '../store/transfer/backupActions';

const BACKUP_AFTER_MS = 3000;

const onAppState = (wanted, react) =>
  AppState.addEventListener('change', (state) => state === wanted && react());

/** Backs up once changes pause, and when the tier changes. Returns how to stop. */
function backUpAfterChanges(store) {
  const markOf = ({ backup, entitlement }) => `${backup.changes} ${entitlement.tier}`;
  let mark = markOf(store.getState());
  let timer;
  const unsubscribe = store.subscribe(() => {
    if (markOf(store.getState()) === mark) return;
    mark = markOf(store.getState());
    clearTimeout(timer);
    timer = setTimeout(() => store.dispatch(backUpIfWaiting()), BACKUP_AFTER_MS);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** What the app does by itself: at launch, on leaving and returning, and after changes. */
export function useLifecycle() {
  const store = useStore();
  const dispatch = useDispatch();
  const ready = useSelector((state) => state.session.status === 'ready');

  useEffect(() => {
    // A recreated Android activity can report 'active' before the listeners below are added.
    dispatch(lockIfAwayTooLong());
    dispatch(launch());
    // iOS is only 'inactive' during Face ID, which must not count as leaving.
    const listeners = [
      onAppState('background', () => dispatch(noteBackground())),
      onAppState('active', () => dispatch(lockIfAwayTooLong())),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, [dispatch]);

  useEffect(() => {
    if (!ready) return undefined;
    const catchUp = () => {
      dispatch(refreshEntitlement());
      dispatch(backUpIfWaiting());
    };
    dispatch(tidyUp());
    catchUp();
    const onReturn = onAppState('active', catchUp);
    const stopBackingUp = backUpAfterChanges(store);
    return () => {
      onReturn.remove();
      stopBackingUp();
    };
  }, [dispatch, store, ready]);
}
