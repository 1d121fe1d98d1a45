import { marksOf, subjectsOf, withChecks, withEnd, withMark } from '../rules/handover';
import { LIMITS } from '../rules/limits';
import { momentAt, timeOf } from '../rules/moments';
import { Refusal } from '../rules/refusal';
import { changeTrip, touched } from './changeTrip';
import { storeImage } from './fileActions';
import { demand } from './selectors';

const SIGNATURE = { longEdge: 1000, quality: 1, format: 'png' };

const editTrip = (id, change) => changeTrip(id, (trip) => touched(change(trip)));
const now = () => momentAt(Date.now());

/** Returns a signed check without marks, so that Undo then "No damage" keeps its timestamp. */
const findSignedCleanCheck = (trip, end, subject) =>
  Object.values(trip.handover)
    .map(({ signature }) => signature?.facts.handover[end].checks[subject])
    .find((check) => check?.marks.length === 0);

/** Records a check without marks for each of `subjects` that has no check at `end`. */
export const recordNoDamage = (tripId, end, subjects) =>
  editTrip(tripId, (trip) => {
    const newChecks = {};
    for (const subject of subjectsOf(trip)) {
      if (!subjects.includes(subject) || trip.handover[end].checks[subject]) continue;
      newChecks[subject] = findSignedCleanCheck(trip, end, subject) ?? { at: now(), marks: [] };
    }
    return withChecks(trip, end, newChecks);
  });

export const undoNoDamage = (tripId, end, subject) =>
  editTrip(tripId, (trip) =>
    marksOf(trip, end, subject).length ? trip : withChecks(trip, end, { [subject]: null }),
  );

/** The screen chooses the mark's `id`, so a second tap or a retry adds no second mark. */
export const addMark = (tripId, end, subject, { id, part = null, kind }) =>
  editTrip(tripId, (trip) => {
    if (!subjectsOf(trip).includes(subject))
      throw new Refusal('This is no longer part of the cargo.');
    const marks = marksOf(trip, end, subject);
    if (marks.some((mark) => mark.id === id)) return withMark(trip, id, (m) => ({ ...m, kind }));
    if (marks.length >= LIMITS.marksPerCheck) {
      throw new Refusal(`An inspection can't have more than ${LIMITS.marksPerCheck} marks.`);
    }
    const mark = { id, part, kind, note: null, photoIds: [] };
    return withChecks(trip, end, { [subject]: { at: now(), marks: [...marks, mark] } });
  });

export const noteMark = (tripId, markId, note) =>
  editTrip(tripId, (trip) => withMark(trip, markId, (mark) => ({ ...mark, note })));

/** The mark's photos stay among the trip's attachments. */
export const deleteMark = (tripId, markId) =>
  editTrip(tripId, (trip) => withMark(trip, markId, () => null));

export const recordReading = (tripId, end, reading) =>
  editTrip(tripId, (trip) => withEnd(trip, end, { reading }));

/** Records why nobody signed, or takes that back with null. */
export const recordUnsigned = (tripId, end, reason) =>
  editTrip(tripId, (trip) => withEnd(trip, end, { unsigned: reason && { reason, at: now() } }));

/** A merge keeps the later signature, so a new one is never dated before the one it replaces. */
const signedAtAfter = (previous) =>
  momentAt(Math.max(Date.now(), previous ? timeOf(previous.signedAt) + 1000 : 0));

/** `facts` is `factsToSign` of the trip as the signer saw it, and `png` the drawing in base64. */
export const saveSignature =
  (tripId, end, { signerName, reservations = null, facts, png }) =>
  async (dispatch, getState) => {
    demand(getState(), 'signature');
    const saveRecord = ({ id, path }) =>
      dispatch(
        changeTrip(tripId, (trip) => {
          const signedAt = signedAtAfter(trip.handover[end].signature);
          const signature = {
            id,
            tripId,
            signerName,
            reservations,
            imagePath: path,
            signedAt,
            facts,
          };
          return withEnd(trip, end, { signature, unsigned: null });
        }),
      );
    const drawing = { uri: `data:image/png;base64,${png}`, name: 'The signature' };
    await dispatch(storeImage(drawing, SIGNATURE, saveRecord));
  };
