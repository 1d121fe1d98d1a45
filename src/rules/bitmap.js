// An image is { width, height, rgba }, with four bytes per pixel and alpha not premultiplied.

const MAX_VALUE = 255;
/** Resampling can leave the alpha of an opaque image slightly below the maximum. */
const MIN_OPAQUE_ALPHA = 250;
const BMP_HEADER_BYTES = 54;

export function hasTransparentPixels({ rgba }) {
  for (let offset = 3; offset < rgba.length; offset += 4) {
    if (rgba[offset] < MIN_OPAQUE_ALPHA) return true;
  }
  return false;
}

function writeBmpHeader(bytes, width, height) {
  const view = new DataView(bytes.buffer);
  view.setUint16(0, 0x4d42, true); // 'BM'
  view.setUint32(2, bytes.length, true);
  view.setUint32(10, BMP_HEADER_BYTES, true); // Offset of the pixels
  view.setUint32(14, 40, true); // Size of BITMAPINFOHEADER
  view.setInt32(18, width, true);
  view.setInt32(22, height, true);
  view.setUint16(26, 1, true); // Colour planes
  view.setUint16(28, 24, true); // Bits per pixel
}

/**
 * Composites an image over white. `bytes` is a 24-bit BMP file once `fillRow` has been called with
 * each row index. BMP is uncompressed, whereas compressing a PNG in JavaScript takes seconds.
 */
export function createFlattenedBitmap({ width, height, rgba }) {
  const rowByteCount = 4 * Math.ceil((3 * width) / 4);
  const bytes = new Uint8Array(BMP_HEADER_BYTES + rowByteCount * height);
  writeBmpHeader(bytes, width, height);

  // BMP stores its rows bottom-up, and each pixel as blue, green, red.
  function fillRow(rowIndex) {
    const rowOffset = BMP_HEADER_BYTES + (height - 1 - rowIndex) * rowByteCount;
    for (let columnIndex = 0; columnIndex < width; columnIndex += 1) {
      const source = 4 * (rowIndex * width + columnIndex);
      const target = rowOffset + 3 * columnIndex;
      const opacity = rgba[source + 3] / MAX_VALUE;
      const background = MAX_VALUE - rgba[source + 3];
      bytes[target] = rgba[source + 2] * opacity + background;
      bytes[target + 1] = rgba[source + 1] * opacity + background;
      bytes[target + 2] = rgba[source] * opacity + background;
    }
  }

  return { bytes, fillRow };
}
