import { CATEGORIES } from '../../rules/categories';
import { marksShownAt, NOT_INSPECTED } from '../../rules/condition';
import { ENDS, hasCondition, hasMarks } from '../../rules/handover';
import { showZonedMoment } from '../../rules/moments';
import { OUTLINE, placeMarks } from '../../rules/vehicleOutline';
import { palette } from '../../theme';
import { markup } from '../markup';
import { heightOf } from '../measure';
import { cutPages, PAGE, stacked, TYPE } from '../page';
import { absent } from './layout';
import { badged, markLine, markLineHeight, outline } from './marks';

// Each vehicle is a row: its chassis number and marks, then a column for each end.

const TITLE = 'Condition of each vehicle';
const END_WIDTH = 190;
const DRAWING_HEIGHT = 220;
const TALLEST_LIST = 600;
const PADDING = 6;
const LEGEND_HEIGHT = 26;

export const VEHICLE_STYLES = markup`
  .legend { display: flex; gap: ${2 * PAGE.gap}px; height: ${LEGEND_HEIGHT}px; }
  .vehicle td { padding: ${PADDING}px 0; border-top: 1px solid ${palette.line}; }
  .vehicle td + td { width: ${END_WIDTH}px; padding-left: ${PAGE.gap}px; }
  .vehicle .outline, .vehicle .absent {
    width: ${(DRAWING_HEIGHT * OUTLINE.width) / OUTLINE.height}px; margin-top: ${PADDING}px;
  }
  .outline { display: block; height: ${DRAWING_HEIGHT}px; }
  .vehicle b + .mark { margin-top: ${PADDING}px; }`;

function legend({ isLoadingReceipt }) {
  const keys = [
    badged({ isNew: false }, 'Damage found at the first inspection'),
    !isLoadingReceipt && badged({ isNew: true }, 'Found at delivery and not at loading'),
  ];
  return {
    title: TITLE,
    height: LEGEND_HEIGHT,
    content: markup`<div class="legend">${keys}</div>`,
  };
}

function endCell(entry, end, isDrawn) {
  const { inspected, at, verdict } = entry[end];
  const { label } = ENDS[end];
  const drawing =
    isDrawn &&
    (inspected ? outline(marksShownAt(entry, end)) : absent(NOT_INSPECTED, DRAWING_HEIGHT));
  return {
    height:
      heightOf([`${label}: ${verdict}`], END_WIDTH - PAGE.gap, TYPE.body) +
      TYPE.small.line +
      (isDrawn ? PADDING + DRAWING_HEIGHT : 0),
    content: markup`<td>
      <p>${label}: <b>${verdict}</b></p>
      ${at && markup`<p class="small">${showZonedMoment(at)}</p>`}
      ${drawing}
    </td>`,
  };
}

/** A vehicle's row, and after it the marks that would make the row too tall for a page. */
function blocksOf(entry, { ends, photos }) {
  const marks = marksShownAt(entry, 'delivery');
  const cells = ends.map((end) => endCell(entry, end, placeMarks(marks).length > 0));
  const linesIn = (width) =>
    marks.map((mark) => ({
      content: markLine(mark, photos),
      height: markLineHeight(mark, photos, width),
    }));
  const [list = []] = cutPages(linesIn(PAGE.width - ends.length * END_WIDTH), () => TALLEST_LIST);
  const listHeight = TYPE.body.line + PADDING + stacked(list).height;
  const row = {
    title: TITLE,
    height: Math.max(listHeight, ...cells.map((cell) => cell.height)) + 2 * PADDING + 1,
    content: markup`<table class="vehicle"><tr>
      <td><b>${entry.label}</b>${stacked(list).content}</td>
      ${cells.map((cell) => cell.content)}
    </tr></table>`,
  };
  const further = linesIn(PAGE.width).slice(list.length);
  return [row, ...further.map((line) => ({ ...line, title: `Further marks on ${entry.label}` }))];
}

/** The record of each vehicle, as [{ title, content, height }]. */
export function vehicleBlocks(evidence) {
  const { trip, condition } = evidence;
  if (!CATEGORIES[trip.category].perVehicle || !hasCondition(trip)) return [];
  const isMarked = condition.some((entry) => hasMarks(trip, entry.subject));
  return [
    ...(isMarked ? [legend(evidence)] : []),
    ...condition.flatMap((entry) => blocksOf(entry, evidence)),
  ];
}
