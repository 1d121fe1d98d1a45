import { CATEGORIES } from '../../rules/categories';
import { marksShownAt, NOT_INSPECTED } from '../../rules/condition';
import { ENDS, hasCondition, hasMarks } from '../../rules/handover';
import { OUTLINE } from '../../rules/vehicleOutline';
import { palette } from '../../theme';
import { showZonedMoment } from '../frame';
import { markup } from '../markup';
import { heightOf } from '../measure';
import { PAGE, TYPE } from '../page';
import { absent } from './layout';
import { badged, markLine, markLineHeight, outline } from './marks';

// Each vehicle is a row: its chassis number and marks, then a column for each end.

const END_WIDTH = 190;
const DRAWING_HEIGHT = 220;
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
  .vehicle .lead + .mark { margin-top: ${PADDING}px; }`;

function legend({ isLoadingReceipt }) {
  const keys = [
    badged({ isNew: false }, 'Damage found at the first inspection'),
    !isLoadingReceipt && badged({ isNew: true }, 'Found at delivery and not at loading'),
  ];
  return { height: LEGEND_HEIGHT, content: markup`<div class="legend">${keys}</div>` };
}

function vehicleBlock(entry, { trip, ends, photos }) {
  const marks = marksShownAt(entry, 'delivery');
  const isDrawn = hasMarks(trip, entry.subject);
  const verdictAt = (end) => `${ENDS[end].label}: ${entry[end].verdict}`;
  function endCell(end) {
    const { inspected, at, verdict } = entry[end];
    const drawing = () =>
      inspected ? outline(marksShownAt(entry, end)) : absent(NOT_INSPECTED, DRAWING_HEIGHT);
    return markup`<td>
      <p>${ENDS[end].label}: <b>${verdict}</b></p>
      ${at && markup`<p class="small">${showZonedMoment(at)}</p>`}
      ${isDrawn && drawing()}
    </td>`;
  }

  const listWidth = PAGE.width - ends.length * END_WIDTH;
  const listHeight = marks.reduce(
    (sum, mark) => sum + markLineHeight(mark, photos, listWidth),
    TYPE.lead.line + PADDING,
  );
  const belowVerdict = TYPE.small.line + (isDrawn ? PADDING + DRAWING_HEIGHT : 0);
  const endHeights = ends.map(
    (end) => heightOf([verdictAt(end)], END_WIDTH - PAGE.gap, TYPE.body) + belowVerdict,
  );
  return {
    height: Math.max(listHeight, ...endHeights) + 2 * PADDING + 1,
    content: markup`<table class="vehicle"><tr>
      <td><p class="lead">${entry.label}</p>${marks.map((mark) => markLine(mark, photos))}</td>
      ${ends.map(endCell)}
    </tr></table>`,
  };
}

/** The record of each vehicle, as [{ title, content, height }]. */
export function vehicleBlocks(evidence) {
  const { trip, condition } = evidence;
  if (!CATEGORIES[trip.category].perVehicle || !hasCondition(trip)) return [];
  const isMarked = condition.some((entry) => hasMarks(trip, entry.subject));
  return [
    ...(isMarked ? [legend(evidence)] : []),
    ...condition.map((entry) => vehicleBlock(entry, evidence)),
  ].map((block) => ({ ...block, title: 'Condition of each vehicle' }));
}
