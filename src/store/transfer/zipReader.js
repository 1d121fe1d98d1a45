import { Inflate, strFromU8 } from 'fflate';
import { Refusal } from '../../rules/refusal';
import { damagedCopy, notALogbook, showName } from '../../rules/snapshot';
import { crc32 } from './bytes';
import {
  DEFLATED,
  DIRECTORY_ENTRY,
  END,
  IN_ZIP64_FIELD,
  LOCAL_HEADER,
  STORED,
  ZIP64_END,
  ZIP64_FIELD,
  ZIP64_LOCATOR,
} from './zipFormat';

// fflate's `unzip` needs the whole archive in memory. Its `Unzip` looks for an entry's end among
// the entry's own bytes, so an attached ZIP derails it. Neither checks a CRC. Hence this reader,
// which goes by the archive's directory and leaves only the inflating to fflate.

const LONGEST_FIELD = 0xffff;
const LONGEST_ENTRY = DIRECTORY_ENTRY.length + 3 * LONGEST_FIELD;
const DIRECTORY_CHUNK = 2 ** 20;
// Deflate packs up to 1,000 to 1, so this bounds what an entry that lies about its size can take.
const INFLATE_CHUNK = 2 ** 14;

const cutOff = () => damagedCopy('the ZIP file is cut off or broken');

/** A little-endian number of `length` bytes. */
function numberAt(bytes, at, length) {
  if (at + length > bytes.length) throw cutOff();
  let number = 0;
  for (let place = at + length - 1; place >= at; place -= 1) number = number * 256 + bytes[place];
  return number;
}

const holds = (bytes, at, { signature, length }) =>
  at >= 0 && at + length <= bytes.length && numberAt(bytes, at, 4) === signature;

function readRange(reader, offset, length) {
  if (offset + length > reader.size) throw cutOff();
  return reader.read(offset, length);
}

async function readRecord(reader, offset, record) {
  const bytes = await readRange(reader, offset, record.length);
  if (!holds(bytes, 0, record)) throw cutOff();
  return bytes;
}

async function findDirectory(reader) {
  if (reader.size < LOCAL_HEADER.length) throw notALogbook();
  const length = Math.min(reader.size, ZIP64_LOCATOR.length + END.length + LONGEST_FIELD);
  const tail = await reader.read(reader.size - length, length);
  // Only the archive's own end is followed by nothing but its comment.
  const at = tail.findLastIndex(
    (_, i) => holds(tail, i, END) && i + END.length + numberAt(tail, i + 20, 2) === length,
  );
  if (at < 0) {
    const opening = await reader.read(0, LOCAL_HEADER.length);
    throw holds(opening, 0, LOCAL_HEADER) ? cutOff() : notALogbook();
  }
  const locator = at - ZIP64_LOCATOR.length;
  if (!holds(tail, locator, ZIP64_LOCATOR)) {
    return { size: numberAt(tail, at + 12, 4), offset: numberAt(tail, at + 16, 4) };
  }
  const end = await readRecord(reader, numberAt(tail, locator + 8, 8), ZIP64_END);
  return { size: numberAt(end, 40, 8), offset: numberAt(end, 48, 8) };
}

/** Replaces each number that was too large for its place with the next one in the ZIP64 field. */
function widened(numbers, extra) {
  if (!numbers.includes(IN_ZIP64_FIELD)) return numbers;
  for (let at = 0; at < extra.length; at += 4 + numberAt(extra, at + 2, 2)) {
    if (numberAt(extra, at, 2) !== ZIP64_FIELD) continue;
    let next = at - 4;
    return numbers.map((n) => (n === IN_ZIP64_FIELD ? numberAt(extra, (next += 8), 8) : n));
  }
  return numbers;
}

function parseEntry(bytes) {
  if (!holds(bytes, 0, DIRECTORY_ENTRY)) throw cutOff();
  const nameEnd = DIRECTORY_ENTRY.length + numberAt(bytes, 28, 2);
  const extraEnd = nameEnd + numberAt(bytes, 30, 2);
  const length = extraEnd + numberAt(bytes, 32, 2);
  if (length > bytes.length) throw cutOff();
  const [size, packedSize, offset] = widened(
    [24, 20, 42].map((at) => numberAt(bytes, at, 4)),
    bytes.subarray(nameEnd, extraEnd),
  );
  const entry = {
    name: strFromU8(bytes.subarray(DIRECTORY_ENTRY.length, nameEnd)).replace(/\\/g, '/'),
    isEncrypted: (bytes[8] & 1) === 1,
    method: numberAt(bytes, 10, 2),
    crc: numberAt(bytes, 16, 4),
    size,
    packedSize,
    offset,
  };
  return { entry, length };
}

/** Calls `takeEntry` for each entry in the archive's directory, which is read a piece at a time. */
export async function readDirectory(reader, takeEntry) {
  const { offset, size } = await findDirectory(reader);
  let ahead = new Uint8Array();
  for (let done = 0; done < size;) {
    if (ahead.length < Math.min(LONGEST_ENTRY, size - done)) {
      ahead = await readRange(reader, offset + done, Math.min(DIRECTORY_CHUNK, size - done));
    }
    const { entry, length } = parseEntry(ahead);
    await takeEntry(entry);
    ahead = ahead.subarray(length);
    done += length;
  }
}

/** Null unless the bytes inflate to exactly `size`. */
function inflated(packed, size) {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const stream = new Inflate((chunk) => {
    bytes.set(chunk, filled);
    filled += chunk.length;
  });
  try {
    for (let at = 0; at < packed.length; at += INFLATE_CHUNK) {
      stream.push(packed.subarray(at, at + INFLATE_CHUNK), at + INFLATE_CHUNK >= packed.length);
    }
  } catch {
    return null;
  }
  return filled === size ? bytes : null;
}

/** An entry's content, checked against its CRC. The caller has checked its `size`. */
export async function readEntry(reader, entry) {
  const { name, isEncrypted, method, crc, size, packedSize, offset } = entry;
  if (isEncrypted) {
    throw new Refusal('This ZIP file has a password. Unzip it, and zip it again without one.');
  }
  if (method !== STORED && method !== DEFLATED) {
    throw new Refusal("This ZIP file's compression isn't supported. Zip it again with Deflate.");
  }
  const changed = () => damagedCopy(`${showName(name)} has changed since it was zipped`);
  if (packedSize > 2 * size + LONGEST_FIELD) throw changed();

  const header = await readRecord(reader, offset, LOCAL_HEADER);
  const start = offset + header.length + numberAt(header, 26, 2) + numberAt(header, 28, 2);
  const packed = await readRange(reader, start, packedSize);
  const bytes = method === STORED ? packed : inflated(packed, size);
  if (bytes?.length !== size || crc32(bytes) !== crc) throw changed();
  return bytes;
}
