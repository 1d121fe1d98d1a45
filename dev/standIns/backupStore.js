import { createQueue } from '../../src/rules/queue';
import { INDEX } from '../../src/rules/snapshot';
import { keepBytes, keptBytes } from '../../src/store/transfer/bytes';

const FOLDER = 'backup';

// A kept file can't be overwritten in one step. So each index gets a name of its own, with a serial
// number and its revision, and the one with the highest number is the backup.
const indexPath = (serial, revision) => `${FOLDER}/logbook.${serial}.${revision}.json`;
const INDEX_PATH = /\/logbook\.(\d+)\.([\w-]+)\.json$/;

const pathOf = (name) => `${FOLDER}/${name}`;

/** A cloud that is one folder of the `files` service. */
export function createBackupStandIn(files) {
  const inTurn = createQueue();

  async function currentIndex() {
    const indexes = (await files.list(FOLDER)).flatMap((path) => {
      const [, serial, revision] = INDEX_PATH.exec(path) ?? [];
      return revision ? { path, serial: Number(serial), revision } : [];
    });
    return indexes.sort((a, b) => a.serial - b.serial).at(-1) ?? { serial: 0, revision: null };
  }

  async function write({ revision, replaces, names, read }) {
    const current = await currentIndex();
    if (current.revision !== replaces) {
      throw Object.assign(new Error('The backup has been replaced.'), { code: 'conflict' });
    }
    const unused = new Set();
    for (const folder of [FOLDER, pathOf('trips'), pathOf('files')]) {
      for (const path of await files.list(folder)) unused.add(path);
    }

    for (const name of names) {
      if (name === INDEX || unused.delete(pathOf(name))) continue;
      const bytes = await read(name);
      if (bytes) await keepBytes(files, pathOf(name), bytes);
    }
    await keepBytes(files, indexPath(current.serial + 1, revision), await read(INDEX));
    for (const path of unused) await files.remove(path);
  }

  return {
    write: (snapshot) => inTurn(() => write(snapshot)),

    async restore() {
      const { path, revision } = await currentIndex();
      const read = (name) => keptBytes(files, name === INDEX ? path : pathOf(name));
      return revision && { revision, read };
    },
  };
}
