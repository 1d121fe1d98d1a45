import fs from 'node:fs/promises';
import { expect } from '@playwright/test';

const exact = (name) => (typeof name === 'string' ? { name, exact: true } : { name });

/** Works the app in a page as a user does, by the roles and names of what can be reached. */
export function createDriver(page) {
  const role = (kind, name, within = page) => within.getByRole(kind, exact(name));
  const reachable = page.locator(':not([inert], [inert] *, [aria-hidden="true"] *)');
  const remember = (key, value) =>
    page.evaluate((entry) => localStorage.setItem(...entry), [`haulnote.dev.${key}`, value]);

  const app = {
    page,
    role,
    taps: 0,
    button: (name, within) => role('button', name, within),
    heading: (name) => role('heading', name),
    sheet: (name) => role('dialog', name),
    field: (label) =>
      page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).and(reachable),
    text: (text) => page.getByText(text, { exact: true }).and(reachable),

    /** Takes a button's name or any locator, and counts the tap. */
    async tap(target, within) {
      app.taps += 1;
      await (target.click ? target : app.button(target, within)).click();
    },
    choose: (name, within) => app.tap(role('radio', name, within)),
    toggle: (name) => app.tap(role('switch', name)),
    tab: (name) => app.tap(role('tab', new RegExp(`^${name}`))),

    async fill(values) {
      for (const [label, value] of Object.entries(values)) await app.field(label).fill(value);
    },

    /** Taps the button `name` in a dialog, and waits until that dialog is unmounted. */
    async submit(name) {
      const dialog = page.getByRole('dialog').filter({ has: app.button(name) });
      const dialogHandle = await dialog.elementHandle();
      await app.tap(name, dialog);
      await page.waitForFunction((element) => !element.isConnected, dialogHandle);
    },

    /** Loads the app with empty storage. `systemTime` sets the page's clock. */
    async open({ pro = false, systemTime } = {}) {
      if (systemTime) await page.clock.setSystemTime(systemTime);
      if (pro) {
        await page.addInitScript((key) => {
          const account = JSON.stringify({ tier: 'pro', expiresAt: null, trialUsed: true });
          if (!localStorage.getItem(key)) localStorage.setItem(key, account);
        }, 'haulnote.dev.billing');
      }
      await page.goto('/');
      await expect(pro ? app.button('Restore backup') : app.heading('Dashboard')).toBeVisible();
    },

    async relaunch() {
      await page.reload();
      await expect(app.heading('Dashboard')).toBeVisible();
    },

    /** Such as { camera: 'refuse', records: 'fail' }. Services not named work normally. */
    setFaults: (faults) => remember('faults', JSON.stringify(faults)),
    setEnrolment: (enrolment) => remember('enrolment', enrolment),

    /** 'hidden' sends the app to the background, and 'visible' brings it back. */
    setVisibility: (state) =>
      page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, state),

    async pick(button, files) {
      const chooser = page.waitForEvent('filechooser');
      await app.tap(button);
      await (await chooser).setFiles(files);
    },

    /** Resolves with the { name, bytes } that the tap sent to the share sheet. */
    async share(button) {
      const sharing = page.waitForEvent('download');
      await app.tap(button);
      const download = await sharing;
      return {
        name: download.suggestedFilename(),
        bytes: await fs.readFile(await download.path()),
      };
    },

    /** Resolves with the natural size of the `image` locator as 'width×height'. */
    getImageSize: (image) =>
      image.evaluate(async (element) => {
        await element.decode();
        return `${element.naturalWidth}×${element.naturalHeight}`;
      }),

    /** Drags through points given as fractions of the target's size. */
    async drag(target, points) {
      await target.scrollIntoViewIfNeeded();
      const { x, y, width, height } = await target.boundingBox();
      const [first, ...rest] = points.map(([across, down]) => [
        x + across * width,
        y + down * height,
      ]);
      await page.mouse.move(...first);
      await page.mouse.down();
      for (const point of rest) await page.mouse.move(...point);
      await page.mouse.up();
    },
  };
  return app;
}
