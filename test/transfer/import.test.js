import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate, ZipPassThrough, zipSync } from 'fflate';
import { LIMITS } from '../../src/rules/limits';
import { Refusal } from '../../src/rules/refusal';
import { applyImport, cancelImport, inspectImport } from '../../src/store/transfer/importActions';
import { attachPhoto, rowsOf, tripsIn } from '../support/stores';
import {
  exportOf,
  importInto,
  inspect,
  logbookOf,
  newPhone,
  relaunch,
  samplePhone,
} from './phones';

const INDEX = 'logbook.json';
const JUNK = strToU8('junk');

let original;
let zip;
let entries;
let part;
let photo;

beforeAll(async () => {
  const phone = await samplePhone({ count: 4 });
  const document = { name: 'cmr.docx', mime: 'application/zip', content: zipSync({ a: JUNK }) };
  await attachPhoto(phone, tripsIn(phone.store).at(-1).id, 'waybill', document);
  original = logbookOf(phone);
  zip = await exportOf(phone);
  entries = unzipSync(zip);
  [part] = jsonOf(INDEX).parts;
  photo = original.trips[0].attachments[0].localPath;
});

const jsonOf = (name) => JSON.parse(strFromU8(entries[name]));

/** Zips [name, bytes] pairs with their lengths after the data, as a Mac does. */
function streamed(pairs, Entry = ZipDeflate) {
  const chunks = [];
  const archive = new Zip((_, chunk) => chunks.push(chunk));
  for (const [name, bytes] of pairs) {
    const entry = new Entry(name);
    archive.add(entry);
    entry.push(bytes, true);
  }
  archive.end();
  return Buffer.concat(chunks);
}

const renamed = (rename) => Object.entries(entries).map(([name, bytes]) => [rename(name), bytes]);

function zipWith(changes, level = 0) {
  const pairs = Object.entries({ ...entries, ...changes }).filter(([, bytes]) => bytes);
  return Buffer.from(zipSync(Object.fromEntries(pairs), { level }));
}

function edited(name, edit) {
  const json = jsonOf(name);
  edit(json);
  return zipWith({ [name]: strToU8(JSON.stringify(json)) });
}

const withIndex = (values) => edited(INDEX, (index) => Object.assign(index, values));
const withTrip = (values) => edited(part, ([trip]) => Object.assign(trip, values));
const withAttachment = (values) =>
  edited(part, (trips) => Object.assign(trips[1].attachments[0], values));

/** Overwrites bytes at a place in the directory's record of an entry. */
function patched(archive, name, place, bytes) {
  archive.set(bytes, archive.lastIndexOf(name) - 46 + place);
  return archive;
}

async function expectUntouched({ services }) {
  const { keptPaths, temporaryUris } = services.handles;
  expect([await rowsOf(services), keptPaths(), temporaryUris()]).toEqual([{}, [], []]);
}

/** A refusal with a cause would be an error that no check foresaw. */
function expectForeseen(error) {
  expect(error).toBeInstanceOf(Refusal);
  expect(error.cause).toBeUndefined();
}

test('it says what it will add before it does, and backing out changes nothing', async () => {
  const phone = await newPhone();
  expect(await phone.store.dispatch(inspectImport())).toBeNull();
  await phone.store.dispatch(cancelImport(await inspect(phone, zip)));
  await expectUntouched(phone);

  const inspected = await inspect(phone, zip);
  const files = Object.keys(original.files).length;
  expect(inspected.summary).toMatchObject({ newTrips: 4, newPlates: 2, files });
  const onProgress = jest.fn();
  const summary = await phone.store.dispatch(applyImport(inspected, { onProgress }));
  expect(summary).toEqual(inspected.summary);
  expect(onProgress).toHaveBeenLastCalledWith(files, files);
  expect(phone.services.handles.temporaryUris()).toEqual([]);
});

test.each(
  Object.entries({
    'by a Mac': () =>
      streamed([
        ['Łódź/', new Uint8Array()],
        ['Łódź/files/', new Uint8Array()],
        ['Łódź/files/.DS_Store', JUNK],
        ...renamed((name) => `Łódź/${name}`),
        ...renamed((name) => `__MACOSX/Łódź/${name.replace(/[^/]+$/, '._$&')}`),
      ]),
    'by Windows, with backslashes': () =>
      zipSync(Object.fromEntries(renamed((name) => `A/B/${name}`.replaceAll('/', '\\')))),
    'without compression': () => streamed(Object.entries(entries), ZipPassThrough),
    'after Notepad added a byte order mark': () =>
      zipWith({ [INDEX]: strToU8(`\ufeff${strFromU8(entries[INDEX])}\r\n`) }),
  }),
)('an export imports when zipped again %s', async (_, make) => {
  const phone = await newPhone();
  await importInto(phone, make());
  expect(logbookOf(phone)).toEqual(original);
  expect(phone.services.handles.keptPaths()).toEqual(Object.keys(original.files).sort());
});

test.each([
  ['an empty file', () => '', "isn't a Haulnote logbook"],
  ['a PDF', () => '%PDF-1.4'.repeat(20), "isn't a Haulnote logbook"],
  ['another ZIP', () => zipSync({ 'a.txt': JUNK }), "isn't a Haulnote logbook"],
  ["another app's logbook", () => withIndex({ app: 'other' }), "isn't a Haulnote logbook"],
  ['half a file', () => zip.slice(0, zip.length >> 1), 'cut off'],
  ['a file without its last byte', () => zip.slice(0, -1), 'cut off'],
  ['a newer format', () => withIndex({ format: 2, plates: 'new' }), 'newer version'],
  ['a password', () => patched(zipWith({}), INDEX, 8, [1]), 'has a password'],
  ['bzip2', () => patched(zipWith({}), INDEX, 10, [12]), "compression isn't supported"],
  ...['../a', 'files\\..\\..\\a', '/a', 'C:\\a'].map((name) => [
    `the entry ${name}`,
    () => zipWith({ [name]: JUNK }),
    'leaves its folder',
  ]),
  ['a record with a path outside', () => withAttachment({ localPath: '../a.db' }), 'localPath'],
  ['two logbooks', () => zipWith({ [`old/${INDEX}`]: JUNK }), 'more than one logbook'],
  ['an entry twice', () => streamed([...Object.entries(entries), [photo, JUNK]]), 'twice'],
  ['a missing part', () => zipWith({ [part]: null }), 'is missing'],
  ['text that is not UTF-8', () => zipWith({ [part]: Uint8Array.of(34, 0xf3, 34) }), 'UTF-8'],
  ['an end before the start', () => withTrip({ endKm: 0 }), "isn't a valid record"],
  ['a trip twice', () => edited(part, (trips) => trips.push(trips[0])), 'have the id'],
  ['a shared file', () => withAttachment({ localPath: photo }), 'the same file'],
  ["another trip's file", () => withAttachment({ tripId: randomUUID() }), 'of another trip'],
  ['a changed photo', () => patched(zipWith({}), photo, 16, [1, 2, 3, 4]), 'has changed'],
  [
    'a file past the limit',
    () => zipWith({ [photo]: new Uint8Array(LIMITS.fileBytes + 1) }),
    'The limit is 15 MB',
  ],
  [
    'a file that is larger than it says',
    () => patched(zipWith({ [photo]: new Uint8Array(2 ** 20) }, 1), photo, 24, [9, 0, 0, 0]),
    'has changed',
  ],
])('it refuses %s, and changes nothing', async (_, make, words) => {
  const phone = await newPhone();
  await expect(inspect(phone, make())).rejects.toThrow(words);
  await expectUntouched(phone);
});

test('it refuses a record that names the file of another one on this phone', async () => {
  const phone = await newPhone();
  await importInto(phone, zip);
  await expect(inspect(phone, withAttachment({ id: randomUUID() }))).rejects.toThrow('same file');
});

describe('random input', () => {
  const SEEDED = { seed: 7, numRuns: 200 };

  test('bytes are refused', async () => {
    const phone = await newPhone();
    const refused = fc.asyncProperty(fc.uint8Array({ size: 'medium' }), fc.nat(200), (bytes, n) =>
      inspect(phone, Buffer.concat([bytes, zip.slice(zip.length - n)]))
        .catch((error) => error)
        .then(expectForeseen),
    );
    await fc.assert(refused, SEEDED);
    await expectUntouched(phone);
  });

  test('a changed byte is refused, or alters nothing that is imported', async () => {
    const place = fc.noBias(fc.nat(zip.length - 1));
    const harmless = fc.asyncProperty(place, fc.integer({ min: 1, max: 255 }), async (at, bits) => {
      const phone = await newPhone();
      const mutated = zip.map((byte, i) => (i === at ? byte ^ bits : byte));
      const [{ value: summary, reason }] = await Promise.allSettled([importInto(phone, mutated)]);
      if (!summary) {
        expectForeseen(reason);
        return expectUntouched(phone);
      }
      // A file whose name was hit is not found, and is reported as missing.
      const imported = logbookOf(phone);
      const lost = Object.entries(imported.files).filter(([, content]) => content === null);
      expect(lost).toHaveLength(summary.missingFiles);
      const files = { ...original.files, ...Object.fromEntries(lost) };
      expect(imported).toEqual({ ...original, files });
    });
    await fc.assert(harmless, SEEDED);
  });

  test('a changed value is refused, or gives a logbook that opens and exports', async () => {
    const placesIn = (node) =>
      node && typeof node === 'object'
        ? Object.keys(node).flatMap((key) => [{ node, key }, ...placesIn(node[key])])
        : [];
    const change = [
      fc.constantFrom(INDEX, part),
      fc.noBias(fc.nat()),
      fc.jsonValue({ maxDepth: 1 }),
    ];
    const harmless = fc.asyncProperty(...change, async (name, pick, value) => {
      const phone = await newPhone();
      const mutated = edited(name, (json) => {
        const places = placesIn(json);
        const { node, key } = places[pick % places.length];
        node[key] = value;
      });
      const [{ reason }] = await Promise.allSettled([importInto(phone, mutated)]);
      if (reason) {
        expectForeseen(reason);
        return expectUntouched(phone);
      }
      const later = await relaunch(phone);
      expect(later.store.getState().session).toMatchObject({ status: 'ready', damaged: 0 });
      await exportOf(later);
    });
    await fc.assert(harmless, SEEDED);
  });
});
