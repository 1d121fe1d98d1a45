import { CATEGORIES } from './categories';
import { LOAD_DAMAGE, marksOf, subjectsOf, VEHICLE_DAMAGE, WHOLE_LOAD } from './handover';
import { counted } from './text';
import { vehiclesOf } from './trips';
import { PARTS } from './vehicleOutline';

// The handover record put into words, once, for the screens and the PDF.

export const NOT_INSPECTED = 'Not inspected';
export const NOT_RECORDED = 'Not recorded';

const KINDS = { ...VEHICLE_DAMAGE, ...LOAD_DAMAGE };

/** Such as 'Scratch, left front door'. */
export const showMark = ({ kind, part }) =>
  part ? `${KINDS[kind].label}, ${PARTS[part].label.toLowerCase()}` : KINDS[kind].label;

export const showMarkWithNote = (mark) =>
  mark.note ? `${showMark(mark)}: ${mark.note}` : showMark(mark);

/** What a check without marks says. `compared` is whether it follows one at loading. */
export function cleanVerdict(subject, compared) {
  if (compared) return 'No new damage';
  return subject === WHOLE_LOAD ? 'In order' : 'No damage';
}

function findingOf(subject, marks, compared) {
  if (!marks.length) return cleanVerdict(subject, compared);
  if (subject !== WHOLE_LOAD) return counted(marks.length, compared ? 'new mark' : 'mark');
  const kinds = [...new Set(marks.map(showMark))].join(', ');
  return compared ? `New: ${kinds}` : kinds;
}

function stateAt(trip, end, subject) {
  const check = trip.handover[end].checks[subject];
  const atDelivery = end === 'delivery';
  const compared = atDelivery && Boolean(trip.handover.loading.checks[subject]);
  if (!check) return { inspected: false, compared, at: null, marks: [], verdict: NOT_INSPECTED };

  const first = 1 + (atDelivery ? marksOf(trip, 'loading', subject).length : 0);
  const marks = check.marks.map((mark, i) => ({ ...mark, number: first + i, isNew: compared }));
  const finding = findingOf(subject, marks, compared);
  const verdict = atDelivery && !compared ? `${finding}; not inspected at loading` : finding;
  return { inspected: true, compared, at: check.at, marks, verdict };
}

/**
 * One entry for each vehicle, or one for the load: { subject, label, loading, delivery }. Each end
 * is { inspected, compared, at, verdict, marks }, and each mark has its `number` and `isNew`. A
 * mark is new only when both ends were inspected.
 */
export const conditionOf = (trip) =>
  subjectsOf(trip).map((subject) => ({
    subject,
    label: subject === WHOLE_LOAD ? 'The load' : subject,
    loading: stateAt(trip, 'loading', subject),
    delivery: stateAt(trip, 'delivery', subject),
  }));

/** The marks on view at an end: those made there, after those from before. */
export const marksShownAt = (entry, end) =>
  end === 'delivery' ? [...entry.loading.marks, ...entry.delivery.marks] : entry.loading.marks;

/** { label, value } of the measurement at an end, or null for a category that takes none. */
export function readingAt(trip, end) {
  const field = CATEGORIES[trip.category].reading;
  if (!field) return null;
  const { reading } = trip.handover[end];
  return { label: field.label, value: reading === null ? NOT_RECORDED : field.show(reading) };
}

/** Describes how the reading at `end` differs from the expected one. Returns null if it matches. */
function getReadingDiscrepancy(trip, end) {
  const { describeDiscrepancy } = CATEGORIES[trip.category];
  const { reading } = trip.handover[end];
  if (!describeDiscrepancy || reading === null) return null;
  const loadingReading = end === 'delivery' ? trip.handover.loading.reading : null;
  return describeDiscrepancy({ reading, loadingReading, cargo: trip.categoryData });
}

function getVehicleFindings(trip, states, end) {
  const inspectedStates = states.filter((state) => state.inspected);
  const damagedStates = inspectedStates.filter((state) => state.marks.length > 0);
  const undamagedStates = inspectedStates.filter((state) => state.marks.length === 0);
  const countCompared = (subset) => subset.filter((state) => state.compared).length;
  const countUncompared = (subset) => subset.length - countCompared(subset);
  const suffix = end === 'delivery' ? '; not inspected at loading' : '';
  return [
    { count: countCompared(damagedStates), prefix: 'New damage on ', isWarning: true },
    { count: countUncompared(damagedStates), prefix: 'Damage on ', suffix, isWarning: true },
    { count: countCompared(undamagedStates), prefix: 'No new damage on ' },
    { count: countUncompared(undamagedStates), prefix: 'No damage on ', suffix },
    // `vehiclesOf` includes vehicles without a chassis number, which cannot be inspected.
    { count: vehiclesOf(trip) - inspectedStates.length, suffix: ' not inspected' },
  ]
    .filter((group) => group.count > 0)
    .map((group) => ({
      text: [group.prefix, counted(group.count, 'vehicle'), group.suffix].join(''),
      isWarning: group.isWarning,
    }));
}

/** Summarises `end` as `lines`. `warningLines` is the subset that reports damage or a discrepancy. */
export function summarizeCondition(trip, end) {
  const states = conditionOf(trip).map((entry) => entry[end]);
  const findings =
    CATEGORIES[trip.category].perVehicle && states.some((state) => state.inspected)
      ? getVehicleFindings(trip, states, end)
      : [{ text: states[0].verdict, isWarning: states[0].marks.length > 0 }];
  if (trip.handover[end].reading !== null) {
    const { label, value } = readingAt(trip, end);
    findings.push({ text: `${label}: ${value}` });
  }
  const discrepancy = getReadingDiscrepancy(trip, end);
  if (discrepancy) findings.unshift({ text: discrepancy, isWarning: true });
  return {
    lines: findings.map((finding) => finding.text),
    warningLines: findings.filter((finding) => finding.isWarning).map((finding) => finding.text),
  };
}
