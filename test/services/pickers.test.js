import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { pickers } from '../../src/services/pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const CANCELLED = { canceled: true, assets: null };
const picked = (...assets) => ({ canceled: false, assets });
// The iOS camera names no file.
const SHOT = { uri: 'file:///app/cache/ImagePicker/1.jpg', fileName: null, mimeType: 'image/jpeg' };
const SHOT_PICK = { uri: SHOT.uri, name: '1.jpg', mime: 'image/jpeg' };

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(CANCELLED);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);
  getDocumentAsync.mockResolvedValue(CANCELLED);
});

test.each(['camera', 'library', 'documents', 'pendingPhotos'])(
  '%s gives an empty list when nothing was picked',
  async (picker) => expect(await pickers[picker]()).toEqual([]),
);

test('the camera gives its photo', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(picked(SHOT));
  expect(await pickers.camera()).toEqual([SHOT_PICK]);
});

test('without its permission the camera stays shut', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(pickers.camera()).rejects.toMatchObject({ code: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  ['ERR_USER_REJECTED_PERMISSIONS', 'denied'],
  ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT'],
])('a camera that fails with %s rejects with %s', async (native, code) => {
  ImagePicker.launchCameraAsync.mockRejectedValue(Object.assign(new Error(), { code: native }));
  await expect(pickers.camera()).rejects.toMatchObject({ code });
});

test.each([
  [1, { allowsMultipleSelection: false }],
  [7, { allowsMultipleSelection: true, selectionLimit: 7 }],
  [200, { allowsMultipleSelection: true, selectionLimit: 50 }],
])('with room for %i, the library opens with %j and asks for nothing', async (limit, options) => {
  await pickers.library({ limit });
  expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject(options);
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  ['CMR.pdf', 'application/pdf', 'application/pdf'],
  ['CMR.PDF', undefined, 'application/pdf'],
  ['scan.heic', 'application/octet-stream', 'image/heic'],
  ['tacho.ddd', null, 'application/octet-stream'],
  ['pdf', '', 'application/octet-stream'],
])('the document %s, reported as %p, is %s', async (name, mimeType, mime) => {
  const uri = 'file:///app/cache/DocumentPicker/1';
  getDocumentAsync.mockResolvedValue(picked({ uri, name, mimeType }));
  expect(await pickers.documents({ multiple: true })).toEqual([{ uri, name, mime }]);
});

test('a photo taken while Android ended the app comes back, and so does its failure', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(picked(SHOT));
  expect(await pickers.pendingPhotos()).toEqual([SHOT_PICK]);
  ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'Unreadable' });
  await expect(pickers.pendingPhotos()).rejects.toThrow('Unreadable');
});
