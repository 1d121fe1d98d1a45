import { Buffer } from 'node:buffer';
import * as fc from 'fast-check';
import { Unzip, UnzipInflate, unzipSync, zipSync } from 'fflate';
import { STORED } from '../../src/store/transfer/zipFormat';
import { readDirectory } from '../../src/store/transfer/zipReader';
import {
  encodeDirectoryEntry,
  encodeEndRecords,
  encodeLocalHeader,
} from '../../src/store/transfer/zipRecords';
import { createZipWriter } from '../../src/store/transfer/zipWriter';

const ENTRY = {
  name: 'files/a.jpg',
  method: STORED,
  modifiedAt: new Date(2027, 2, 29, 11, 5, 30),
  crc: 0xfedcba98,
  size: 7,
  packedSize: 7,
  offset: 0,
};

async function writeZip(bytesByName, level) {
  const chunks = [];
  const zip = createZipWriter({ write: async (bytes) => chunks.push(bytes) });
  for (const [name, bytes] of Object.entries(bytesByName)) await zip.add(name, bytes, level);
  await zip.end();
  return new Uint8Array(Buffer.concat(chunks));
}

test('fflate reads back any entries, stored or deflated', async () => {
  const names = fc.constantFrom('logbook.json', 'files/a.jpg', 'files/Łódź.pdf');
  const archives = fc.dictionary(names, fc.uint8Array({ maxLength: 500 }));
  const property = fc.asyncProperty(archives, fc.constantFrom(0, 1), async (bytesByName, level) => {
    expect(unzipSync(await writeZip(bytesByName, level))).toEqual(bytesByName);
  });
  await fc.assert(property, { seed: 5, numRuns: 50 });
});

test('a streaming reader does not mistake a stored ZIP for further entries', async () => {
  const attachedZip = zipSync({ 'inner.txt': Uint8Array.of(1) }, { level: 0 });
  const names = [];
  const unzip = new Unzip((file) => names.push(file.name));
  unzip.register(UnzipInflate);
  unzip.push(await writeZip({ 'a.zip': attachedZip, 'b.jpg': Uint8Array.of(2) }, 0), true);
  expect(names).toEqual(['a.zip', 'b.jpg']);
});

test.each([65535, 65536])('fflate finds all of %i entries', async (entryCount) => {
  const entries = Array.from({ length: entryCount }, (_, index) => [
    `${index}.jpg`,
    Uint8Array.of(1),
  ]);
  const zip = await writeZip(Object.fromEntries(entries), 0);
  expect(Object.keys(unzipSync(zip))).toHaveLength(entryCount);
});

test.each([2 ** 32 - 2, 2 ** 32 - 1, 2 ** 32, 2 ** 39])(
  'the offset %i reads back',
  async (offset) => {
    const directory = encodeDirectoryEntry({ ...ENTRY, offset });
    const directoryOffset = offset + 100;
    const endRecords = encodeEndRecords({
      entryCount: 1,
      size: directory.length,
      offset: directoryOffset,
    });
    // The end of a sparse file. The padding covers the reader's search for the end record.
    const padding = Buffer.alloc(2 ** 17);
    const tail = Buffer.concat([padding, directory, endRecords]);
    const tailOffset = directoryOffset - padding.length;
    const reader = {
      size: tailOffset + tail.length,
      read: async (start, length) => tail.subarray(start - tailOffset, start - tailOffset + length),
    };

    const onEntry = jest.fn();
    await readDirectory(reader, onEntry);
    expect(onEntry.mock.calls).toMatchObject([[{ name: ENTRY.name, offset }]]);
  },
);

test('the modification time is written in MS-DOS format', () => {
  const header = Buffer.from(encodeLocalHeader(ENTRY));
  expect([header.readUInt16LE(10), header.readUInt16LE(12)]).toEqual([0x58af, 0x5e7d]);
});
