import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';

const FLAG_KEY = 'haulnote.lock';
const FULL_BLUR = 1;

export const lock = {
  readFlag: async () => (await getItemAsync(FLAG_KEY)) === 'on',

  writeFlag: (on) => setItemAsync(FLAG_KEY, on ? 'on' : 'off'),

  async enrolment() {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'none';
    return (await isEnrolledAsync()) ? 'biometrics' : 'passcode';
  },

  /** Asks for a face or a finger, with the phone's passcode as the fallback. */
  async verify(reason) {
    const { success } = await authenticateAsync({ promptMessage: reason });
    return success;
  },

  /** Hides the app's picture in the app switcher. On Android that also stops screenshots. */
  async shield(on) {
    if (Platform.OS === 'ios') {
      await (on
        ? enableAppSwitcherProtectionAsync(FULL_BLUR)
        : disableAppSwitcherProtectionAsync());
      return;
    }
    // The library ignores a repeated prevent call, but a recreated activity needs the flag again.
    await allowScreenCaptureAsync();
    if (on) await preventScreenCaptureAsync();
  },
};
