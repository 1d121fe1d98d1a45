import { Buffer } from 'node:buffer';
import * as fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { saveSettings } from '../../src/store/settingsActions';
import { listArchive, readFrom } from '../../src/store/transfer/archive';
import { ARCHIVE_LIMITS, createLimitCheck } from '../../src/store/transfer/archiveLimits';
import { selectLastExportAt } from '../../src/store/transfer/status';
import { createZipWriter } from '../../src/store/transfer/zipWriter';
import { createMemoryFiles } from '../support/memoryFiles';
import { attachPhoto, rowsOf, startTrip } from '../support/stores';
import { makeTrip } from '../support/trips';
import {
  exportOf,
  importInto,
  logbookOf,
  newPhone,
  NOTHING_NEW,
  relaunch,
  samplePhone,
} from './phones';

const bytes = fc.uint8Array({ minLength: 1, maxLength: 2000 });
const documents = fc.oneof(
  bytes,
  bytes.map((pattern) => Buffer.alloc(150000, pattern)),
  // Such as a .docx, whose bytes hold every ZIP signature.
  bytes.map((content) => zipSync({ 'logbook.json': content }, { level: 0 })),
);

test('export, then import into an empty app, gives an equal logbook', async () => {
  const logbooks = fc.record({
    count: fc.integer({ min: 0, max: 70 }),
    seed: fc.nat(),
    notes: fc.string({ unit: 'binary' }),
    unit: fc.constantFrom('km', 'mi'),
    contents: fc.array(documents, { maxLength: 3 }),
  });
  const survives = fc.asyncProperty(logbooks, async ({ notes, unit, contents, ...sample }) => {
    const phone = await samplePhone(sample);
    const { store } = phone;
    await store.dispatch(saveSettings({ unit }));
    const id = await startTrip(store, { plateId: store.getState().plates[0].id, notes });
    for (const content of contents) {
      await attachPhoto(phone, id, 'waybill', { name: 'a.zip', mime: 'application/zip', content });
    }
    const zip = await exportOf(phone);

    const empty = await newPhone();
    await importInto(empty, zip);
    expect(logbookOf(await relaunch(empty))).toEqual(logbookOf(phone));
    const rows = await rowsOf(empty.services);
    expect(await importInto(empty, zip)).toEqual(NOTHING_NEW);
    expect(await rowsOf(empty.services)).toEqual(rows);
  });
  await fc.assert(survives, { seed: 11, numRuns: 15 });
});

test('the free tier exports under a name with the date, and the time is kept', async () => {
  const phone = await newPhone();
  expect(selectLastExportAt(phone.store.getState())).toBeNull();
  const index = JSON.parse(Buffer.from(unzipSync(await exportOf(phone))['logbook.json']));
  const at = selectLastExportAt((await relaunch(phone)).store.getState());
  expect(phone.services.handles.shared).toMatchObject([
    { name: `Haulnote_logbook_${at.slice(0, 10)}.zip`, mime: 'application/zip' },
  ]);
  expect(index).toEqual({
    app: 'haulnote',
    format: 1,
    plates: [],
    settings: { companyName: null, logoPath: null, unit: 'km', weeklyTargetKm: 0 },
    parts: [],
    fileCount: 0,
  });
});

test('a missing file stops neither export nor import, and a later import brings it', async () => {
  const phone = await samplePhone({ count: 2 });
  const [original, whole] = [logbookOf(phone), await exportOf(phone)];
  await phone.services.files.remove(original.settings.logoPath);
  const other = await newPhone();
  expect(await importInto(other, await exportOf(phone))).toMatchObject({ missingFiles: 1 });
  const { changes } = other.store.getState().backup;
  expect(await importInto(other, whole)).toEqual({ ...NOTHING_NEW, files: 1 });
  expect(logbookOf(other)).toEqual(original);
  expect(other.store.getState().backup.changes).toBeGreaterThan(changes);
});

test('an export that import would refuse is not made', async () => {
  const phone = await newPhone({ trips: [makeTrip({ startKm: 1.5 })] });
  await expect(exportOf(phone)).rejects.toThrow(/^Trip \w{6} isn't a valid record: check startKm/);
  const { shared, temporaryUris } = phone.services.handles;
  expect([shared, temporaryUris()]).toEqual([[], []]);
  expect(selectLastExportAt(phone.store.getState())).toBeNull();
});

test('an archive of more than 65,535 entries reads back', async () => {
  const { files } = createMemoryFiles();
  const writer = await files.openScratch('many.zip');
  const zip = createZipWriter(writer);
  for (let n = 0; n < 66000; n += 1) await zip.add(`files/${n}.jpg`, Uint8Array.of(n), 0);
  await zip.add('logbook.json', Uint8Array.of(7), 0);
  await zip.end();

  const reader = await files.openReader(await writer.close());
  const entries = await listArchive(reader);
  expect(entries.size).toBe(66001);
  expect([...(await readFrom(reader, entries)('logbook.json'))]).toEqual([7]);
});

test.each([
  ['files', 'files/a.jpg', 1, ARCHIVE_LIMITS.entries],
  ['MB of records', 'trips/a.json', 2 ** 20, ARCHIVE_LIMITS.allJsonBytes / 2 ** 20],
  ['GB', 'files/a.jpg', 2 ** 23, ARCHIVE_LIMITS.allBytes / 2 ** 23],
])('an archive holds only so many %s', (words, name, size, count) => {
  const check = createLimitCheck();
  for (let n = 0; n < count; n += 1) check(name, size);
  expect(() => check(name, size)).toThrow(words);
});
