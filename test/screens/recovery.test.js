import { screen } from '@testing-library/react-native';
import { FORMAT_VERSION } from '../../src/rules/records';
import * as statistics from '../../src/store/queries/statistics';
import { backUpNow } from '../../src/store/transfer/backupActions';
import { openPhone, rowsOf, runSql } from '../support/stores';
import { makeTrips } from '../support/trips';
import { createCloud, newPhone } from '../transfer/phones';
import { openTab, pressButton } from './support/actions';
import { launchApp, mountApp } from './support/app';
import { getTitle, queryButton } from './support/queries';
import { takeConsoleErrors } from './support/setup';

const overwriteRow = (services, key, value) =>
  runSql(services, 'UPDATE records SET value = ? WHERE key = ?', [value, key]);

async function backUpTrips(cloud, tripCount) {
  const { services, store } = await newPhone({ cloud, pro: true, trips: makeTrips(tripCount) });
  await store.dispatch(backUpNow());
  return services;
}

describe('a damaged page', () => {
  const WARNING = 'Part of your logbook is damaged';

  beforeEach(async () => {
    const services = await backUpTrips(createCloud(), 2);
    await overwriteRow(services, 'page:0', '[{"id":"99e8');
    await mountApp(services);
  });

  test('is reported on the Dashboard', () => {
    expect(screen.getByText(WARNING)).toBeVisible();
  });

  test('is restored from the backup', async () => {
    await pressButton('Bring back from the backup');
    expect(getTitle()).toBe('Backup restored');
    await pressButton('Done');
    expect(screen.getByLabelText('Active, 2 trips')).toBeVisible();
  });

  test('is no longer reported after the warning is dismissed', async () => {
    await pressButton('Everything is back');
    await pressButton('Hide the warning');
    expect(getTitle()).toBe('Dashboard');
    expect(screen.queryByText(WARNING)).toBeNull();
  });
});

describe("another phone's backup", () => {
  beforeEach(async () => {
    const cloud = createCloud();
    await backUpTrips(cloud, 2);
    const { services } = await newPhone({ cloud, pro: true, trips: makeTrips(1) });
    await mountApp(services);
    await openTab('Settings');
  });

  test('blocks "Back up now"', async () => {
    await pressButton('Back up now');
    expect(screen.getByText(/Restore it first, so that none is lost/)).toBeVisible();
    expect(screen.getByText('Waiting for a restore')).toBeVisible();
  });

  test('is merged by "Restore first"', async () => {
    await pressButton('Restore first');
    await pressButton('Done');
    expect(screen.getByLabelText('Active, 3 trips')).toBeVisible();
    expect(queryButton('Restore first')).toBeNull();
  });
});

describe('Recovery screen', () => {
  async function createNewerLogbook() {
    const { services } = await openPhone({ trips: makeTrips(1) });
    await overwriteRow(services, 'format', String(FORMAT_VERSION + 1));
    return services;
  }

  test('refuses a newer format and leaves its rows unchanged', async () => {
    const services = await createNewerLogbook();
    const expectedRows = await rowsOf(services);
    await mountApp(services);
    await pressButton('Try again');
    expect(screen.getByText('This logbook needs a newer Haulnote')).toBeVisible();
    expect(await rowsOf(services)).toEqual(expectedRows);
  });

  test('shares the raw data', async () => {
    const services = await createNewerLogbook();
    await mountApp(services);
    await pressButton('Share raw data');
    expect(services.handles.shared).toHaveLength(1);
  });

  test('opens the logbook when a second load succeeds', async () => {
    const { services } = await openPhone({ trips: makeTrips(1) });
    jest.spyOn(services.records, 'open').mockRejectedValueOnce(new Error('disk I/O error'));
    await mountApp(services);
    expect(screen.getByText("Your logbook couldn't be opened")).toBeVisible();
    await pressButton('Try again');
    expect(screen.getByLabelText('Active, 1 trip')).toBeVisible();
  });
});

describe('a render error', () => {
  let statisticsSpy;

  beforeEach(async () => {
    statisticsSpy = jest.spyOn(statistics, 'statisticsOf').mockImplementation(() => {
      throw new Error('Injected render error');
    });
    await launchApp({ pro: true, trips: makeTrips(1) });
    await pressButton('Detailed statistics');
    expect(takeConsoleErrors()).toEqual([expect.stringContaining('Injected render error')]);
  });

  afterEach(() => statisticsSpy.mockRestore());

  test('shows a way back', async () => {
    expect(screen.getByText("This screen couldn't be shown")).toBeVisible();
    await pressButton('Go back');
    expect(getTitle()).toBe('Dashboard');
  });

  test('is cleared by "Try again" once its cause is gone', async () => {
    statisticsSpy.mockRestore();
    await pressButton('Try again');
    expect(getTitle()).toBe('Detailed statistics');
  });
});
