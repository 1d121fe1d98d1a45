import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

const DOCUMENTS = 'memory://documents/';
const CACHE = 'memory://cache/';
const SCRATCH = `${CACHE}scratch/`;

/** The `files` service over a Map, and a `disk` through which a test sees and changes it. */
export function createMemoryFiles() {
  const contents = new Map();
  const urisUnder = (prefix) => [...contents.keys()].filter((uri) => uri.startsWith(prefix));
  const pathsUnder = (prefix) =>
    urisUnder(DOCUMENTS + prefix).map((uri) => uri.slice(DOCUMENTS.length));

  function bytesOf(uri) {
    if (!contents.has(uri)) throw new Error(`No such file: ${uri}`);
    return contents.get(uri);
  }

  function store(folder, name, content) {
    const uri = `${folder}${randomUUID()}/${name}`;
    contents.set(uri, new Uint8Array(typeof content === 'string' ? Buffer.from(content) : content));
    return uri;
  }

  const files = {
    async keep(uri, path) {
      if (contents.has(DOCUMENTS + path)) throw new Error(`Already exists: ${path}`);
      contents.set(DOCUMENTS + path, bytesOf(uri));
    },
    uriOf: async (path) => (contents.has(DOCUMENTS + path) ? DOCUMENTS + path : null),
    async remove(path) {
      contents.delete(DOCUMENTS + path);
    },
    list: async (folder) =>
      pathsUnder(`${folder}/`).filter((path) => !path.includes('/', folder.length + 1)),
    sizeOf: async (uri) => bytesOf(uri).length,
    async openReader(uri) {
      const bytes = bytesOf(uri);
      return {
        size: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
        async close() {},
      };
    },
    async openScratch(name) {
      const chunks = [];
      return {
        async write(bytes) {
          chunks.push(Buffer.from(bytes));
        },
        close: async () => store(SCRATCH, name, Buffer.concat(chunks)),
      };
    },
    async discard(uri) {
      if (uri.startsWith(CACHE)) contents.delete(uri);
    },
    async clearScratch() {
      urisUnder(SCRATCH).forEach((uri) => contents.delete(uri));
    },
  };

  const disk = {
    /** Puts bytes or text in the cache, as a picker would, and gives the uri. */
    put: (content, name = 'file') => store(CACHE, name, content),
    bytesOf,
    textOf: (uri) => Buffer.from(bytesOf(uri)).toString(),
    keptPaths: () => pathsUnder('').sort(),
    temporaryUris: () => urisUnder(CACHE),
  };

  return { files, disk };
}
