import { namedPaths } from '../fileActions';
import { forEachInTimeSlices } from './timeSlices';

/** Calls `callback(path)` for each of the logbook's `namedPaths`, in time slices. */
export async function forEachNamedPath({ pages, settings }, callback) {
  for (const path of namedPaths({ pages: [], settings })) callback(path);
  await forEachInTimeSlices(pages, (page) => {
    for (const path of namedPaths({ pages: [page], settings: {} })) callback(path);
  });
}

/** Resolves with the logbook's `namedPaths` as a Set, built in time slices. */
export async function collectNamedPaths(logbook) {
  const paths = new Set();
  await forEachNamedPath(logbook, (path) => paths.add(path));
  return paths;
}
