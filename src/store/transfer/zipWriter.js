import { deflateSync, Zip, ZipPassThrough } from 'fflate';
import { DEFLATED } from './zipReader';

/**
 * fflate writes an entry's length after its bytes. A reader that goes front to back can therefore
 * not tell where a stored entry ends, least of all an attached ZIP. A deflated one marks its own
 * end, even at level 0. ZipDeflate would do, but each one's buffers live as long as the archive.
 */
class DeflatedEntry extends ZipPassThrough {
  constructor(name, level) {
    super(name);
    this.compression = DEFLATED;
    this.level = level;
  }

  process(bytes) {
    this.ondata(null, deflateSync(bytes, { level: this.level }), true);
  }
}

/** Writes a ZIP one entry at a time. fflate turns to ZIP64 past 4 GB or 65,535 entries. */
export function createZipWriter(writer) {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  async function drain() {
    for (const chunk of chunks.splice(0)) await writer.write(chunk);
  }

  return {
    add(name, bytes, level) {
      const entry = new DeflatedEntry(name, level);
      zip.add(entry);
      entry.push(bytes, true);
      return drain();
    },

    end() {
      zip.end();
      return drain();
    },
  };
}
