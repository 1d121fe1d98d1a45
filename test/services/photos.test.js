import { photos } from '../../src/services/photos';
import { bitmaps } from './fakes/imageManipulator';

jest.mock('expo-image-manipulator', () => require('./fakes/imageManipulator'));

const PHOTO = { longEdge: 2048, quality: 0.8, format: 'jpeg' };

function picture(width, height) {
  const uri = `file:///app/cache/${width}x${height}.heic`;
  bitmaps.sizeByUri.set(uri, { width, height });
  return uri;
}

afterEach(() => expect(bitmaps.held).toBe(0));

test.each([
  [4000, 3000, 2048, 1536],
  [3000, 4000, 1536, 2048],
  [2048, 100, 2048, 100],
  [640, 480, 640, 480],
  [9000, 1, 2048, 1],
])('%i × %i is saved as %i × %i', async (across, down, width, height) => {
  expect(await photos.encode(picture(across, down), PHOTO)).toMatchObject({ width, height });
});

test('a small photo is encoded again too, which drops its location', async () => {
  const { uri } = await photos.encode(picture(640, 480), PHOTO);
  expect(uri).toMatch(/quality-0\.8\.jpeg$/);
});

test('it gives a PNG, and base64, on request', async () => {
  const saved = await photos.encode(picture(9, 9), { longEdge: 512, format: 'png', base64: true });
  expect(saved).toMatchObject({ uri: expect.stringMatching(/\.png$/), base64: 'cGl4ZWxz' });
});

test('a file that is no image is refused, and the next one still goes through', async () => {
  const refused = photos.encode('file:///app/cache/notes.txt', PHOTO);
  const next = photos.encode(picture(640, 480), PHOTO);
  await expect(refused).rejects.toThrow('could not be saved as an image');
  await expect(next).resolves.toMatchObject({ width: 640 });
});

test('ten photos at once hold no more bitmaps than one', async () => {
  await photos.encode(picture(4000, 3000), PHOTO);
  const { mostHeld } = bitmaps;
  await Promise.all(Array.from({ length: 10 }, () => photos.encode(picture(4000, 3000), PHOTO)));
  expect(bitmaps.mostHeld).toBe(mostHeld);
});
