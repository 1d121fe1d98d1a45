import { loadSample } from './support/steps';
import { expect, test } from './support/test';

async function scrollUntilVisible(page, locator) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(locator).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test.beforeEach(async ({ app }) => {
  await app.open({ systemTime: '2027-03-10T12:00:00Z' });
  await loadSample(app, 500);
  await app.tab('History');
});

test('a search scrolls back to the newest match', async ({ app, page }) => {
  await scrollUntilVisible(page, app.heading('February 2027'));
  await app.fill({ 'Search trips': 'cmr' });
  await expect(app.heading('March 2027')).toBeInViewport();
});

test('scrolling loads matches beyond the first batch', async ({ app, page }) => {
  await app.fill({ 'Search trips': 'cmr' });
  await expect(app.heading('January 2027')).toBeHidden();
  await scrollUntilVisible(page, app.heading('January 2027'));
});
