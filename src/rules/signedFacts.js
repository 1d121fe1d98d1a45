import { GROUPS } from './attachments';
import { conditionOf, NOT_INSPECTED, NOT_RECORDED, readingAt, showMarkWithNote } from './condition';
import { NOTHING } from './distances';
import { ENDS, marksOf, subjectsOf, WHOLE_LOAD } from './handover';
import { showZonedMoment } from './moments';
import { cargoFacts } from './trips';

/** The sender signs for loading. The recipient is shown both ends. */
export const endsSignedAt = (end) => (end === 'loading' ? ['loading'] : ['loading', 'delivery']);

/**
 * The copy of the facts that a signature keeps. It has a trip's shape, so the same code puts both
 * into words, and a later change of wording cannot pass for a change of fact.
 */
export function factsToSign(trip, end) {
  const covered = endsSignedAt(end);
  const recordAt = (at) =>
    covered.includes(at)
      ? { checks: trip.handover[at].checks, reading: trip.handover[at].reading }
      : { checks: {}, reading: null };
  const { loadingPoint, deliveryPoint, category, categoryData, vehiclesCount } = trip;
  return {
    loadingPoint,
    deliveryPoint,
    category,
    categoryData,
    vehiclesCount,
    handover: { loading: recordAt('loading'), delivery: recordAt('delivery') },
    attachments: trip.attachments
      .filter((file) => covered.some((at) => ENDS[at].photos === file.kind))
      .map(({ id, kind, createdAt }) => ({ id, kind, createdAt })),
  };
}

/** Whether any signature of `trip` covers the condition at `end`. */
export const isConditionSigned = (trip, end) =>
  Object.keys(ENDS).some(
    (signedEnd) => trip.handover[signedEnd].signature && endsSignedAt(signedEnd).includes(end),
  );

const getMarkIds = (trip, subject) =>
  Object.keys(ENDS).flatMap((end) => marksOf(trip, end, subject).map((mark) => mark.id));

/**
 * Returns the subject of `trip` that `signedSubject` was corrected to, identified by a shared mark
 * id, or else `signedSubject`. A mark that moved to another signed vehicle is not a correction.
 */
function resolveSubject(signedSubject, facts, trip) {
  if (subjectsOf(trip).includes(signedSubject)) return signedSubject;
  const signedMarkIds = getMarkIds(facts, signedSubject);
  const correctedSubject = subjectsOf(trip)
    .filter((subject) => !subjectsOf(facts).includes(subject))
    .find((subject) => getMarkIds(trip, subject).some((id) => signedMarkIds.includes(id)));
  return correctedSubject ?? signedSubject;
}

// A `minor` fact is omitted from the changes when its vehicle or category was added or removed.
function getConditionFacts(facts, at, trip) {
  const reading = readingAt(facts, at);
  return [
    ...conditionOf(facts).map(({ subject, [at]: { inspected, marks } }) => ({
      label:
        subject === WHOLE_LOAD
          ? ENDS[at].title
          : `${ENDS[at].title}, ${resolveSubject(subject, facts, trip)}`,
      value: inspected
        ? marks.map(showMarkWithNote).join('; ') || 'Inspected, no marks'
        : NOT_INSPECTED,
      minor: marks.length === 0,
    })),
    ...(reading
      ? [{ ...reading, label: `${reading.label} at ${at}`, minor: reading.value === NOT_RECORDED }]
      : []),
  ];
}

/** Vehicles are labelled with the chassis numbers that they have in `trip`. */
function indexFactsByLabel(facts, end, trip) {
  const all = [
    { label: 'Loading point', value: facts.loadingPoint },
    { label: 'Delivery point', value: facts.deliveryPoint },
    ...cargoFacts(facts),
    ...endsSignedAt(end).flatMap((at) => getConditionFacts(facts, at, trip)),
  ];
  return new Map(all.map((fact) => [fact.label, fact]));
}

/** The lines of a fact that the other lacks, so a list shows only the entries that differ. */
function linesOnlyIn(fact, other) {
  const others = other?.value.split('\n') ?? [];
  const lines = fact?.value.split('\n').filter((line) => !others.includes(line)) ?? [];
  return lines.join('\n') || NOTHING;
}

/** How the trip differs from what was signed at `end`: [{ label, signed, now }]. */
export function changesSinceSigning(trip, end) {
  const facts = trip.handover[end].signature?.facts;
  if (!facts) return [];
  const before = indexFactsByLabel(facts, end, trip);
  const after = indexFactsByLabel(trip, end, trip);

  const edits = [...new Set([...before.keys(), ...after.keys()])].flatMap((label) => {
    const [was, is] = [before.get(label), after.get(label)];
    if (!(was && is) && (was ?? is).minor) return [];
    const change = { label, signed: linesOnlyIn(was, is), now: linesOnlyIn(is, was) };
    return change.signed === change.now ? [] : [change];
  });
  const deletions = facts.attachments
    .filter(({ id }) => !trip.attachments.some((file) => file.id === id))
    .map(({ kind, createdAt }) => ({
      label: `${GROUPS[kind].label} photo`,
      signed: `Added ${showZonedMoment(createdAt)}`,
      now: 'Deleted',
    }));
  return [...edits, ...deletions];
}
