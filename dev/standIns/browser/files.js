import { createStore, del, get, keys, set } from 'idb-keyval';
import { mimeOf } from '../../../src/services/mime';

const blobAt = async (uri) => (await fetch(uri)).blob();

/** Kept files live in IndexedDB. Temporary ones are blob: uris, which end with the page. */
export function createBrowserFiles() {
  const store = createStore('haulnote-files', 'files');
  const uriByPath = new Map();
  let knownPathsPromise;

  // A superset of the stored paths. A large sample references over 100,000 files that do not exist,
  // and one IndexedDB lookup for each takes minutes. Only one tab writes, so the set stays valid.
  function getKnownPaths() {
    knownPathsPromise ??= keys(store).then((paths) => new Set(paths));
    return knownPathsPromise;
  }

  return {
    async keep(uri, path) {
      // The bytes are read out, or a picked file would stay a link to the original on disk.
      const bytes = await (await blobAt(uri)).arrayBuffer();
      if (await get(path, store)) throw new Error(`${path} already exists.`);
      await set(path, new Blob([bytes], { type: mimeOf(path) }), store);
      (await getKnownPaths()).add(path);
    },

    async uriOf(path) {
      if (!(await getKnownPaths()).has(path)) return null;
      const blob = await get(path, store);
      if (!blob) return null;
      if (!uriByPath.has(path)) uriByPath.set(path, URL.createObjectURL(blob));
      return uriByPath.get(path);
    },

    async remove(path) {
      await del(path, store);
      if (uriByPath.has(path)) URL.revokeObjectURL(uriByPath.get(path));
      uriByPath.delete(path);
    },

    async list(folder) {
      const paths = await keys(store);
      return paths.filter((path) => path.slice(0, path.lastIndexOf('/')) === folder);
    },

    sizeOf: async (uri) => (await blobAt(uri)).size,

    async openReader(uri) {
      const blob = await blobAt(uri);
      return {
        size: blob.size,
        read: async (offset, length) =>
          new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
        async close() {},
      };
    },

    async openScratch(name) {
      const parts = [];
      return {
        async write(bytes) {
          // The browser may move a Blob to disk, so a large export does not fill the page's memory.
          parts.push(new Blob([bytes]));
        },
        close: async () => URL.createObjectURL(new Blob(parts, { type: mimeOf(name) })),
      };
    },

    async discard(uri) {
      if (![...uriByPath.values()].includes(uri)) URL.revokeObjectURL(uri);
    },

    async clearScratch() {},
  };
}
