import { getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { deviceServices } from '../../src/services/deviceServices';
import { createMemoryServices } from '../support/memoryServices';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const callsOf = (services) =>
  Object.fromEntries(Object.entries(services).map(([name, it]) => [name, Object.keys(it).sort()]));

test('the services that other tests use have the same calls as the real ones', async () => {
  const { handles, billing, ...inMemory } = await createMemoryServices();
  expect(callsOf(inMemory)).toEqual(callsOf(deviceServices));
});

test.each([
  [',', 'PLN', { decimal: ',', currency: 'PLN' }],
  ['٫', 'EGP', { decimal: '.', currency: 'EGP' }],
  [null, null, { decimal: '.', currency: null }],
])('a region with %p and %p reads as %j', (decimalSeparator, currencyCode, region) => {
  getLocales.mockReturnValue([{ decimalSeparator, currencyCode }]);
  expect(deviceServices.region()).toEqual(region);
});

test('records.open does not share a cached connection', () => {
  deviceServices.records.open();
  expect(openDatabaseAsync).toHaveBeenCalledWith('haulnote.db', { useNewConnection: true });
});
