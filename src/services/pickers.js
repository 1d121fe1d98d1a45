import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';
import { mimeOf } from './mime';

// Full quality, because every photo is compressed once more before it is kept.
const PHOTOS = { mediaTypes: ['images'], quality: 1 };
// Android's photo picker refuses to open when asked for more than the system's own maximum.
const MOST_AT_ONCE = 50;

const denial = () => Object.assign(new Error('The camera is not allowed.'), { code: 'denied' });

function toPicks({ canceled, assets }) {
  if (canceled) return [];
  return assets.map((asset) => {
    const name = asset.name || asset.fileName || asset.uri.split('/').pop();
    return { uri: asset.uri, name, mime: mimeOf(name, asset.mimeType) };
  });
}

/** Each picker gives a list of `{ uri, name, mime }`, which is empty when the user backs out. */
export const pickers = {
  async camera() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw denial();
    try {
      return toPicks(await launchCameraAsync(PHOTOS));
    } catch (error) {
      // Before Android 10 the camera also asks for storage as it opens.
      throw error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? denial() : error;
    }
  },

  async library({ limit = MOST_AT_ONCE } = {}) {
    const result = await launchImageLibraryAsync({
      ...PHOTOS,
      allowsMultipleSelection: limit > 1,
      selectionLimit: Math.min(limit, MOST_AT_ONCE),
    });
    return toPicks(result);
  },

  async documents({ multiple = false } = {}) {
    return toPicks(await getDocumentAsync({ multiple, copyToCacheDirectory: true, base64: false }));
  },

  /** What the camera or the library returned after Android had ended the app behind it. */
  async pendingPhotos() {
    const result = await getPendingResultAsync();
    if (result?.code) throw new Error(result.message);
    return result ? toPicks(result) : [];
  },

  openSettings: () => Linking.openSettings(),
};
