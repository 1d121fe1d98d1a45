import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { clearScratch, discard, newScratchFile } from './scratch';

function keptFile(path) {
  if (path.split('/').includes('..')) throw new Error(`${path} leaves the documents folder.`);
  return new File(Paths.document, path);
}

function existingFile(uri) {
  const file = new File(uri);
  if (!file.exists) throw new Error(`${file.name} does not exist.`);
  return file;
}

/** A `path` is relative to the documents folder, which iOS moves at each update of the app. */
export const files = {
  // A copy can be cut off halfway, while a move within one folder cannot.
  async keep(uri, path) {
    const target = keptFile(path);
    const folder = new Directory(Paths.document, ...path.split('/').slice(0, -1));
    folder.create({ intermediates: true, idempotent: true });
    const partial = new File(folder, `${randomUUID()}.part`);
    try {
      await new File(uri).copy(partial);
      await partial.move(target);
    } catch (error) {
      if (partial.exists) partial.delete();
      throw error;
    }
  },

  async uriOf(path) {
    const file = keptFile(path);
    return file.exists ? file.uri : null;
  },

  async remove(path) {
    const file = keptFile(path);
    if (file.exists) file.delete();
  },

  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => `${folder}/${file.name}`);
  },

  sizeOf: async (uri) => existingFile(uri).size,

  async openReader(uri) {
    const handle = existingFile(uri).open(FileMode.ReadOnly);
    return {
      size: handle.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  async openScratch(name) {
    const file = newScratchFile(name);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      async close() {
        handle.close();
        return file.uri;
      },
    };
  },

  discard,
  clearScratch,
};
