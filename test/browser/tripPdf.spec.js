import { readPdf } from './support/files';
import { startTrip } from './support/steps';
import { expect, test } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.open({ pro: true });
  await startTrip(app, { plate: 'AB12CD' });
});

test('a slow PDF build shows progress', async ({ app }) => {
  await app.setFaults({ print: 'slow' });
  const pendingShare = app.share('Share trip PDF');
  await expect(app.role('progressbar', 'Building the PDF')).toBeVisible();
  await pendingShare;
});

test('a failed PDF build shows a toast whose Retry shares the PDF', async ({ app }) => {
  await app.setFaults({ print: 'fail' });
  await app.tap('Share trip PDF');
  await expect(app.text(/^Couldn't make the PDF/)).toBeVisible();
  await app.setFaults({});
  const pdf = await readPdf(await app.share('Retry'));
  expect(pdf.text).toContain('Hamburg');
});
