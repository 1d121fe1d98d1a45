import { filesIn, GROUPS, isPhoto } from '../../rules/attachments';
import { conditionOf, marksShownAt } from '../../rules/condition';
import { ENDS } from '../../rules/handover';
import { changesSinceSigning, endsSignedAt } from '../../rules/signedFacts';
import { isCompleted } from '../../rules/trips';

function hasReachedDelivery(trip) {
  const { checks, reading, signature, unsigned } = trip.handover.delivery;
  return (
    isCompleted(trip) ||
    [reading, signature, unsigned].some((recorded) => recorded !== null) ||
    Object.keys(checks).length > 0 ||
    filesIn(trip, ENDS.delivery.photos).length > 0
  );
}

/** Each change once, with the `ends` whose signature it came after. */
function changesOf(trip) {
  const changes = [];
  for (const end of Object.keys(ENDS)) {
    for (const change of changesSinceSigning(trip, end)) {
      const key = JSON.stringify(change);
      // Two photos from one minute read alike when deleted, and are still two changes.
      const twin = changes.find((other) => other.key === key && !other.ends.includes(end));
      if (twin) twin.ends.push(end);
      else changes.push({ ...change, key, ends: [end] });
    }
  }
  return changes;
}

/**
 * What a trip's PDF holds.
 *
 *   ends        those that it speaks of: only loading, in a loading receipt
 *   condition   see `conditionOf`
 *   changes     since signing
 *   photos      in printed order, each with its `number` and what it `shows`: [{ entry, mark }]
 *   documents   the other files
 */
export function evidenceOf(trip, includeReceipts) {
  const files = Object.keys(GROUPS)
    .filter((kind) => includeReceipts || kind !== 'receipt')
    .flatMap((kind) => filesIn(trip, kind));
  const condition = conditionOf(trip);
  const marks = condition.flatMap((entry) =>
    marksShownAt(entry, 'delivery').map((mark) => ({ entry, mark })),
  );
  const isLoadingReceipt = !hasReachedDelivery(trip);
  return {
    trip,
    includeReceipts,
    isLoadingReceipt,
    ends: endsSignedAt(isLoadingReceipt ? 'loading' : 'delivery'),
    condition,
    changes: changesOf(trip),
    photos: files.filter(isPhoto).map((file, index) => ({
      ...file,
      number: index + 1,
      shows: marks.filter(({ mark }) => mark.photoIds.includes(file.id)),
    })),
    documents: files.filter((file) => !isPhoto(file)),
  };
}
