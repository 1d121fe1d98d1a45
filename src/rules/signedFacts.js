import { GROUPS } from './attachments';
import { conditionOf, NOT_INSPECTED, NOT_RECORDED, readingAt, showMarkWithNote } from './condition';
import { NOTHING } from './distances';
import { ENDS, WHOLE_LOAD } from './handover';
import { showMoment } from './moments';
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

// A `minor` fact is not worth a line of its own when its vehicle or category came or went.
function conditionFacts(facts, at) {
  const reading = readingAt(facts, at);
  return [
    ...conditionOf(facts).map(({ subject, [at]: { inspected, marks } }) => ({
      label: subject === WHOLE_LOAD ? ENDS[at].title : `${ENDS[at].title}, ${subject}`,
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

function factsByLabel(facts, end) {
  const all = [
    { label: 'Loading point', value: facts.loadingPoint },
    { label: 'Delivery point', value: facts.deliveryPoint },
    ...cargoFacts(facts),
    ...endsSignedAt(end).flatMap((at) => conditionFacts(facts, at)),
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
  const before = factsByLabel(facts, end);
  const after = factsByLabel(trip, end);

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
      signed: `Added ${showMoment(createdAt)}`,
      now: 'Deleted',
    }));
  return [...edits, ...deletions];
}
