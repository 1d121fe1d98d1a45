import { pathsOf } from '../rules/attachments';
import { LIMITS } from '../rules/limits';
import { createQueue } from '../rules/queue';
import { Refusal } from '../rules/refusal';
import { saveFailure } from './commit';
import { encodeImage } from './encodeImage';

// A file is in place before a record names it, and is removed only after the record is gone. So a
// crash leaves at most a stray file, never a record without its file.

const THUMBNAIL = { longEdge: 400, quality: 0.7, format: 'jpeg' };

const thumbnailPathOf = (path) => path.replace(/^files\//, 'thumbs/');

/** Every path that the logbook names. */
export const namedPaths = ({ pages, settings }) =>
  [settings.logoPath, ...pages.flatMap((page) => page.flatMap(pathsOf))].filter(Boolean);

/** What can't be removed now is a stray, which a later sweep takes. */
export const removeFiles =
  (paths) =>
  (_dispatch, _getState, { files }) =>
    Promise.allSettled([...paths, ...paths.map(thumbnailPathOf)].map((path) => files.remove(path)));

/** Frees temporary files. The system empties its cache anyway, so a failure costs nothing. */
export const discardFiles =
  (...uris) =>
  (_dispatch, _getState, { files }) =>
    Promise.allSettled(uris.map((uri) => files.discard(uri)));

function checkSize(bytes, name) {
  if (bytes === 0) throw new Refusal(`${name} is empty.`);
  if (bytes <= LIMITS.fileBytes) return;
  const megabytes = (count) => Math.ceil((count / 2 ** 20) * 10) / 10;
  throw new Refusal(
    `${name} is ${megabytes(bytes)} MB. A file can't be larger than ${megabytes(LIMITS.fileBytes)} MB.`,
  );
}

/** Copies a file in under a new name, and runs `saveRecord({ id, path })`. Resolves with the id. */
export const storeFile =
  ({ uri, name, extension }, saveRecord) =>
  async (dispatch, _getState, { files, newId, storage }) => {
    const id = newId();
    const path = `files/${id}.${extension}`;
    storage.claimed.add(path);
    try {
      checkSize(await files.sizeOf(uri), name ?? 'This file');
      await files.keep(uri, path);
      await saveRecord({ id, path });
      return id;
    } catch (error) {
      await dispatch(removeFiles([path]));
      throw saveFailure(error);
    }
  };

/** As `storeFile`, for an image, which is encoded again first. */
export const storeImage =
  ({ uri, name }, encoding, saveRecord) =>
  async (dispatch) => {
    const encoded = await dispatch(encodeImage(uri, encoding)).catch((cause) => {
      throw new Refusal(
        `${name ?? 'The picture'} couldn't be read. It may be damaged, or the phone's storage may be full.`,
        { cause, canRetry: true },
      );
    });
    const extension = encoding.format === 'png' ? 'png' : 'jpg';
    try {
      return await dispatch(storeFile({ uri: encoded.uri, name, extension }, saveRecord));
    } finally {
      await dispatch(discardFiles(encoded.uri));
    }
  };

export const fileUri =
  (path) =>
  (_dispatch, _getState, { files }) =>
    files.uriOf(path);

const oneThumbnailAtATime = createQueue();

/**
 * The uri of a small copy of a photo, or null when the photo is missing. Thumbnails are made when
 * first shown, so no record names them and no backup holds them.
 */
export const thumbnailUri =
  (path) =>
  async (dispatch, _getState, { files, photos }) => {
    const original = await files.uriOf(path);
    if (!original) return null;
    const existing = () => files.uriOf(thumbnailPathOf(path));
    const make = async () => {
      const { uri } = await photos.encode(original, THUMBNAIL);
      await files.keep(uri, thumbnailPathOf(path));
      await dispatch(discardFiles(uri));
      return existing();
    };
    return (
      (await existing()) ??
      oneThumbnailAtATime(async () => (await existing()) ?? make()).catch(() => original)
    );
  };
