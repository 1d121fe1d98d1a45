import { screen } from '@testing-library/react-native';
import { makeTrips } from '../support/trips';
import { createCloud, exportOf, newPhone } from '../transfer/phones';
import { fillInputs, openTab, pressButton, selectOption, toggleSwitch } from './support/actions';
import { launchApp } from './support/app';
import { getButton, getSwitch, getTitle, queryButton } from './support/queries';

async function launchOnSettings(options) {
  const services = await launchApp(options);
  await openTab('Settings');
  return services;
}

describe('Settings', () => {
  test.each([
    ['Company name', 'Nowak Transport'],
    ['Weekly target', '900'],
  ])('edits "%s" in a sheet', async (label, text) => {
    await launchOnSettings();
    await pressButton(label);
    await fillInputs({ [label]: text });
    await pressButton('Save');
    expect(getButton(label)).toHaveTextContent(text, { exact: false });
  });

  test('applies the distance unit to the Dashboard', async () => {
    await launchOnSettings();
    await pressButton('Distance unit');
    await selectOption(/mi/i);
    await pressButton('Save');
    await openTab('Dashboard');
    expect(screen.getByLabelText('Total mi: 0')).toBeVisible();
  });

  test('shows the selected logo', async () => {
    const { handles } = await launchOnSettings();
    handles.queuePick('library', [{ name: 'logo.png', mime: 'image/png' }]);
    await pressButton('Logo');
    expect(screen.getByLabelText('Company logo')).toBeVisible();
  });

  test('confirms a completed backup', async () => {
    const overrides = { backupStore: createCloud().connect() };
    await launchOnSettings({ pro: true, trips: makeTrips(1), overrides });
    await pressButton('Back up now');
    expect(screen.getByText('Your logbook is backed up.')).toBeVisible();
  });

  test('shares an export', async () => {
    const { handles } = await launchOnSettings({ trips: makeTrips(1) });
    await pressButton('Export logbook');
    expect(handles.shared).toMatchObject([{ mime: 'application/zip' }]);
  });

  test('imports an export after confirmation', async () => {
    const content = await exportOf(await newPhone({ trips: makeTrips(2) }));
    const { handles } = await launchOnSettings();
    handles.queuePick('documents', [{ name: 'export.zip', mime: 'application/zip', content }]);
    await pressButton('Import logbook');
    await pressButton('Import');
    expect(getTitle()).toBe('Logbook imported');
    await pressButton('Done');
    expect(screen.getByLabelText('Active, 2 trips')).toBeVisible();
  });
});

describe('Plates', () => {
  test('adds a default plate in upper case', async () => {
    await launchOnSettings({ plates: [] });
    await pressButton('Plates');
    await pressButton('Add plate');
    await fillInputs({ Plate: 'ab12cd' });
    await toggleSwitch('Default plate');
    await pressButton('Save plate');
    expect(getSwitch('AB12CD is the default')).toBeChecked();
  });

  test('edits a plate', async () => {
    await launchOnSettings();
    await pressButton('Plates');
    await pressButton('Edit AB12CD');
    await fillInputs({ Plate: 'XY99' });
    await pressButton('Save plate');
    expect(getButton('Edit XY99')).toBeVisible();
  });
});

describe('without a Billing service', () => {
  const UNAVAILABLE = "Purchases aren't available in this version of Haulnote.";
  const options = { overrides: { billing: undefined } };

  test('the Pro sheet offers no purchase', async () => {
    await launchOnSettings(options);
    await pressButton('Haulnote Pro');
    expect(screen.getByText(UNAVAILABLE)).toBeVisible();
    expect(queryButton(/trial|Subscribe|Restore/)).toBeNull();
  });

  test('"Restore purchases" fails and leaves the plan unchanged', async () => {
    await launchOnSettings(options);
    await pressButton('Restore purchases');
    expect(screen.getByText(UNAVAILABLE)).toBeVisible();
    expect(screen.getByText('Free')).toBeVisible();
  });
});

describe('without a BackupStore service', () => {
  test('Settings reports cloud backup as unavailable', async () => {
    await launchOnSettings({ pro: true, trips: makeTrips(1) });
    expect(screen.getByText('Not available in this version')).toBeVisible();
    expect(screen.queryByText(/Back up now|Last backup|Up to date/)).toBeNull();
  });

  test('the empty Dashboard offers no restore', async () => {
    await launchApp({ pro: true });
    expect(screen.getByText('Log your first trip')).toBeVisible();
    expect(queryButton('Restore backup')).toBeNull();
  });
});
