import { budgetFor, edgeFor, PHOTO_QUALITY, shareOf, smallerEdge } from '../pdf/trip/photoBudget';
import { discardFiles } from './fileActions';

// iOS prints no image from a file, so each goes into the HTML as a data URI.

const DRAWING = { longEdge: 500, quality: 1, format: 'png' };

/** { src, width, height, bytes }, or null for a file that is missing or can't be read. */
const embed =
  (path, encoding) =>
  (dispatch, _getState, { files, photos }) => {
    async function encode() {
      const original = path && (await files.uriOf(path));
      if (!original) return null;
      const encoded = await photos.encode(original, { ...encoding, base64: true });
      await dispatch(discardFiles(encoded.uri));
      const { width, height, base64 } = encoded;
      const src = `data:image/${encoding.format};base64,${base64}`;
      return { src, width, height, bytes: (base64.length * 3) / 4 };
    }
    return encode().catch(() => null);
  };

/** A logo or a signature, with its transparency. */
export const embedDrawing = (path) => embed(path, DRAWING);

const embedPhoto = (photo, share) => async (dispatch) => {
  let picture;
  for (let longEdge = edgeFor(photo, share); longEdge !== null;) {
    const encoding = { longEdge, quality: PHOTO_QUALITY, format: 'jpeg' };
    picture = await dispatch(embed(photo.localPath, encoding));
    if (!picture) return null;
    const edge = Math.min(longEdge, Math.max(picture.width, picture.height));
    longEdge = smallerEdge(photo, share, { edge, bytes: picture.bytes });
  }
  return picture;
};

/**
 * Maps the path of each drawing and photo to its picture, within one budget for them all. What a
 * photo leaves of its share goes to the later ones. `onPhoto` is told how many are done.
 */
export const embedPictures =
  ({ drawingPaths, photos, onPhoto }) =>
  async (dispatch) => {
    const pictures = new Map();
    let bytesLeft = budgetFor(photos);
    async function add(path, embedding) {
      const picture = await dispatch(embedding);
      pictures.set(path, picture);
      bytesLeft -= picture?.bytes ?? 0;
    }
    for (const path of drawingPaths) await add(path, embedDrawing(path));
    for (const [place, photo] of photos.entries()) {
      await add(photo.localPath, embedPhoto(photo, shareOf(photos.slice(place), bytesLeft)));
      onPhoto(place + 1);
    }
    return pictures;
  };
