import { showMark, showMarkWithNote } from '../../rules/condition';
import { counted } from '../../rules/text';
import { markShape, OUTLINE, PARTS, placeMarks } from '../../rules/vehicleOutline';
import { palette } from '../../theme';
import { markup, typed } from '../markup';
import { heightOf } from '../measure';
import { TYPE } from '../page';

const BADGE = 19;
const INDENT = BADGE + 4;
const SPACING = 4;

// A new mark is solid and an earlier one hollow, which tells them apart in grey as their shapes do.
export const MARK_STYLES = markup`
  svg path { fill: ${palette.card}; stroke: ${palette.outline}; stroke-width: 1.5; }
  svg .shaded { fill: ${palette.line}; }
  svg text { font-size: 17px; font-weight: 700; text-anchor: middle; fill: ${palette.ink}; }
  svg .earlier path { stroke: ${palette.ink}; stroke-width: 2.5; }
  svg .new path { fill: ${palette.orange}; stroke: ${palette.orange}; }
  svg .new text { fill: ${palette.onFill}; }
  .mark { display: flex; gap: ${INDENT - BADGE}px; }
  .mark svg { flex: none; width: ${BADGE}px; height: ${BADGE}px; }
  .mark span { padding: ${SPACING / 2}px 0; }`;

const symbol = (mark) =>
  markup`<g class="${mark.isNew ? 'new' : 'earlier'}"><path d="${markShape(mark)}"/><text x="${mark.x}" y="${mark.y + 6}">${mark.number}</text></g>`;

const CAR = Object.values(PARTS)
  .filter((part) => part.path)
  .map(
    ({ path, detail, shaded, transform }) => markup`<g transform="${transform}">
      <path class="${shaded && 'shaded'}" d="${path}"/>
      ${detail && markup`<path class="shaded" d="${detail}"/>`}
    </g>`,
  );

export const outline = (marks) =>
  markup`<svg class="outline" viewBox="0 0 ${OUTLINE.width} ${OUTLINE.height}">${CAR}${placeMarks(marks).map(symbol)}</svg>`;

/** A line of `words` behind a mark's symbol. */
export const badged = (mark, words) =>
  markup`<p class="mark whole"><svg viewBox="-18 -18 36 36">${symbol({ ...mark, x: 0, y: 0 })}</svg><span>${words}</span></p>`;

/** Such as ' (photos 3, 4; 1 photo deleted)'. */
function photoNote(mark, photos) {
  const numbers = photos.filter(({ id }) => mark.photoIds.includes(id)).map(({ number }) => number);
  const deleted = mark.photoIds.length - numbers.length;
  const parts = [
    numbers.length > 0 && `${numbers.length > 1 ? 'photos' : 'photo'} ${numbers.join(', ')}`,
    deleted > 0 && `${counted(deleted, 'photo')} deleted`,
  ].filter(Boolean);
  return parts.length ? ` (${parts.join('; ')})` : '';
}

export function markLine(mark, photos) {
  const note = mark.note && markup`: ${typed(mark.note)}`;
  return badged(mark, markup`<b>${showMark(mark)}</b>${note}${photoNote(mark, photos)}`);
}

export function markLineHeight(mark, photos, width) {
  const text = showMarkWithNote(mark) + photoNote(mark, photos);
  return heightOf([text], width - INDENT, TYPE.body) + SPACING;
}
