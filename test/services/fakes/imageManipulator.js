// expo-image-manipulator over sizes alone. Like the real one, `resize` also enlarges, a bad file
// fails only at rendering, and each context and image holds its bitmap until it is released.

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

export const bitmaps = { sizeByUri: new Map(), held: 0, mostHeld: 0 };

function holding(object) {
  bitmaps.held += 1;
  bitmaps.mostHeld = Math.max(bitmaps.mostHeld, bitmaps.held);
  return { ...object, release: () => (bitmaps.held -= 1) };
}

const imageOf = (size) =>
  holding({
    ...size,
    saveAsync: async ({ format, compress, base64 }) => ({
      ...size,
      uri: `file:///app/cache/ImageManipulator/quality-${compress}.${format}`,
      base64: base64 ? 'cGl4ZWxz' : null,
    }),
  });

export const ImageManipulator = {
  manipulate(uri) {
    let size = bitmaps.sizeByUri.get(uri);
    return holding({
      resize(wanted) {
        size = wanted;
      },
      async renderAsync() {
        if (!size) throw new Error('Loading bitmap failed');
        if (size.width < 1 || size.height < 1) throw new Error('width and height must be > 0');
        return imageOf(size);
      },
    });
  },
};
