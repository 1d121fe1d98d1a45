import { CATEGORIES } from './categories';
import { notesField, textField } from './fields';

/*
 * A trip's `handover` has the same record for each end:
 *
 *   checks     by subject (a chassis number, or 'load'): { at, marks }. A subject with no check was
 *              not inspected; a check with no marks found nothing.
 *   reading    the category's measurement, or null
 *   signature  or null
 *   unsigned   { reason, at }: why there is no signature, or null
 */

export const ENDS = {
  loading: {
    label: 'Loading',
    title: 'Condition at loading',
    signer: 'Sender',
    photos: 'departure',
    pointField: 'loadingPoint',
  },
  delivery: {
    label: 'Delivery',
    title: 'Condition at delivery',
    signer: 'Recipient',
    photos: 'arrival',
    pointField: 'deliveryPoint',
  },
};

export const WHOLE_LOAD = 'load';

export const VEHICLE_DAMAGE = {
  scratch: { label: 'Scratch' },
  dent: { label: 'Dent' },
  chip: { label: 'Chip' },
  crack: { label: 'Crack' },
  missing: { label: 'Missing' },
  other: { label: 'Other' },
};

export const LOAD_DAMAGE = { damaged: { label: 'Damaged' }, short: { label: 'Short' } };

export const UNSIGNED_REASONS = {
  absent: { label: 'Nobody present' },
  refused: { label: 'Refused to sign' },
};

export const markNoteField = textField({ name: 'note', label: 'Note', keyboard: 'sentences' });

export const SIGNER_FIELDS = [
  textField({ name: 'signerName', label: 'Signer name', required: true }),
  notesField({ name: 'reservations', label: 'Reservations' }),
];

const eachEnd = (recordOf) =>
  Object.fromEntries(Object.keys(ENDS).map((end) => [end, recordOf(end)]));

export const emptyHandover = () =>
  eachEnd(() => ({ checks: {}, reading: null, signature: null, unsigned: null }));

export const subjectsOf = (trip) =>
  CATEGORIES[trip.category].perVehicle ? trip.categoryData.chassisNumbers : [WHOLE_LOAD];

export const marksOf = (trip, end, subject) => trip.handover[end].checks[subject]?.marks ?? [];

export const hasMarks = (trip, subject) =>
  Object.keys(ENDS).some((end) => marksOf(trip, end, subject).length > 0);

export const hasSignature = (trip) =>
  Object.values(trip.handover).some(({ signature }) => signature !== null);

export const hasCondition = (trip) =>
  Object.values(trip.handover).some(
    ({ checks, reading }) => reading !== null || Object.keys(checks).length > 0,
  );

export const withEnd = (trip, end, changes) => ({
  ...trip,
  handover: { ...trip.handover, [end]: { ...trip.handover[end], ...changes } },
});

/** Sets the checks of some subjects. A check of null returns its subject to "Not inspected". */
export function withChecks(trip, end, changed) {
  const all = Object.entries({ ...trip.handover[end].checks, ...changed });
  return withEnd(trip, end, { checks: Object.fromEntries(all.filter(([, check]) => check)) });
}

export const markWithPhoto = (trip, photoId) =>
  Object.values(trip.handover)
    .flatMap(({ checks }) => Object.values(checks).flatMap((check) => check.marks))
    .find((mark) => mark.photoIds.includes(photoId));

/** Changes one mark, wherever it is. */
export function withMark(trip, markId, change) {
  for (const [end, { checks }] of Object.entries(trip.handover)) {
    for (const [subject, check] of Object.entries(checks)) {
      if (!check.marks.some((mark) => mark.id === markId)) continue;
      const marks = check.marks.map((mark) => (mark.id === markId ? change(mark) : mark));
      // Taking the last mark away does not amount to saying "No damage".
      const left = marks.filter(Boolean);
      return withChecks(trip, end, { [subject]: left.length ? { ...check, marks: left } : null });
    }
  }
  return trip;
}

/**
 * The handover of `trip` once it is `edited`. Checks follow corrected chassis numbers (`savedAs`
 * maps each number to its former one) and go with removed ones. Signatures stay as signed.
 */
export function handoverAfterEdit(trip, edited, savedAs) {
  const claimed = Object.values(savedAs);
  // A form that is saved a second time names former numbers that the trip no longer has.
  const isApplied = claimed.some((number) => !subjectsOf(trip).includes(number));
  const formerly = (subject) =>
    isApplied ? subject : (savedAs[subject] ?? (claimed.includes(subject) ? null : subject));
  return eachEnd((end) => {
    const record = trip.handover[end];
    const checks = subjectsOf(edited).map((subject) => [subject, record.checks[formerly(subject)]]);
    return {
      ...record,
      checks: Object.fromEntries(checks.filter(([, check]) => check)),
      reading: edited.category === trip.category ? record.reading : null,
    };
  });
}
