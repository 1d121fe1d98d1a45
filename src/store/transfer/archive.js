import { Refusal } from '../../rules/refusal';
import {
  damagedCopy,
  INDEX,
  isInSnapshot,
  isJson,
  notALogbook,
  showName,
} from '../../rules/snapshot';
import { ARCHIVE_LIMITS, createLimitCheck, tooManyEntries } from './archiveLimits';
import { createProgress } from './progress';
import { readDirectory, readEntry } from './zipReader';
import { createZipWriter } from './zipWriter';

// A snapshot as one ZIP file.

// Photos and PDFs are compressed already.
const LEVELS = { json: 1, file: 0 };
// A Mac adds an entry of its own for each file and folder.
const MOST_ENTRIES = 3 * ARCHIVE_LIMITS.entries;
const LEAVES_FOLDER = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export async function writeArchive(writer, { names, read }, progress) {
  const zip = createZipWriter(writer);
  const checkLimits = createLimitCheck();
  progress.start(names.length);
  for (const name of names) {
    const bytes = await read(name);
    if (bytes) {
      checkLimits(name, bytes.length);
      await zip.add(name, bytes, isJson(name) ? LEVELS.json : LEVELS.file);
    }
    await progress.step();
  }
  await zip.end();
  progress.finish();
}

async function allEntries(reader) {
  const pace = createProgress();
  const entries = [];
  await readDirectory(reader, (entry) => {
    if (LEAVES_FOLDER.test(entry.name)) {
      throw new Refusal(`This ZIP file has a path that leaves its folder: ${showName(entry.name)}`);
    }
    if (entries.push(entry) > MOST_ENTRIES) throw tooManyEntries();
    return pace.step();
  });
  return entries;
}

/** The snapshot's entries by name. It is the folder with the index, however deep that is wrapped. */
export async function listArchive(reader) {
  const all = await allEntries(reader);
  const indexes = all.filter(({ name }) => `/${name}`.endsWith(`/${INDEX}`));
  if (indexes.length === 0) throw notALogbook();
  if (indexes.length > 1) {
    throw new Refusal('This ZIP file holds more than one logbook. Zip each one on its own.');
  }

  const folder = indexes[0].name.slice(0, -INDEX.length);
  const checkLimits = createLimitCheck();
  const entries = new Map();
  for (const entry of all) {
    const name = entry.name.slice(folder.length);
    if (!entry.name.startsWith(folder) || !isInSnapshot(name)) continue;
    if (entries.has(name)) throw damagedCopy(`it holds ${showName(name)} twice`);
    checkLimits(name, entry.size);
    entries.set(name, entry);
  }
  return entries;
}

/** The snapshot's `read`, over the entries that `listArchive` gave. */
export const readFrom = (reader, entries) => async (name) =>
  entries.has(name) ? readEntry(reader, entries.get(name)) : null;
