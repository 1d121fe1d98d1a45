import { dayOf } from './moments';
import { tidy } from './text';
import { filedAt, referenceOf } from './trips';

const PART_LENGTH = 24;

/** Letters of any script stay. Whatever a file system, a URI or a shell might read goes. */
const safePart = (text) =>
  [...tidy(text).replace(/[\s!-/:-@[-`{-~]+/g, '-')]
    .slice(0, PART_LENGTH)
    .join('')
    .replace(/^-|-$/g, '');

export function fileName(parts, extension) {
  const words = parts.filter(Boolean).map(safePart).filter(Boolean);
  return `${['Haulnote', ...words].join('_')}.${extension}`;
}

/** Such as Haulnote_AB12CD_2027-03-29_K7M2QX.pdf. */
export const tripFileName = (trip, extension, what) =>
  fileName([trip.plateText, dayOf(filedAt(trip)), referenceOf(trip), what], extension);

export const extensionOf = (name) =>
  /\.([a-z0-9]{1,8})$/i.exec(name ?? '')?.[1].toLowerCase() ?? 'bin';
