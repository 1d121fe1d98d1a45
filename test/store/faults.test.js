import { randomUUID } from 'node:crypto';
import { Refusal } from '../../src/rules/refusal';
import { attachFile, deleteAttachment, saveReceipt } from '../../src/store/attachmentActions';
import { namedPaths } from '../../src/store/fileActions';
import { addMark } from '../../src/store/handoverActions';
import { tidyUp } from '../../src/store/launchActions';
import { savePlate } from '../../src/store/plateActions';
import { chooseLogo, removeLogo } from '../../src/store/settingsActions';
import { closeTrip, deleteTrip, keepDraft } from '../../src/store/tripActions';
import { breakAtEachCall } from '../support/faults';
import {
  attachPhoto,
  launchStore,
  missingFiles,
  openPhone,
  pickOf,
  signTrip,
  startTrip,
} from '../support/stores';
import { cars, chassisNumber, makeTrip } from '../support/trips';

const [TRIP, NEW_TRIP, MARK, NEW_MARK] = Array.from({ length: 4 }, () => randomUUID());
const CAR = chassisNumber(1);

function pickLogo({ store, services }, content) {
  services.handles.queuePick('library', [{ name: 'logo.png', content }]);
  return store.dispatch(chooseLogo());
}

/** The logbook with each file's content in place of its path, and no ids or times made on the way. */
function contentOf(store, { handles }) {
  const { pages, plates, settings, drafts } = store.getState();
  const text = JSON.stringify({ pages, plates, settings, drafts }, (key, value) => {
    if (/^(id|at|createdAt|updatedAt|signedAt)$/.test(key)) return undefined;
    if (key === 'photoIds') return value.length;
    return key.endsWith('Path') && value ? handles.textOf(`memory://documents/${value}`) : value;
  });
  return JSON.parse(text);
}

async function arrange() {
  const phone = await openPhone({ pro: true, trips: [makeTrip({ id: TRIP, ...cars(2) })] });
  const { store, services } = phone;
  const photoId = await attachPhoto(phone, TRIP);
  const receiptId = await attachPhoto(phone, TRIP, 'receipt', { name: 'toll.jpg' });
  await store.dispatch(addMark(TRIP, 'loading', CAR, { id: MARK, part: 'roof', kind: 'dent' }));
  await signTrip(store, TRIP, 'loading', 'First Sender');
  await pickLogo(phone, 'first logo');
  await store.dispatch(keepDraft(NEW_TRIP, { loadingPoint: 'Bur' }));
  return { services, photoId, receiptId, before: contentOf(store, services) };
}

const ACTIONS = {
  'saving a new trip': (store) => startTrip(store, {}, NEW_TRIP),
  'editing a trip': (store) => startTrip(store, { ...cars(3), deliveryPoint: 'Koper' }, TRIP),
  'closing a trip': (store) =>
    store.dispatch(closeTrip(TRIP, { endKm: 1330, endAt: '2027-03-29T18:00:00+03:00' })),
  'attaching a photo': (store, { services }) =>
    attachPhoto({ store, services }, TRIP, 'arrival', { name: 'ramp.jpg' }),
  'attaching a document': (store, { services }) =>
    attachPhoto({ store, services }, TRIP, 'waybill', { name: 'cmr.pdf', mime: 'application/pdf' }),
  'attaching a photo to a mark': (store, { services }) =>
    store.dispatch(attachFile({ tripId: TRIP, kind: 'departure', markId: MARK }, pickOf(services))),
  "saving a receipt's amount": (store, { receiptId }) =>
    store.dispatch(saveReceipt(TRIP, receiptId, { amount: '12.50', currency: 'EUR' })),
  'marking damage': (store) =>
    store.dispatch(addMark(TRIP, 'delivery', CAR, { id: NEW_MARK, part: 'boot', kind: 'chip' })),
  signing: (store) => signTrip(store, TRIP),
  'replacing a signature': (store) => signTrip(store, TRIP, 'loading', 'Second Sender'),
  'replacing the logo': (store, { services }) => pickLogo({ store, services }, 'second logo'),
  'removing the logo': (store) => store.dispatch(removeLogo()),
  'saving a plate': (store) =>
    store.dispatch(savePlate({ plate: 'ZZ99', category: 'FOOD', isDefault: true })),
  'deleting a photo': (store, { photoId }) => store.dispatch(deleteAttachment(TRIP, photoId)),
  'deleting a trip': (store) => store.dispatch(deleteTrip(TRIP)),
};

test.each(Object.entries(ACTIONS))('%s is all or nothing, wherever it breaks', async (_, act) => {
  const unbroken = await arrange();
  const finished = await launchStore(unbroken.services);
  await act(finished, unbroken);
  const after = contentOf(finished, unbroken.services);
  expect(after).not.toEqual(unbroken.before);

  async function check(trial) {
    const { outcome, error, store, relaunched, services, before } = trial;
    expect(relaunched.getState().session).toMatchObject({ status: 'ready', damaged: 0 });
    expect(missingFiles(relaunched, services)).toEqual([]);
    const allowed = { confirmed: [after], rejected: [before], stopped: [before, after] }[outcome];
    expect(allowed).toContainEqual(contentOf(relaunched, services));
    if (outcome !== 'stopped') expect([contentOf(store, services)]).toEqual(allowed);

    if (outcome === 'rejected') {
      expect(error).toBeInstanceOf(Refusal);
      expect(error.canRetry).toBe(true);
      await act(store, trial);
      expect(contentOf(await launchStore(services), services)).toEqual(after);
    }

    const later = await launchStore(services);
    await later.dispatch(tidyUp());
    expect(services.handles.keptPaths()).toEqual(namedPaths(later.getState()).sort());
  }

  const { calls } = await breakAtEachCall({ arrange, act, check });
  expect(calls.filter((call) => call === 'COMMIT')).toHaveLength(1);
});
