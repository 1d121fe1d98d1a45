import { filesIn } from '../rules/attachments';
import { extensionOf } from '../rules/fileNames';
import { withMark } from '../rules/handover';
import { LIMITS } from '../rules/limits';
import { momentAt } from '../rules/moments';
import { Refusal } from '../rules/refusal';
import { shortened, tidy } from '../rules/text';
import { changeTrip, existingTrip, touched } from './changeTrip';
import { commit } from './commit';
import { discardFiles, storeFile, storeImage } from './fileActions';
import { demand } from './selectors';
import { deviceNoted } from './slices/device';
import { tripSaved } from './slices/trips';

// A target says where a file goes: { tripId, kind }, and `markId` for a photo of damage.

const PHOTO = { longEdge: LIMITS.photoEdge, quality: 0.8, format: 'jpeg' };
const RECENT_CURRENCIES = 4;

/** How many more files the group can hold. Throws when the answer is none. */
function roomIn(state, { tripId, kind }) {
  const used = filesIn(existingTrip(state, tripId), kind).length;
  demand(state, 'files', used);
  if (used >= LIMITS.filesPerGroup) {
    throw new Refusal(`A group can't hold more than ${LIMITS.filesPerGroup} files.`);
  }
  return LIMITS.filesPerGroup - used;
}

/** Opens the camera, the library or the document picker. Resolves with picks for `attachFile`. */
export const pickFiles =
  (target, via) =>
  async (dispatch, getState, { pickers }) => {
    const limit = roomIn(getState(), target);
    if (via === 'camera') {
      // Android may end the app while the camera is open. The next launch finds the target here.
      await dispatch(commit(deviceNoted({ cameraTarget: target })));
      return (await pickers.camera()).map(fromCamera);
    }
    const picking =
      via === 'library' ? pickers.library({ limit }) : pickers.documents({ multiple: true });
    return (await picking).map((pick) => ({ ...pick, source: 'file' }));
  };

const fromCamera = ({ uri }) => ({ uri, name: null, mime: 'image/jpeg', source: 'camera' });

/** Resolves with the new attachment's id. After a failure the same pick can be tried again. */
export const attachFile = (target, pick) => async (dispatch, getState) => {
  roomIn(getState(), target);
  const { tripId, kind, markId } = target;
  const isImage = pick.mime.startsWith('image/');
  const name = shortened(tidy(pick.name ?? ''), LIMITS.fieldLength) || null;

  const saveRecord = ({ id, path }) =>
    dispatch(
      changeTrip(tripId, (trip, state) => {
        roomIn(state, target);
        const attachment = {
          id,
          tripId,
          kind,
          localPath: path,
          mime: isImage ? 'image/jpeg' : pick.mime,
          name,
          source: pick.source,
          amount: null,
          currency: null,
          createdAt: momentAt(Date.now()),
        };
        const attached = { ...trip, attachments: [...trip.attachments, attachment] };
        if (!markId) return attached;
        return touched(
          withMark(attached, markId, (m) => ({ ...m, photoIds: [...m.photoIds, id] })),
        );
      }),
    );

  const file = { uri: pick.uri, name, extension: extensionOf(pick.name) };
  const id = await dispatch(
    isImage ? storeImage(file, PHOTO, saveRecord) : storeFile(file, saveRecord),
  );
  await dispatch(discardFiles(pick.uri));
  return id;
};

/** { target, picks } for a photo that was being taken when Android ended the app. */
export const findInterruptedPhotos =
  () =>
  async (_dispatch, getState, { pickers }) => {
    const target = getState().device.cameraTarget;
    return { target, picks: target ? (await pickers.pendingPhotos()).map(fromCamera) : [] };
  };

export const saveReceipt = (tripId, attachmentId, { amount, currency }) =>
  commit((state) => {
    const trip = existingTrip(state, tripId);
    const attachments = trip.attachments.map((file) =>
      file.id === attachmentId ? { ...file, amount, currency } : file,
    );
    const recent = new Set([currency, ...state.device.recentCurrencies]);
    return [
      tripSaved(touched({ ...trip, attachments })),
      deviceNoted({ recentCurrencies: [...recent].slice(0, RECENT_CURRENCIES) }),
    ];
  });

export const deleteAttachment = (tripId, attachmentId) =>
  changeTrip(tripId, (trip) => ({
    ...trip,
    attachments: trip.attachments.filter((file) => file.id !== attachmentId),
  }));
