import { fireEvent, screen } from '@testing-library/react-native';
import { cars, chassisNumber, makeTrip, makeTrips } from '../support/trips';
import { fillInputs, openTab, pressButton, selectOption } from './support/actions';
import { launchApp, launchOnTripDetail } from './support/app';
import { flushUpdates } from './support/device';
import { getButton, getInput, getTitle, queryButton } from './support/queries';

describe('Trip form', () => {
  test('saves a new trip and opens its detail screen', async () => {
    await launchApp();
    await openTab('New trip');
    await fillInputs({ 'Loading point': 'Hamburg', 'Delivery point': 'Łódź', 'Start km': '0' });
    await pressButton('Save trip');
    expect(getTitle()).toBe('Trip');
    expect(screen.getByText('Łódź')).toBeVisible();
  });

  test('shows a validation error for an empty required field', async () => {
    await launchApp();
    await openTab('New trip');
    await pressButton('Save trip');
    expect(screen.getByText('Loading point is required.')).toBeVisible();
  });

  test.each([
    ['Automotive', 'Chassis number'],
    ['Food & cold chain', 'Set temperature'],
    ['Container', 'Container ID'],
    ['Pallets', 'Pallet count'],
    ['Machinery', 'Oversize'],
    ['Hazmat (ADR)', 'UN number'],
  ])('adds the fields of %s', async (category, label) => {
    await launchApp();
    await openTab('New trip');
    await selectOption(category);
    expect(screen.getByLabelText(label)).toBeVisible();
  });

  test('fills an input from a suggestion', async () => {
    await launchApp({ trips: [makeTrip({ endKm: 1100 })] });
    await openTab('New trip');
    await fillInputs({ 'Delivery point': 'gem' });
    fireEvent.press(screen.getByLabelText('Gemlik'));
    expect(getInput('Delivery point')).toHaveDisplayValue('Gemlik');
  });

  test('corrects a chassis number in a sheet', async () => {
    await launchOnTripDetail(cars(1));
    await pressButton('Edit');
    await pressButton(`Correct ${chassisNumber(1)}`);
    await fillInputs({ 'Chassis number': chassisNumber(7) });
    await pressButton('Done');
    expect(getButton(`Correct ${chassisNumber(7)}`)).toBeVisible();
  });

  test('is replaced by the Pro sheet at the free limit', async () => {
    await launchApp({ trips: makeTrips(5) });
    await openTab('New trip');
    expect(getTitle()).toBe('Haulnote Pro');
  });
});

describe('Active trips', () => {
  test('shows an empty state', async () => {
    await launchApp();
    await openTab('Active');
    expect(screen.getByText('No active trips')).toBeVisible();
  });

  test('closes a trip in a sheet', async () => {
    await launchApp({ trips: [makeTrip({ startKm: 120500, plannedKm: 300 })] });
    await openTab('Active');
    await pressButton('Close trip');
    await fillInputs({ 'End km': '120830' });
    await pressButton('Confirm');
    expect(screen.getByText('Completed')).toBeVisible();
    expect(screen.getByText(/^\+30.*\(10\.0%\)$/)).toBeVisible();
  });
});

describe('Trip detail', () => {
  test('shares the trip PDF', async () => {
    const { handles } = await launchOnTripDetail({ endKm: 1100 });
    await pressButton('Share trip PDF');
    expect(handles.shared).toMatchObject([{ mime: 'application/pdf' }]);
  });

  test('shows progress while the PDF is printed', async () => {
    const print = { toPdf: () => new Promise(() => {}) };
    await launchOnTripDetail({ endKm: 1100 }, { overrides: { print } });
    await pressButton('Share trip PDF');
    expect(screen.getByRole('progressbar', { name: 'Building the PDF' })).toBeVisible();
  });

  test('returns to the list after the trip is deleted', async () => {
    await launchOnTripDetail();
    await pressButton('Delete');
    expect(getTitle()).toBe('Delete this trip?');
    await pressButton('Delete');
    expect(screen.getByText('No trips yet')).toBeVisible();
  });
});

describe('History', () => {
  async function launchOnHistory() {
    await launchApp({ trips: [makeTrip(), makeTrip({ loadingPoint: 'Łódź', endKm: 1100 })] });
    await openTab('History');
  }

  test('filters by search text', async () => {
    await launchOnHistory();
    await fillInputs({ 'Search trips': 'lodz' });
    expect(getButton(/Łódź/)).toBeVisible();
    expect(queryButton(/Bursa/)).toBeNull();
  });

  test.each([
    ['Category', 'Pallets'],
    ['Status', 'Completed'],
    ['Date', 'Last month'],
  ])('filters by %s in a sheet', async (filter, option) => {
    await launchOnHistory();
    await pressButton(filter);
    await selectOption(option);
    expect(getButton(`${filter}: ${option}`)).toBeVisible();
    expect(queryButton(/Bursa/)).toBeNull();
  });

  test("deletes a trip through the row's accessibility action", async () => {
    await launchOnHistory();
    fireEvent(getButton(/Bursa/), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await flushUpdates();
    await pressButton('Delete');
    expect(screen.getByText('Trip deleted.')).toBeVisible();
    expect(queryButton(/Bursa/)).toBeNull();
  });
});
