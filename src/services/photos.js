import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createQueue } from '../rules/queue';

// A decoded camera photo takes 50 MB or more, so two at once could end the app.
const enqueue = createQueue();

function fitted({ width, height }, longEdge) {
  const scale = longEdge / Math.max(width, height);
  const scaled = (side) => Math.max(1, Math.round(side * scale));
  return scale < 1 ? { width: scaled(width), height: scaled(height) } : null;
}

async function reencode(uri, { longEdge, quality = 1, format = 'jpeg', base64 = false }) {
  const context = ImageManipulator.manipulate(uri);
  const bitmapHolders = [context];
  async function render() {
    const image = await context.renderAsync();
    bitmapHolders.push(image);
    return image;
  }

  try {
    // Only a rendered image knows its upright size.
    let image = await render();
    const smaller = fitted(image, longEdge);
    if (smaller) {
      context.resize(smaller);
      image = await render();
    }
    return await image.saveAsync({
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: quality,
      base64,
    });
  } catch (cause) {
    throw new Error('The file could not be saved as an image.', { cause });
  } finally {
    bitmapHolders.forEach((holder) => holder.release());
  }
}

export const photos = {
  /** Saves the pixels alone, upright, to a new file in the cache. Only PNG keeps transparency. */
  encode: (uri, options) => enqueue(() => reencode(uri, options)),
};
