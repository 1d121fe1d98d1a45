import { strToU8 } from 'fflate';
import { ByteWriter } from './ByteWriter';
import {
  DIRECTORY_ENTRY,
  END,
  IN_ZIP64_FIELD,
  LOCAL_HEADER,
  ZIP64_END,
  ZIP64_FIELD,
  ZIP64_LOCATOR,
} from './zipFormat';

// An entry is { name, method, modifiedAt, crc, size, packedSize, offset }. Its sizes are under
// 4 GB, so only `offset` can need ZIP64.

const BASE_VERSION = 20;
const ZIP64_VERSION = 45;
const UTF8_NAME_FLAG = 0x800;
const MAX_UINT16 = 0xffff;
const ZIP64_FIELD_LENGTH = 12;

const needsZip64 = (entry) => entry.offset >= IN_ZIP64_FIELD;

/** The MS-DOS time and date count seconds in twos, and years from 1980. */
function writeTimestamp(record, date) {
  const year = Math.max(0, date.getFullYear() - 1980);
  record.writeUint16((date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1));
  record.writeUint16((year << 9) | ((date.getMonth() + 1) << 5) | date.getDate());
}

function writeSharedFields(record, entry) {
  record.writeUint16(needsZip64(entry) ? ZIP64_VERSION : BASE_VERSION);
  record.writeUint16(UTF8_NAME_FLAG);
  record.writeUint16(entry.method);
  writeTimestamp(record, entry.modifiedAt);
  record.writeUint32(entry.crc);
  record.writeUint32(entry.packedSize);
  record.writeUint32(entry.size);
}

export function encodeLocalHeader(entry) {
  const nameBytes = strToU8(entry.name);
  const record = new ByteWriter(LOCAL_HEADER.length + nameBytes.length);
  record.writeUint32(LOCAL_HEADER.signature);
  writeSharedFields(record, entry);
  record.writeUint16(nameBytes.length);
  record.writeUint16(0); // Extra field length
  record.writeBytes(nameBytes);
  return record.bytes;
}

export function encodeDirectoryEntry(entry) {
  const nameBytes = strToU8(entry.name);
  const extraLength = needsZip64(entry) ? ZIP64_FIELD_LENGTH : 0;
  const record = new ByteWriter(DIRECTORY_ENTRY.length + nameBytes.length + extraLength);
  record.writeUint32(DIRECTORY_ENTRY.signature);
  record.writeUint16(ZIP64_VERSION); // Version made by
  writeSharedFields(record, entry);
  record.writeUint16(nameBytes.length);
  record.writeUint16(extraLength);
  record.writeUint16(0); // Comment length
  record.writeUint16(0); // Disk number
  record.writeUint16(0); // Internal attributes
  record.writeUint32(0); // External attributes
  record.writeUint32(Math.min(entry.offset, IN_ZIP64_FIELD));
  record.writeBytes(nameBytes);
  if (needsZip64(entry)) {
    record.writeUint16(ZIP64_FIELD);
    record.writeUint16(ZIP64_FIELD_LENGTH - 4); // Remaining length
    record.writeUint64(entry.offset);
  }
  return record.bytes;
}

function writeZip64End(record, { entryCount, size, offset }) {
  record.writeUint32(ZIP64_END.signature);
  record.writeUint64(ZIP64_END.length - 12); // Remaining length
  record.writeUint16(ZIP64_VERSION); // Version made by
  record.writeUint16(ZIP64_VERSION); // Version needed
  record.writeUint64(0); // Two disk numbers
  record.writeUint64(entryCount); // On this disk
  record.writeUint64(entryCount);
  record.writeUint64(size);
  record.writeUint64(offset);

  record.writeUint32(ZIP64_LOCATOR.signature);
  record.writeUint32(0); // Disk number
  record.writeUint64(offset + size); // Offset of the record above
  record.writeUint32(1); // Disk count
}

/** The records that follow the central `directory`, which is { entryCount, size, offset }. */
export function encodeEndRecords(directory) {
  const { entryCount, size, offset } = directory;
  const isZip64 = entryCount >= MAX_UINT16 || offset >= IN_ZIP64_FIELD;
  const record = new ByteWriter(
    END.length + (isZip64 ? ZIP64_END.length + ZIP64_LOCATOR.length : 0),
  );
  if (isZip64) writeZip64End(record, directory);
  record.writeUint32(END.signature);
  record.writeUint32(0); // Two disk numbers
  record.writeUint16(Math.min(entryCount, MAX_UINT16)); // On this disk
  record.writeUint16(Math.min(entryCount, MAX_UINT16));
  record.writeUint32(size);
  record.writeUint32(Math.min(offset, IN_ZIP64_FIELD));
  record.writeUint16(0); // Comment length
  return record.bytes;
}
