import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import { sampleLogbook } from '../../dev/sample/sampleLogbook';
import { createBackupStandIn } from '../../dev/standIns/backupStore';
import { commit } from '../../src/store/commit';
import { namedPaths } from '../../src/store/fileActions';
import { settingsChanged } from '../../src/store/slices/settings';
import { restoreBackup } from '../../src/store/transfer/backupActions';
import { exportLogbook } from '../../src/store/transfer/exportActions';
import { applyImport, inspectImport } from '../../src/store/transfer/importActions';
import { createMemoryFiles } from '../support/memoryFiles';
import { launchStore, openPhone } from '../support/stores';

export const NOTHING_NEW = {
  newTrips: 0,
  updatedTrips: 0,
  newPlates: 0,
  files: 0,
  missingFiles: 0,
  settings: 0,
};

/** A cloud account, with storage of its own. */
export function createCloud() {
  const { files, disk } = createMemoryFiles();
  return { files, disk, connect: () => createBackupStandIn(files) };
}

export const newPhone = ({ cloud, ...options } = {}) =>
  openPhone({ plates: [], overrides: { backupStore: cloud?.connect() }, ...options });

export const relaunch = async ({ services }) => ({ services, store: await launchStore(services) });

/** A Pro phone with a sample logbook, each of whose files has bytes of its own. */
export async function samplePhone({ count, seed = 1, cloud }) {
  const { settings, ...records } = sampleLogbook({ count, seed, now: Date.UTC(2026, 2, 31, 12) });
  const phone = await newPhone({ cloud, pro: true, ...records });
  await phone.store.dispatch(commit(settingsChanged(settings)));
  for (const path of namedPaths(phone.store.getState())) {
    const uri = phone.services.handles.put(createHash('sha512').update(path).digest());
    await phone.services.files.keep(uri, path);
  }
  return phone;
}

/** All that a copy must hold, with the bytes of every file that a record names, or null. */
export function logbookOf({ store, services: { handles } }) {
  const { pages, plates, settings } = store.getState();
  const { companyName, logoPath, weeklyTargetKm, unit } = settings;
  const kept = new Set(handles.keptPaths());
  const contentOf = (path) =>
    kept.has(path)
      ? Buffer.from(handles.bytesOf(`memory://documents/${path}`)).toString('base64')
      : null;
  return {
    trips: pages.flat(),
    plates,
    settings: { companyName, logoPath, weeklyTargetKm, unit },
    files: Object.fromEntries(namedPaths({ pages, settings }).map((p) => [p, contentOf(p)])),
  };
}

/** What a new phone gets out of a backup. */
export async function logbookIn(cloud) {
  const phone = await newPhone({ cloud });
  await phone.store.dispatch(restoreBackup());
  return logbookOf(phone);
}

export async function exportOf({ store, services }) {
  await store.dispatch(exportLogbook());
  return services.handles.shared.at(-1).bytes;
}

export function inspect({ store, services }, content, options) {
  services.handles.queuePick('documents', [{ name: 'in.zip', mime: 'application/zip', content }]);
  return store.dispatch(inspectImport(options));
}

export const importInto = async (phone, content) =>
  phone.store.dispatch(applyImport(await inspect(phone, content)));
