import { deflateSync } from 'fflate';
import { crc32 } from './bytes';
import { createProgress } from './progress';
import { DEFLATED, STORED } from './zipFormat';
import { encodeDirectoryEntry, encodeEndRecords, encodeLocalHeader } from './zipRecords';

/**
 * Writes a ZIP one entry at a time. fflate only compresses, because its `Zip` class retains over
 * 1 KB for each entry until the archive ends, which doubles the heap of a large logbook.
 */
export function createZipWriter(writer) {
  const modifiedAt = new Date();
  const entries = [];
  let offset = 0;

  function writeBytes(bytes) {
    offset += bytes.length;
    return writer.write(bytes);
  }

  return {
    /** A compression `level` of 0 stores `bytes` unchanged. */
    async add(name, bytes, level) {
      const packedBytes = level === 0 ? bytes : deflateSync(bytes, { level });
      const entry = {
        name,
        method: level === 0 ? STORED : DEFLATED,
        modifiedAt,
        crc: crc32(bytes),
        size: bytes.length,
        packedSize: packedBytes.length,
        offset,
      };
      entries.push(entry);
      await writeBytes(encodeLocalHeader(entry));
      await writeBytes(packedBytes);
    },

    async end() {
      const progress = createProgress();
      const directoryOffset = offset;
      for (const entry of entries) {
        await writeBytes(encodeDirectoryEntry(entry));
        await progress.step();
      }
      const size = offset - directoryOffset;
      await writeBytes(
        encodeEndRecords({ entryCount: entries.length, size, offset: directoryOffset }),
      );
    },
  };
}
