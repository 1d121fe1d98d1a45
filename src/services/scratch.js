import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const scratchRoot = () => new Directory(Paths.cache, 'scratch');
const foldersOfThisRun = new Set();
const lentUris = new Set();

/** A place in the cache for a file of exactly this name. Its own folder keeps namesakes apart. */
export function newScratchFile(name) {
  const folder = new Directory(scratchRoot(), randomUUID());
  folder.create({ intermediates: true });
  foldersOfThisRun.add(folder.name);
  return new File(folder, name.replace(/[\\/]/g, '_'));
}

/** Spares a file from `discard`, because another app may still be reading it. */
export function lendUntilNextLaunch(file) {
  lentUris.add(file.uri);
}

export async function discard(uri) {
  if (!uri.startsWith('file://')) return;
  // File resolves any ".." in the uri, so the checks come after it.
  const file = new File(uri);
  if (file.uri.startsWith(Paths.cache.uri) && !lentUris.has(file.uri) && file.exists) file.delete();
}

/** Leaves the rest of the cache alone: a photo from an interrupted camera may be waiting there. */
export async function clearScratch() {
  const root = scratchRoot();
  if (!root.exists) return;
  for (const entry of root.list()) {
    if (!foldersOfThisRun.has(entry.name)) entry.delete();
  }
}
