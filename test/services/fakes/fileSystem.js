import { Buffer } from 'node:buffer';

// expo-file-system in memory, as strict as its Swift and Kotlin: nothing overwrites, no folder
// appears by itself, and deleting what is missing throws.

const ROOT = 'file:///app/';
const contents = new Map();
const folders = new Set();

const parentOf = (uri) => uri.replace(/[^/]+\/?$/, '');

function join([first, ...rest]) {
  const base = (first.uri ?? first).replace(/\/$/, '');
  if (!base.startsWith('file://')) throw new Error(`Not a file uri: ${base}`);
  return new URL([base, ...rest.map(encodeURI)].join('/')).href;
}

function checkCanCreate(uri) {
  if (contents.has(uri) || folders.has(uri)) throw new Error(`${uri} already exists`);
  if (!folders.has(parentOf(uri))) throw new Error(`${parentOf(uri)} does not exist`);
}

class Entry {
  get name() {
    return decodeURIComponent(this.uri.split('/').filter(Boolean).pop());
  }

  get exists() {
    return contents.has(this.uri) || folders.has(this.uri);
  }

  checkExists() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
  }
}

export class Directory extends Entry {
  constructor(...parts) {
    super();
    this.uri = `${join(parts)}/`;
  }

  create({ intermediates, idempotent } = {}) {
    if (idempotent && this.exists) return;
    if (intermediates)
      new Directory(parentOf(this.uri)).create({ intermediates, idempotent: true });
    checkCanCreate(this.uri);
    folders.add(this.uri);
  }

  list() {
    this.checkExists();
    return [...folders, ...contents.keys()]
      .filter((uri) => parentOf(uri) === this.uri)
      .map((uri) => (folders.has(uri) ? new Directory(uri) : new File(uri)));
  }

  delete() {
    this.list().forEach((entry) => entry.delete());
    folders.delete(this.uri);
  }
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export class File extends Entry {
  constructor(...parts) {
    super();
    this.uri = join(parts);
  }

  get size() {
    return contents.get(this.uri)?.length ?? null;
  }

  create() {
    checkCanCreate(this.uri);
    contents.set(this.uri, Buffer.alloc(0));
  }

  delete() {
    this.checkExists();
    contents.delete(this.uri);
  }

  async copy(target) {
    this.checkExists();
    checkCanCreate(target.uri);
    const bytes = contents.get(this.uri);
    contents.set(target.uri, bytes.subarray(0, bytes.length / 2));
    await disk.duringCopy();
    contents.set(target.uri, bytes);
  }

  async move(target) {
    await Promise.resolve();
    this.checkExists();
    checkCanCreate(target.uri);
    contents.set(target.uri, contents.get(this.uri));
    contents.delete(this.uri);
    this.uri = target.uri;
  }

  open(mode) {
    this.checkExists();
    const { uri, size } = this;
    disk.openHandles += 1;
    return {
      size,
      offset: 0,
      readBytes(length) {
        if (mode !== FileMode.ReadOnly) throw new Error('File opened write-only');
        const bytes = contents.get(uri).subarray(this.offset, this.offset + length);
        this.offset += bytes.length;
        return new Uint8Array(bytes);
      },
      writeBytes(bytes) {
        if (mode !== FileMode.WriteOnly) throw new Error('File opened read-only');
        contents.set(uri, Buffer.concat([contents.get(uri), bytes]));
      },
      close() {
        disk.openHandles -= 1;
      },
    };
  }
}

export const Paths = {
  cache: new Directory(ROOT, 'cache'),
  document: new Directory(ROOT, 'documents'),
};

/** The test's side. Its paths start with `cache/` or `documents/`. */
export const disk = {
  reset() {
    contents.clear();
    folders.clear();
    [ROOT, Paths.cache.uri, Paths.document.uri].forEach((uri) => folders.add(uri));
    Object.assign(disk, { openHandles: 0, duringCopy: () => {} });
  },
  put(path, text) {
    const { uri } = new File(ROOT, path);
    new Directory(parentOf(uri)).create({ intermediates: true, idempotent: true });
    contents.set(uri, Buffer.from(text));
    return uri;
  },
  textOf: (uri) => contents.get(uri)?.toString(),
  paths: () => [...contents.keys()].map((uri) => decodeURI(uri.slice(ROOT.length))).sort(),
};
