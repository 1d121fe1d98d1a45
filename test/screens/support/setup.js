import { DeviceEventEmitter } from 'react-native';
import { mockAppState } from './device';

// The last day of the month in which the trips of test/support/trips.js start.
const NOW = new Date('2027-03-31T12:00:00');

const consoleError = jest.spyOn(console, 'error').mockImplementation();
const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();

/** Returns the logged errors as text, and marks them as expected. */
export function takeConsoleErrors() {
  const messages = consoleError.mock.calls.map((args) => args.join(' '));
  consoleError.mockClear();
  return messages;
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  mockAppState();
  // React Native's Keyboard module keeps its state between tests.
  DeviceEventEmitter.emit('keyboardDidHide');
});

afterEach(() => {
  expect(takeConsoleErrors()).toEqual([]);
  expect(consoleWarn.mock.calls).toEqual([]);
});
