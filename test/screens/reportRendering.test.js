import { screen } from '@testing-library/react-native';
import ReportChoices from '../../src/components/ReportChoices';
import TripCard from '../../src/components/TripCard';
import { makeTrip } from '../support/trips';
import { pressButton, toggleSwitch } from './support/actions';
import { launchApp } from './support/app';
import { getSwitch, getTitle } from './support/queries';

/** The real component at `path`, wrapped in a mock function that records each render. */
function mockWithRenderSpy(path) {
  return { __esModule: true, default: jest.fn(jest.requireActual(path).default) };
}

jest.mock('../../src/components/ReportChoices', () =>
  mockWithRenderSpy('../../src/components/ReportChoices'),
);
jest.mock('../../src/components/TripCard', () =>
  mockWithRenderSpy('../../src/components/TripCard'),
);

beforeEach(async () => {
  const print = { toPdf: () => new Promise(() => {}) };
  await launchApp({ pro: true, trips: [makeTrip({ endKm: 1100 })], overrides: { print } });
  await pressButton('Reports');
});

test('progress updates do not re-render the report preview', async () => {
  expect(ReportChoices).toHaveBeenCalled();
  ReportChoices.mockClear();
  await pressButton('Generate PDF');
  expect(screen.getByText('Building the report… 50%')).toBeVisible();
  expect(ReportChoices).not.toHaveBeenCalled();
});

test('"Include receipts" does not re-render the trip cards', async () => {
  expect(TripCard).toHaveBeenCalled();
  TripCard.mockClear();
  await toggleSwitch('Include receipts');
  expect(getSwitch('Include receipts')).toBeChecked();
  expect(TripCard).not.toHaveBeenCalled();
});

test('a trip card opens its trip', async () => {
  await pressButton(/Bursa/);
  expect(getTitle()).toBe('Trip');
});
