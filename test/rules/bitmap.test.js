import { Buffer } from 'node:buffer';
import { createFlattenedBitmap, hasTransparentPixels } from '../../src/rules/bitmap';

const BMP_HEADER_BYTES = 54;

/** `rows` lists each row's pixels as [red, green, blue, alpha]. */
const createImage = (rows) => ({
  width: rows[0].length,
  height: rows.length,
  rgba: Uint8Array.from(rows.flat(2)),
});

function flattenImage(rows) {
  const bitmap = createFlattenedBitmap(createImage(rows));
  rows.forEach((_, rowIndex) => bitmap.fillRow(rowIndex));
  return Buffer.from(bitmap.bytes);
}

const getPixelBytes = (rows) => [...flattenImage(rows).subarray(BMP_HEADER_BYTES)];

test.each([
  [255, false],
  [254, false],
  [128, true],
  [0, true],
])('an image whose last pixel has alpha %i is transparent: %s', (alpha, expected) => {
  const image = createImage([[[0, 0, 0, 255]], [[0, 0, 0, alpha]]]);
  expect(hasTransparentPixels(image)).toBe(expected);
});

test.each([
  ['a transparent pixel becomes white', [0, 0, 0, 0], [255, 255, 255]],
  ['a translucent black pixel becomes grey', [0, 0, 0, 128], [127, 127, 127]],
  ['an opaque pixel keeps its colour, in BGR order', [10, 20, 30, 255], [30, 20, 10]],
])('%s', (_, pixel, expectedBytes) => {
  expect(getPixelBytes([[pixel]]).slice(0, 3)).toEqual(expectedBytes);
});

test('rows are stored bottom-up and padded to four bytes', () => {
  expect(getPixelBytes([[[1, 1, 1, 255]], [[2, 2, 2, 255]]])).toEqual([2, 2, 2, 0, 1, 1, 1, 0]);
});

test('the header describes an uncompressed 24-bit image of the same size', () => {
  const bytes = flattenImage([[[1, 1, 1, 255]], [[2, 2, 2, 255]]]);
  expect({
    signature: bytes.toString('latin1', 0, 2),
    fileSize: bytes.readUInt32LE(2),
    pixelOffset: bytes.readUInt32LE(10),
    width: bytes.readInt32LE(18),
    height: bytes.readInt32LE(22),
    bitsPerPixel: bytes.readUInt16LE(28),
    compression: bytes.readUInt32LE(30),
  }).toEqual({
    signature: 'BM',
    fileSize: 62,
    pixelOffset: 54,
    width: 1,
    height: 2,
    bitsPerPixel: 24,
    compression: 0,
  });
});
