import { randomUUID } from 'node:crypto';
import { deleteTrip, dropDraft, keepDraft } from '../../src/store/tripActions';
import { interceptCalls } from '../support/faults';
import { launchStore, openPhone, startTrip, tripsIn } from '../support/stores';
import { makeTrip, makeTrips } from '../support/trips';

const NEW_TRIP_ID = randomUUID();
const STORED_TRIP = makeTrip();
const DRAFT = { startKm: '12o' };

const readStoredDrafts = async (services) => (await launchStore(services)).getState().drafts;

describe('a draft from before a restart', () => {
  let store;
  let services;

  beforeEach(async () => {
    ({ store, services } = await openPhone({ trips: makeTrips(4) }));
    await store.dispatch(keepDraft(NEW_TRIP_ID, DRAFT));
    store = await launchStore(services);
  });

  test('is loaded', () => {
    expect(store.getState().drafts).toEqual({ [NEW_TRIP_ID]: DRAFT });
  });

  test('does not count toward the free limit', async () => {
    await startTrip(store);
    expect(tripsIn(store)).toHaveLength(5);
  });

  test('is deleted when its trip is saved', async () => {
    await startTrip(store, {}, NEW_TRIP_ID);
    expect(await readStoredDrafts(services)).toEqual({});
  });

  test('is deleted by dropDraft', async () => {
    await store.dispatch(dropDraft(NEW_TRIP_ID));
    expect(await readStoredDrafts(services)).toEqual({});
  });
});

describe('a draft that is dispatched during a write', () => {
  /**
   * Runs `writeTrip(store)`, and dispatches a draft for `draftId` in the middle of its transaction.
   * With `writeError`, that transaction fails. Resolves with the drafts of the next launch.
   */
  async function keepDraftDuringWrite({ draftId, writeTrip, writeError }) {
    const { services } = await openPhone({ trips: [STORED_TRIP] });
    let draftPromise;
    const store = await launchStore(
      interceptCalls(services, (callName, runCall) => {
        if (callName !== 'INSERT page:0') return runCall();
        draftPromise = store.dispatch(keepDraft(draftId, DRAFT));
        return writeError ? Promise.reject(writeError) : runCall();
      }),
    );
    await Promise.allSettled([writeTrip(store)]);
    await expect(draftPromise).resolves.toBeUndefined();
    return readStoredDrafts(services);
  }

  test.each([
    ['creates', NEW_TRIP_ID, (store) => startTrip(store, {}, NEW_TRIP_ID)],
    ['updates', STORED_TRIP.id, (store) => startTrip(store, {}, STORED_TRIP.id)],
    ['deletes', STORED_TRIP.id, (store) => store.dispatch(deleteTrip(STORED_TRIP.id))],
  ])('is skipped when the write %s its trip', async (_operation, draftId, writeTrip) => {
    expect(await keepDraftDuringWrite({ draftId, writeTrip })).toEqual({});
  });

  test('is stored when the write saves another trip', async () => {
    const drafts = await keepDraftDuringWrite({ draftId: STORED_TRIP.id, writeTrip: startTrip });
    expect(drafts).toEqual({ [STORED_TRIP.id]: DRAFT });
  });

  test.each([
    ['create', NEW_TRIP_ID],
    ['update', STORED_TRIP.id],
  ])('is stored when the write fails to %s its trip', async (_operation, draftId) => {
    const drafts = await keepDraftDuringWrite({
      draftId,
      writeTrip: (store) => startTrip(store, {}, draftId),
      writeError: new Error('SQLITE_FULL'),
    });
    expect(drafts).toEqual({ [draftId]: DRAFT });
  });
});
