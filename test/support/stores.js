import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { factsToSign } from '../../src/rules/signedFacts';
import { attachFile } from '../../src/store/attachmentActions';
import { commit } from '../../src/store/commit';
import { createStore } from '../../src/store/createStore';
import { askBilling } from '../../src/store/entitlementActions';
import { namedPaths } from '../../src/store/fileActions';
import { saveSignature } from '../../src/store/handoverActions';
import { launch } from '../../src/store/launchActions';
import { toPages } from '../../src/store/pages';
import { selectTrip } from '../../src/store/selectors';
import { logbookReplaced } from '../../src/store/slices/shared';
import { saveTrip } from '../../src/store/tripActions';
import { createMemoryServices } from './memoryServices';
import { PLATE, tripValues } from './trips';

/** A new store on this phone's storage, as after a start of the app. */
export async function launchStore(services) {
  const store = createStore(services);
  await store.dispatch(launch());
  return store;
}

/** A new phone with the app open on a stored logbook. `overrides` are laid over its services. */
export async function openPhone({ pro = false, plates = [PLATE], trips = [], overrides } = {}) {
  const services = await createMemoryServices(overrides);
  const store = await launchStore(services);
  if (pro) await store.dispatch(askBilling('subscribe'));
  if (plates.length || trips.length) {
    await store.dispatch(commit(logbookReplaced({ pages: toPages(trips), plates, settings: {} })));
  }
  return { services, store };
}

export const tripsIn = (store) => store.getState().pages.flat();
export const tripIn = (store, id) => selectTrip(store.getState(), id);

/** Every row of the database, as text by key. */
export async function rowsOf(services) {
  const rows = await (await services.records.open()).getAllAsync('SELECT * FROM records');
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}

/** Changes the database behind the app's back. */
export const runSql = async (services, sql, params) =>
  (await services.records.open()).runAsync(sql, params);

/** The text in a kept file. */
export const textAt = async ({ files, handles }, path) => handles.textOf(await files.uriOf(path));

/** The paths that a record names and the phone does not have. */
export function missingFiles(store, services) {
  const kept = services.handles.keptPaths();
  return namedPaths(store.getState()).filter((path) => !kept.includes(path));
}

/** Saves a new trip as its form would, and resolves with its id. */
export async function startTrip(store, values, id = randomUUID()) {
  await store.dispatch(saveTrip(id, tripValues(values)));
  return id;
}

/** A file in the cache, as `pickFiles` gives it. */
export const pickOf = (services, { name = 'photo.jpg', content = name, ...rest } = {}) => ({
  uri: services.handles.put(content, name),
  name,
  mime: 'image/jpeg',
  source: 'file',
  ...rest,
});

/** Resolves with the attachment's id. */
export const attachPhoto = ({ store, services }, tripId, kind = 'departure', file = {}) =>
  store.dispatch(attachFile({ tripId, kind }, pickOf(services, file)));

/** The stored image holds the signer's name, so a test can tell two signatures' files apart. */
export const signTrip = (store, tripId, end = 'delivery', signerName = 'Test Receiver') =>
  store.dispatch(
    saveSignature(tripId, end, {
      signerName,
      facts: factsToSign(tripIn(store, tripId), end),
      png: Buffer.from(signerName).toString('base64'),
    }),
  );
