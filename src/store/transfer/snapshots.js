import {
  checkedIndex,
  checkedTrips,
  createUniquenessCheck,
  decodeJson,
  encodeJson,
  formatPartName,
  INDEX,
  newIndex,
} from '../../rules/snapshot';
import { forEachInTimeSlices } from '../queries/timeSlices';
import { keptBytes } from './bytes';

/** A logbook as the `names` of a folder's entries. Each is made only when it is `read`. */
export async function takeSnapshot(logbook, files, { getRevision }) {
  const { pages, plates, settings } = logbook;
  const { checkUnique, paths } = createUniquenessCheck(logbook);
  const parts = new Map();
  await forEachInTimeSlices(pages.entries(), ([pageIndex, page]) => {
    checkUnique(page);
    if (page.length) parts.set(formatPartName(pageIndex, getRevision(page)), page);
  });
  const index = newIndex({ plates, settings, parts: [...parts.keys()], fileCount: paths.size });

  return {
    names: [INDEX, ...index.parts, ...paths],
    async read(name) {
      if (name === INDEX) return encodeJson(index);
      if (parts.has(name)) return encodeJson(checkedTrips(name, parts.get(name)));
      return keptBytes(files, name);
    },
  };
}

/**
 * The checked { trips, plates, settings } of a snapshot, and the Set of file `paths` that they
 * reference. `progress` keeps room for those files.
 */
export async function readRecords(read, progress) {
  const readJson = async (name) => decodeJson(name, await read(name));
  const { plates, settings, parts, fileCount } = checkedIndex(await readJson(INDEX));
  const { checkUnique, paths } = createUniquenessCheck({ plates, settings });
  const pages = [];
  progress.start(parts.length + fileCount);
  for (const name of parts) {
    const trips = checkedTrips(name, await readJson(name));
    checkUnique(trips);
    pages.push(trips);
    await progress.step();
  }
  return { trips: pages.flat(), plates, settings, paths };
}
