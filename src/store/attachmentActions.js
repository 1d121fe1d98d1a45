import { filesIn } from '../rules/attachments';
import { extensionOf } from '../rules/fileNames';
import { markWithPhoto, withMark } from '../rules/handover';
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

const picked = (via) => (pick) =>
  via === 'camera'
    ? { uri: pick.uri, name: null, mime: 'image/jpeg', source: 'camera' }
    : { ...pick, source: 'file' };

/** Opens the camera, the library or the document picker. Resolves with picks for `attachFile`. */
export const pickFiles =
  (target, via) =>
  async (dispatch, getState, { pickers }) => {
    const limit = roomIn(getState(), target);
    // Android may end the app while a picker is open. The next launch finds here what it was for.
    await dispatch(commit(deviceNoted({ lastPick: { target, via } })));
    const open = () => {
      if (via === 'camera') return pickers.camera();
      return via === 'library' ? pickers.library({ limit }) : pickers.documents({ multiple: true });
    };
    return (await open()).map(picked(via));
  };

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

/** { target, picks } for the photos that were being taken or chosen when Android ended the app. */
export const findInterruptedPhotos =
  () =>
  async (_dispatch, getState, { pickers }) => {
    const { target = null, via } = getState().device.lastPick ?? {};
    return { target, picks: target ? (await pickers.pendingPhotos()).map(picked(via)) : [] };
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
  changeTrip(tripId, (trip) => {
    const isKept = (id) => id !== attachmentId;
    const rest = { ...trip, attachments: trip.attachments.filter((file) => isKept(file.id)) };
    const mark = markWithPhoto(trip, attachmentId);
    if (!mark) return rest;
    return touched(withMark(rest, mark.id, (m) => ({ ...m, photoIds: m.photoIds.filter(isKept) })));
  });
