import { screen } from '@testing-library/react-native';
import { workedWeek } from '../support/trips';
import { fillInputs, fireLayout, pressButton, selectOption } from './support/actions';
import { launchApp, restartApp } from './support/app';
import { getTitle } from './support/queries';

const launchWithTrips = (options) => launchApp({ pro: true, trips: workedWeek(), ...options });

describe('Dashboard', () => {
  test('prompts for the first trip when the logbook is empty', async () => {
    await launchApp();
    expect(screen.getByText('Log your first trip')).toBeVisible();
  });

  test('replaces the splash screen', async () => {
    const { handles } = await launchApp();
    expect(handles.splashHidden).toBe(true);
  });

  test('shows the totals of the current month', async () => {
    await launchWithTrips();
    expect(screen.getByLabelText('Vehicles moved: 27')).toBeVisible();
    expect(screen.getByLabelText('Deviation: +22 (2.0%)')).toBeVisible();
  });

  test('keeps a custom range across a restart', async () => {
    const services = await launchWithTrips();
    await selectOption('Custom');
    await fillInputs({ To: '2027-04-04' });
    await restartApp(services);
    expect(screen.getByLabelText('Vehicles moved: 35')).toBeVisible();
  });

  test.each([
    ['Weekly km', 'RNSVGRect'],
    ['Deviation by week', 'RNSVGCircle'],
  ])('draws the "%s" chart once it is measured', async (name, shapeType) => {
    await launchWithTrips();
    const chart = screen.getByRole('img', { name: new RegExp(`^${name}`) });
    fireLayout(chart, { width: 320, height: 176 });
    expect(chart.findAllByType(shapeType)).not.toHaveLength(0);
  });

  test('steps a chart to the previous week', async () => {
    await launchWithTrips();
    await pressButton(/^Previous week of Deviation/);
    expect(screen.getByText('No planned trips')).toBeVisible();
  });

  test('unlocks the charts through the Pro sheet', async () => {
    await launchWithTrips({ pro: false });
    await pressButton('See Haulnote Pro');
    expect(getTitle()).toBe('Haulnote Pro');
    await pressButton('Start 14-day free trial');
    expect(screen.getByRole('img', { name: /^Weekly km/ })).toBeVisible();
  });
});

describe('Statistics', () => {
  test('groups the trips by plate and by category', async () => {
    await launchWithTrips();
    await pressButton('Detailed statistics');
    expect(screen.getByLabelText('AB12CD')).toHaveTextContent(/Trips3/);
    expect(screen.getByLabelText('Automotive')).toHaveTextContent(/Trips3/);
  });
});

describe('Reports', () => {
  test('lists the trips of the selected period', async () => {
    await launchWithTrips();
    await pressButton('Reports');
    await selectOption('Weekly');
    expect(screen.getByRole('heading', { name: '4 trips' })).toBeVisible();
  });

  test.each([
    ['Client', 'All clients'],
    ['Plate', 'All plates'],
  ])('starts the %s filter at "%s"', async (filter, option) => {
    await launchWithTrips();
    await pressButton('Reports');
    await pressButton(filter);
    expect(screen.getByRole('radio', { name: option })).toBeChecked();
  });

  test.each([
    ['Generate PDF', 'application/pdf'],
    ['Export CSV', 'text/csv'],
  ])('"%s" shares a file of type %s', async (button, mime) => {
    const { handles } = await launchWithTrips();
    await pressButton('Reports');
    await pressButton(button);
    expect(handles.shared).toMatchObject([{ mime }]);
  });

  test('offers Retry after printing fails', async () => {
    const { handles, print } = await launchWithTrips();
    jest.spyOn(print, 'toPdf').mockRejectedValueOnce(new Error('Web view terminated'));
    await pressButton('Reports');
    await pressButton('Generate PDF');
    await pressButton('Retry');
    expect(handles.shared).toHaveLength(1);
  });
});
