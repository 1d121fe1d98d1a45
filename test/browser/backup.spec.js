import { createDriver } from './support/driver';
import { deleteTrip, sign, startTrip, suspendApp } from './support/steps';
import { expect, test } from './support/test';

async function createSignedTrip(app) {
  await app.open({ pro: true });
  await startTrip(app, { plate: 'AB12CD' });
  await sign(app, 'Rita');
  await app.tap('Back');
}

async function expectSignedTrip(app) {
  await app.tab('History');
  await app.tap(/AB12CD/);
  await expect(app.role('img', 'Signature of Rita')).toBeVisible();
}

test('a failed backup stays queued across a restart and retries on foreground', async ({ app }) => {
  await app.open({ pro: true });
  await app.setFaults({ backup: 'fail' });
  await startTrip(app, { plate: 'AB12CD' });
  await app.relaunch();
  await app.tab('Settings');
  await expect(app.text('Waiting to try again')).toBeVisible();
  const lastBackupRow = app.text('Last backup').locator('..');
  await expect(lastBackupRow).toContainText('Never');

  await app.setFaults({});
  await suspendApp(app, 1);
  await expect(app.text('Up to date')).toBeVisible();
  await expect(lastBackupRow).not.toContainText('Never');
});

test('an empty logbook offers to restore the automatic backup', async ({ app }) => {
  await createSignedTrip(app);
  await app.tab('Settings');
  await expect(app.text('Up to date')).toBeVisible();
  // The fault keeps the deletion out of the backup.
  await app.setFaults({ backup: 'fail' });
  await expectSignedTrip(app);
  await deleteTrip(app);
  await app.tab('Settings');
  await expect(app.text('Waiting to try again')).toBeVisible();

  await app.setFaults({});
  await app.tab('Dashboard');
  await app.tap('Restore backup');
  await expect(app.sheet('Backup restored')).toContainText(/1 new trip\s+1 file/);
  await app.submit('Done');
  await expectSignedTrip(app);
});

test.describe('importing an export on a second, free device', () => {
  let archive;
  let secondApp;

  test.beforeEach(async ({ app, browser, baseURL, viewport }) => {
    await createSignedTrip(app);
    await app.tab('Settings');
    const { name, bytes } = await app.share('Export logbook');
    archive = { name, mimeType: 'application/zip', buffer: bytes };
    secondApp = createDriver(await browser.newPage({ baseURL, viewport }));
    await secondApp.open();
    await secondApp.tab('Settings');
  });

  test.afterEach(() => secondApp.page.close());

  async function confirmImport() {
    await secondApp.submit('Import');
    await secondApp.tap('Done', secondApp.sheet('Logbook imported'));
  }

  test('previews the additions and then applies them', async () => {
    await secondApp.pick('Import logbook', archive);
    await expect(secondApp.sheet('Import this logbook?')).toContainText(
      /1 new trip\s+1 new plate\s+1 file/,
    );
    await confirmImport();
    await expectSignedTrip(secondApp);
  });

  test('adds nothing the second time', async () => {
    await secondApp.pick('Import logbook', archive);
    await confirmImport();
    await secondApp.pick('Import logbook', archive);
    await expect(secondApp.sheet('Nothing to import')).toBeVisible();
  });

  test('rejects a truncated archive', async () => {
    await secondApp.pick('Import logbook', { ...archive, buffer: archive.buffer.subarray(0, -40) });
    await expect(secondApp.text(/cut off/)).toBeVisible();
    await secondApp.tab('History');
    await expect(secondApp.heading('No trips yet')).toBeVisible();
  });
});

test.describe('the recovery screen after a failed load', () => {
  test.beforeEach(async ({ app, page }) => {
    await createSignedTrip(app);
    await app.setFaults({ records: 'fail' });
    await page.reload();
    await expect(app.heading("Your logbook couldn't be opened")).toBeVisible();
    await app.setFaults({});
  });

  test('shares the raw data', async ({ app }) => {
    const { bytes } = await app.share('Share raw data');
    expect(bytes.toString()).toContain('Łódź');
  });

  test('opens the intact logbook on retry', async ({ app }) => {
    await app.tap('Try again');
    await expectSignedTrip(app);
  });
});
