import { strToU8 } from 'fflate';
import * as z from 'zod/mini';
import { pathsOf } from './attachments';
import { FORMAT_VERSION, plateRecord, settingsRecord, tripRecord } from './records';
import { Refusal } from './refusal';
import { shortened } from './text';
import { referenceOf } from './trips';

// A snapshot is the logbook as one folder: an index, the trips in parts, and the files. A backup
// and an export both hold one, and the checks here run when it is written and when it is read.

export const INDEX = 'logbook.json';

const APP = 'haulnote';

export const isJson = (name) => name === INDEX || name.startsWith('trips/');
export const isInSnapshot = (name) => isJson(name) || name.startsWith('files/');

/** `revision` gives a changed part a new name, so a backup can tell which ones it lacks. */
export const formatPartName = (pageIndex, revision) =>
  `trips/${String(pageIndex + 1).padStart(4, '0')}-${revision}.json`;

export const notALogbook = () =>
  new Refusal("This isn't a Haulnote logbook. Choose a ZIP file that Haulnote exported.");

export const damagedCopy = (cause) => new Refusal(`This copy of the logbook is damaged: ${cause}.`);

export const showName = (name) => shortened(name, 80);

export const encodeJson = (value) => strToU8(JSON.stringify(value));

export function decodeJson(name, bytes) {
  if (!bytes) throw damagedCopy(`${name} is missing`);
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw damagedCopy(`${name} isn't JSON in UTF-8`);
  }
}

function checked(schema, value, subject) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const field = showName(error.issues[0].path.join('.'));
  throw new Refusal(`${subject()} isn't a valid record${field && `: check ${field}`}.`);
}

const indexRecord = z.object({
  plates: z.array(plateRecord),
  settings: settingsRecord,
  parts: z
    .array(z.string().check(z.regex(/^trips\/[\w-]{1,64}\.json$/)))
    .check(z.refine((names) => new Set(names).size === names.length)),
  fileCount: z.int().check(z.gte(0)),
});

export function checkedIndex(index) {
  if (index?.app !== APP) throw notALogbook();
  if (Number.isInteger(index.format) && index.format > FORMAT_VERSION) {
    throw new Refusal('This logbook comes from a newer version of Haulnote. Update the app first.');
  }
  if (index.format !== FORMAT_VERSION) throw damagedCopy('its format version is unreadable');
  return checked(indexRecord, index, () => "The logbook's index");
}

/** The check also strips the settings that belong to one phone. */
export function newIndex(content) {
  const header = { app: APP, format: FORMAT_VERSION };
  return { ...header, ...checkedIndex({ ...header, ...content }) };
}

export function checkedTrips(name, trips) {
  if (!Array.isArray(trips)) throw damagedCopy(`${name} isn't a list of trips`);
  return trips.map((trip) =>
    checked(tripRecord, trip, () =>
      typeof trip?.id === 'string' ? `Trip ${referenceOf(trip)}` : `A trip in ${name}`,
    ),
  );
}

export const sharedFile = () => new Refusal('Two records in this logbook name the same file.');

/**
 * `checkUnique(trips)` refuses an id or a file that an earlier record already has. `paths` is the Set
 * of the files that the records checked so far reference.
 */
export function createUniquenessCheck({ plates, settings }) {
  const ids = new Set();
  const paths = new Set([settings.logoPath].filter(Boolean));

  function claimId({ id }) {
    if (ids.has(id)) throw new Refusal(`Two records in this logbook have the id ${id}.`);
    ids.add(id);
  }

  function checkTrip(trip) {
    const signatures = Object.values(trip.handover).flatMap(({ signature }) => signature ?? []);
    const owned = [...trip.attachments, ...signatures];
    [trip, ...owned].forEach(claimId);
    if (owned.some(({ tripId }) => tripId !== trip.id)) {
      throw new Refusal(`Trip ${referenceOf(trip)} holds a file of another trip.`);
    }
    for (const path of pathsOf(trip)) {
      if (paths.has(path)) throw sharedFile();
      paths.add(path);
    }
  }

  plates.forEach(claimId);
  return { checkUnique: (trips) => trips.forEach(checkTrip), paths };
}
