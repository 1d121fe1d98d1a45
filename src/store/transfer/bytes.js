import { ZipPassThrough } from 'fflate';

/** fflate offers its CRC-32 only through a ZIP entry. */
export function crc32(bytes) {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

/** Resolves with `work(reader)`. What was read stands, even if the file then fails to close. */
export async function withReader(files, uri, work) {
  const reader = await files.openReader(uri);
  try {
    return await work(reader);
  } finally {
    await Promise.allSettled([reader.close()]);
  }
}

/** Resolves with the uri of a temporary file made by `fill(writer)`. A failure leaves none. */
export async function writeScratch(files, name, fill) {
  const writer = await files.openScratch(name);
  try {
    await fill(writer);
  } catch (error) {
    await Promise.allSettled([writer.close().then((uri) => files.discard(uri))]);
    throw error;
  }
  return writer.close();
}

export const readBytes = (files, uri) =>
  withReader(files, uri, (reader) => reader.read(0, reader.size));

/** The content of a kept file, or null when it is missing. */
export async function keptBytes(files, path) {
  const uri = await files.uriOf(path);
  return uri && readBytes(files, uri);
}

export async function keepBytes(files, path, bytes) {
  const uri = await writeScratch(files, path.split('/').at(-1), (writer) => writer.write(bytes));
  try {
    await files.keep(uri, path);
  } finally {
    await Promise.allSettled([files.discard(uri)]);
  }
}
