import { filetypemime } from 'magic-bytes.js';
import UPNG from 'upng-js';
import { createFlattenedBitmap, hasTransparentPixels } from '../rules/bitmap';
import { forEachInTimeSlices } from './queries/timeSlices';
import { readBytes, withReader, writeScratch } from './transfer/bytes';

// JPEG has no alpha channel, and expo-image-manipulator takes no background colour. Dark text on a
// transparent background would be encoded as a black rectangle.

const CAMERA_MIME_TYPES = ['image/jpeg', 'image/heif'];
const HEADER_BYTE_COUNT = 100;
/** Decoding a full-size image in JavaScript takes seconds, so a small copy is checked first. */
const PREVIEW_LONG_EDGE = 256;

async function decodeImage({ files, photos }, uri, longEdge) {
  const png = await photos.encode(uri, { longEdge, format: 'png' });
  try {
    const image = UPNG.decode(await readBytes(files, png.uri));
    const [firstFrame] = UPNG.toRGBA8(image);
    return { width: image.width, height: image.height, rgba: new Uint8Array(firstFrame) };
  } finally {
    await Promise.allSettled([files.discard(png.uri)]);
  }
}

/** Reads the file's header, because the MIME type that a picker reports follows the file name. */
async function canBeTransparent(files, uri) {
  const header = await withReader(files, uri, (reader) => reader.read(0, HEADER_BYTE_COUNT));
  return filetypemime(header).some(
    (mime) => mime.startsWith('image/') && !CAMERA_MIME_TYPES.includes(mime),
  );
}

async function isTransparent(services, uri) {
  if (!(await canBeTransparent(services.files, uri))) return false;
  return hasTransparentPixels(await decodeImage(services, uri, PREVIEW_LONG_EDGE));
}

async function encodeOnWhite(services, uri, encoding) {
  const { files, photos } = services;
  const image = await decodeImage(services, uri, encoding.longEdge);
  const bitmap = createFlattenedBitmap(image);
  await forEachInTimeSlices(Array(image.height).keys(), bitmap.fillRow);
  const bitmapUri = await writeScratch(files, 'opaque.bmp', (writer) => writer.write(bitmap.bytes));
  try {
    return await photos.encode(bitmapUri, encoding);
  } finally {
    await Promise.allSettled([files.discard(bitmapUri)]);
  }
}

/** As `photos.encode`, but a transparent image gets a white background when it becomes a JPEG. */
export const encodeImage = (uri, encoding) => async (_dispatch, _getState, services) =>
  encoding.format === 'jpeg' && (await isTransparent(services, uri))
    ? encodeOnWhite(services, uri, encoding)
    : services.photos.encode(uri, encoding);
