// A PDF holds each JPEG as it is, so the size of the photos decides whether it can be mailed.

const BUDGET = { least: 6e6, perPhoto: 5e4, most: 12e6 };

// Writing needs more pixels than a dent does. Below `smallest` a picture proves nothing, so that
// limit holds even where it breaks the budget.
const CARGO = { weight: 1, largest: 1280, smallest: 360 };
const NEEDS = {
  waybill: { weight: 4, largest: 1800, smallest: 900 },
  receipt: { weight: 1.5, largest: 1280, smallest: 600 },
};

/** Bytes for each square of the long edge, as an everyday photo takes at `PHOTO_QUALITY`. */
const USUAL_DENSITY = 0.09;
/** A smaller copy is denser, so a further try aims below its share. */
const FURTHER_TRY = 0.85;

export const PHOTO_QUALITY = 0.6;

const needsOf = (photo) => NEEDS[photo.kind] ?? CARGO;

/** The bytes that all the pictures of a PDF with these photos may take. */
export const budgetFor = (photos) =>
  Math.min(BUDGET.most, Math.max(BUDGET.least, photos.length * BUDGET.perPhoto));

/** The first photo's share of the bytes that are left for all the `waiting` ones. */
export const shareOf = (waiting, bytesLeft) =>
  (Math.max(0, bytesLeft) * needsOf(waiting[0]).weight) /
  waiting.reduce((sum, photo) => sum + needsOf(photo).weight, 0);

/** The long edge at which a photo should take `share` bytes. */
export function edgeFor(photo, share, density = USUAL_DENSITY) {
  const { smallest, largest } = needsOf(photo);
  return Math.min(largest, Math.max(smallest, Math.floor(Math.sqrt(share / density))));
}

/** The edge to try after `edge` gave so many `bytes`, or null when that try is to be kept. */
export function smallerEdge(photo, share, { edge, bytes }) {
  if (bytes <= share) return null;
  const smaller = edgeFor(photo, share * FURTHER_TRY, bytes / edge ** 2);
  return smaller < edge ? smaller : null;
}
