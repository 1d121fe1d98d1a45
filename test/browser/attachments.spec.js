import { picture, readPdf, readPixel } from './support/files';
import { sign, startTrip } from './support/steps';
import { expect, test } from './support/test';

const MAX_FILE_BYTES = 15 * 1024 * 1024;
// A JPEG APP1 segment with EXIF orientation 6 (rotate 90° clockwise).
const EXIF_ROTATE_90 = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

const createPdfFile = (name, byteCount) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(byteCount, '%PDF'),
});

const addExifRotation = ({ buffer, ...file }) => ({
  ...file,
  buffer: Buffer.concat([buffer.subarray(0, 2), EXIF_ROTATE_90, buffer.subarray(2)]),
});

async function openGroup(app, group, { pro = true } = {}) {
  await app.open({ pro });
  await startTrip(app, { plate: 'AB12CD' });
  await app.tap(`${group}, 0 files`);
}

async function attachAndViewPhoto(app, photo) {
  await app.pick('Files', photo);
  await app.tap(/^Photo 1/);
}

test.describe('a photo', () => {
  test.beforeEach(({ app }) => openGroup(app, 'Arrival'));

  test('is stored upright with a long edge of 2048 px', async ({ app, page }) => {
    const photo = await picture(page, { width: 4000, height: 3000 });
    await attachAndViewPhoto(app, addExifRotation(photo));
    expect(await app.getImageSize(app.role('img', 'Photo 1'))).toBe('1536×2048');
  });

  test('is never enlarged', async ({ app, page }) => {
    await attachAndViewPhoto(app, await picture(page, { width: 800, height: 600 }));
    expect(await app.getImageSize(app.role('img', 'Photo 1'))).toBe('800×600');
  });

  test('is stored without EXIF data', async ({ app, page }) => {
    await attachAndViewPhoto(app, addExifRotation(await picture(page)));
    const { bytes } = await app.share('Share');
    expect(bytes.includes('Exif')).toBe(false);
  });

  for (const name of ['scan.png', 'scan.webp']) {
    test(`from a transparent ${name} is stored over white`, async ({ app, page }) => {
      await attachAndViewPhoto(app, await picture(page, { name, width: 801, height: 600 }));
      const storedPhoto = await app.share('Share');
      // JPEG and WebP are lossy, so each channel can be off by up to 5.
      const steelBlue = [70, 130, 180].map((channel) => expect.closeTo(channel, -1));
      expect(await readPixel(page, storedPhoto, 10, 10)).toEqual([255, 255, 255]);
      expect(await readPixel(page, storedPhoto, 400, 300)).toEqual(steelBlue);
    });
  }

  test('from a transparent WebP with a .jpg name is stored over white', async ({ app, page }) => {
    const { buffer } = await picture(page, { name: 'scan.webp' });
    await attachAndViewPhoto(app, { name: 'scan.jpg', mimeType: 'image/jpeg', buffer });
    expect(await readPixel(page, await app.share('Share'), 10, 10)).toEqual([255, 255, 255]);
  });

  test('is a thumbnail in the grid', async ({ app, page }) => {
    await app.pick('Library', await picture(page, { width: 1200, height: 900 }));
    expect(await app.getImageSize(app.button(/^Photo 1/).locator('img'))).toBe('400×300');
  });

  test('scrolls into view when it is added to a long group', async ({ app, page }) => {
    const photo = await picture(page, { width: 80, height: 60 });
    await app.pick('Library', Array(40).fill(photo));
    await expect(app.role('tab', 'Arrival, 40 files')).toBeVisible();
    await app.tap('Back');
    await app.tap('Arrival, 40 files');
    await app.pick('Take photo', photo);
    await expect(app.button(/^Photo 41/)).toBeInViewport({ ratio: 0.9 });
  });

  test('can be zoomed in the viewer', async ({ app, page, viewport }) => {
    await attachAndViewPhoto(app, await picture(page));
    await app.tap('Zoom in');
    const getWidth = async () => (await app.role('img', 'Photo 1').boundingBox()).width;
    await expect.poll(getWidth).toBeGreaterThan(2 * viewport.width);
  });

  test('deleted after a signature is reported as a change', async ({ app, page }) => {
    await app.pick('Take photo', await picture(page));
    await expect(app.button(/^Photo 1/)).toBeVisible();
    await app.tap('Back');
    await sign(app, 'Rita Receiver');
    await app.tap('Arrival, 1 file');
    await app.tap(/^Photo 1/);
    await app.tap('Delete');
    await expect(app.sheet('Delete this file?')).toContainText('It was signed for');
    await app.submit('Delete');
    await app.tap('Back');
    await expect(app.role('group', 'Handover at delivery')).toContainText(
      /Changed after signing.*Arrival photo.*Deleted/,
    );
  });
});

test('invalid files are rejected by name, and the valid file is added', async ({ app }) => {
  await openGroup(app, 'Waybill');
  const validFile = createPdfFile('cmr.pdf', 900);
  await app.pick('Files', [
    createPdfFile('huge.pdf', MAX_FILE_BYTES + 1),
    { name: 'corrupt.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a JPEG') },
    validFile,
  ]);
  await expect(
    app.text(/huge\.pdf is 15\.1 MB.*15 MB.*corrupt\.jpg couldn't be read/),
  ).toBeVisible();
  await app.tap('Hide message');
  await app.tap('Document 1, cmr.pdf');
  expect((await app.share('Open')).bytes).toEqual(validFile.buffer);
});

test('files over the free limit are added after the upgrade', async ({ app, page }) => {
  await openGroup(app, 'Arrival', { pro: false });
  const photo = await picture(page);
  await app.pick('Library', [photo, photo, photo]);
  await expect(app.sheet('Haulnote Pro')).toContainText('1 file in each group');
  await app.submit('Start 14-day free trial');
  await expect(app.role('tab', 'Arrival, 3 files')).toBeVisible();
});

test.describe('with two receipts picked', () => {
  test.beforeEach(async ({ app, page }) => {
    await openGroup(app, 'Receipts');
    const photo = await picture(page);
    await app.pick('Library', [photo, photo]);
  });

  async function saveFirstAmount(app) {
    await app.fill({ Amount: '1 234,10', Currency: 'czk' });
    await app.tap('Save receipt');
    await expect(app.field('Amount')).toHaveValue('');
  }

  async function saveBothAmounts(app) {
    await saveFirstAmount(app);
    await app.fill({ Amount: '0.2' });
    await app.submit('Save receipt');
    await app.tap('Back');
  }

  test('an ambiguous amount is rejected', async ({ app }) => {
    await app.fill({ Amount: '1,234', Currency: 'czk' });
    await app.tap('Save receipt');
    await expect(app.text(/could be thousands or decimals/)).toBeVisible();
  });

  test('the second receipt defaults to the first currency', async ({ app }) => {
    await saveFirstAmount(app);
    await expect(app.field('Currency')).toHaveValue('CZK');
  });

  test('the trip shows the sum', async ({ app }) => {
    await saveBothAmounts(app);
    await expect(app.text('1234.30 CZK')).toBeVisible();
  });

  test('"Include receipts" applies to one PDF only', async ({ app }) => {
    await saveBothAmounts(app);
    await app.toggle('Include receipts');
    const firstPdf = await readPdf(await app.share('Share trip PDF'));
    expect(firstPdf.text).toContain('1234.30 CZK');

    await expect(app.role('switch', 'Include receipts')).not.toBeChecked();
    const secondPdf = await readPdf(await app.share('Share trip PDF'));
    expect(secondPdf.text).not.toContain('CZK');
    expect(secondPdf.images).toEqual([]);
  });
});
