import UPNG from 'upng-js';
import { createFlattenedBitmap, hasTransparentPixels } from '../rules/bitmap';
import { forEachInTimeSlices } from './queries/timeSlices';
import { readBytes, writeScratch } from './transfer/bytes';

// JPEG has no alpha channel, and expo-image-manipulator takes no background colour. Dark text on a
// transparent background would be encoded as a black rectangle.

const CAMERA_MIME_PATTERN = /^image\/(jpeg|hei[cf])$/;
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

async function isTransparent(services, { uri, mime }) {
  if (CAMERA_MIME_PATTERN.test(mime)) return false;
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

/** As `photos.encode`, but a transparent `file` gets a white background when it becomes a JPEG. */
export const encodeImage = (file, encoding) => async (_dispatch, _getState, services) =>
  encoding.format === 'jpeg' && (await isTransparent(services, file))
    ? encodeOnWhite(services, file.uri, encoding)
    : services.photos.encode(file.uri, encoding);
