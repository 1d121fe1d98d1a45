import { extractText } from 'unpdf';
import { mimeOf } from '../../../src/services/mime';

/** A picture drawn by the browser, as a file for a picker. */
export async function picture(page, { name = 'load.jpg', width = 1200, height = 900 } = {}) {
  const mimeType = mimeOf(name);
  const dataUri = await page.evaluate(
    ([size, type]) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pen = canvas.getContext('2d');
      pen.fillStyle = 'steelblue';
      pen.fillRect(size.width / 8, size.height / 8, size.width * 0.75, size.height * 0.75);
      return canvas.toDataURL(type);
    },
    [{ width, height }, mimeType],
  );
  return { name, mimeType, buffer: Buffer.from(dataUri.split(',')[1], 'base64') };
}

/** Resolves with the [red, green, blue] of the pixel at `x`, `y` in an image file. */
export const readPixel = (page, { bytes }, x, y) =>
  page.evaluate(
    async ([fileBytes, left, top]) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(await createImageBitmap(new Blob([fileBytes])), -left, -top);
      return [...context.getImageData(0, 0, 1, 1).data.slice(0, 3)];
    },
    [new Uint8Array(bytes), x, y],
  );

/** A PDF's `text` and that of its `pages`, in single spaces, and its `images` as 'width×height'. */
export async function readPdf({ bytes }) {
  const { text } = await extractText(new Uint8Array(bytes));
  const pages = text.map((page) => page.replace(/\s+/g, ' '));
  const sizes = bytes
    .toString('latin1')
    .matchAll(/\/Subtype \/Image\s+\/Width (\d+)\s+\/Height (\d+)/g);
  return { pages, text: pages.join(' '), images: [...sizes].map(([, w, h]) => `${w}×${h}`) };
}
