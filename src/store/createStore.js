import { combineReducers, configureStore, lruMemoize } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { createQueue } from '../rules/queue';
import { createEngine } from './engine';
import { createPageRevisions } from './pageRevisions';
import { createRecordsTable } from './recordsTable';
import backup from './slices/backup';
import device from './slices/device';
import drafts from './slices/drafts';
import entitlement from './slices/entitlement';
import lock from './slices/lock';
import plates from './slices/plates';
import session from './slices/session';
import settings from './slices/settings';
import { writeFailed, writeFinished } from './slices/shared';
import transfer from './slices/transfer';
import pages from './slices/trips';

const STORED = { pages, plates, settings, entitlement, drafts, device, backup };

const slices = combineReducers({ ...STORED, session, lock, transfer });

const reducer = (state, action) =>
  writeFailed.match(action) ? { ...state, ...action.payload } : slices(state, action);

/**
 * Thunks receive `services`, `storage` and `until` as their extra argument.
 * The store is empty until `launch` has been dispatched. The returned `getState` gives the
 * committed state, so the UI never renders a pending write. Thunks' `getState` includes it.
 */
export function createStore(services) {
  const table = createRecordsTable(services.records.open);
  const blankState = combineReducers(STORED)(undefined, { type: 'blank' });
  const pageRevisions = createPageRevisions(services.newId);
  const engine = createEngine(table, blankState, pageRevisions);

  const until = (holds) =>
    new Promise((resolve) => {
      const check = () => {
        if (!holds(store.getState())) return;
        unsubscribe();
        resolve();
      };
      const unsubscribe = store.subscribe(check);
      check();
    });

  const storage = {
    table,
    engine,
    pageRevisions,
    /** Saves take turns, so each sees what is stored and can be undone alone. */
    inTurn: createQueue(),
    /** Paths put in place since launch. A sweep leaves them, as their records may be on the way. */
    claimed: new Set(),
    async load() {
      const report = await engine.load();
      persistor.persist();
      await until((state) => state._persist.rehydrated);
      return report;
    },
    async flush() {
      await persistor.flush();
      await engine.outcome();
      store.dispatch(writeFinished());
    },
  };

  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'logbook',
        storage: engine,
        whitelist: Object.keys(STORED),
        timeout: 0,
        serialize: false,
        deserialize: false,
      },
      reducer,
    ),
    // Both checks walk the whole logbook on every action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { ...services, storage, until } },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  const persistor = persistStore(store, { manualPersist: true });
  const mergeState = lruMemoize((state, committedSlices) => ({ ...state, ...committedSlices }));
  return { ...store, getState: () => mergeState(store.getState(), engine.getCommittedSlices()) };
}
