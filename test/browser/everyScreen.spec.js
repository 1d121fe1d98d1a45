import { AxeBuilder } from '@axe-core/playwright';
import { enlargeText, findMisfits } from './support/looks';
import { expect, test } from './support/test';
import { TOURS } from './support/tours';

const DEVICES = [
  { name: '390', viewport: { width: 390, height: 844 }, audited: true },
  { name: '320', viewport: { width: 320, height: 568 } },
  { name: '320-large-text', viewport: { width: 320, height: 693 }, largeText: true },
  { name: '820', viewport: { width: 820, height: 1180 } },
];

// When set, a screenshot of every checked state is written to this directory.
const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY;

for (const { name: device, viewport, audited, largeText } of DEVICES) {
  test.describe(`at ${device}`, () => {
    test.use({ viewport });

    for (const [name, tour] of Object.entries(TOURS)) {
      test(`${name} fits the screen and is accessible`, async ({ app, page }) => {
        if (largeText) await page.addInitScript(enlargeText);
        await tour(app, async (place) => {
          await expect
            .configure({ soft: true, timeout: 3000 })
            .poll(() => page.evaluate(findMisfits), place)
            .toEqual([]);
          if (audited) {
            const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
            expect
              .soft(
                violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
                place,
              )
              .toEqual([]);
          }
          if (SCREENSHOT_DIRECTORY) {
            await page.waitForTimeout(300);
            await page.screenshot({
              path: `${SCREENSHOT_DIRECTORY}/${device}/${name}-${place}.png`,
            });
          }
        });
      });
    }
  });
}
