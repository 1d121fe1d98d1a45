import * as Authentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { lock } from '../../src/services/lock';

const mockShields = new Set();

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
}));

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    async setItemAsync(key, value) {
      if (!/^[\w.-]+$/.test(key) || typeof value !== 'string') throw new Error('Invalid item');
      values.set(key, value);
    },
  };
});

// Only the native module is mocked, because the library's JavaScript deduplicates calls.
jest.mock('../../node_modules/expo-screen-capture/build/ExpoScreenCapture', () => ({
  enableAppSwitcherProtection: async () => mockShields.add('blur'),
  disableAppSwitcherProtection: async () => mockShields.delete('blur'),
  preventScreenCapture: async () => mockShields.add('blank'),
  allowScreenCapture: async () => mockShields.delete('blank'),
}));

test('the flag is off until it is written', async () => {
  expect(await lock.readFlag()).toBe(false);
  await lock.writeFlag(true);
  expect(await lock.readFlag()).toBe(true);
  await lock.writeFlag(false);
  expect(await lock.readFlag()).toBe(false);
});

test('a flag that cannot be read does not pass for off', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt'));
  await expect(lock.readFlag()).rejects.toThrow('Could not decrypt');
});

test.each([
  ['NONE', false, 'none'],
  ['SECRET', false, 'passcode'],
  // iOS, after too many failed faces.
  ['SECRET', true, 'biometrics'],
  ['BIOMETRIC_WEAK', true, 'biometrics'],
])('level %s with enrolled %p is %s', async (level, enrolled, enrolment) => {
  Authentication.getEnrolledLevelAsync.mockResolvedValue(Authentication.SecurityLevel[level]);
  Authentication.isEnrolledAsync.mockResolvedValue(enrolled);
  expect(await lock.enrolment()).toBe(enrolment);
});

test('verifying shows the reason and leaves the passcode as a fallback', async () => {
  Authentication.authenticateAsync.mockResolvedValue({ success: true });
  expect(await lock.verify('Unlock')).toBe(true);
  expect(Authentication.authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: 'Unlock' });
});

test.each(['user_cancel', 'system_cancel', 'lockout', 'passcode_not_set', 'not_enrolled'])(
  'a prompt that ends in %s verifies nobody',
  async (error) => {
    Authentication.authenticateAsync.mockResolvedValue({ success: false, error });
    expect(await lock.verify('Unlock')).toBe(false);
  },
);

test("the shield is this platform's own", async () => {
  await lock.shield(true);
  expect([...mockShields]).toEqual([Platform.select({ ios: 'blur', android: 'blank' })]);
  await lock.shield(false);
  expect([...mockShields]).toEqual([]);
});

test('shield(true) protects a window that was created after an earlier call', async () => {
  await lock.shield(true);
  mockShields.clear();
  await lock.shield(true);
  expect(mockShields.size).toBe(1);
});
