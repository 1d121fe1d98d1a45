import { CATEGORIES } from '../../rules/categories';
import { summarizeCondition, NOT_INSPECTED, readingAt } from '../../rules/condition';
import { ENDS, hasCondition } from '../../rules/handover';
import { showZonedMoment } from '../../rules/moments';
import { palette } from '../../theme';
import { markup } from '../markup';
import { PAGE } from '../page';
import { beside, section } from './layout';
import { markLine } from './marks';

// The condition of the cargo, as page one tells it.

export const FINDING_STYLES = markup`
  .warning { padding-left: 6px; border-left: 3px solid; color: ${palette.orange}; }
  .damage { display: flex; }
  .damage > b { flex: none; width: 160px; padding-top: 2px; }
  .damage > div { display: flex; flex-wrap: wrap; column-gap: ${PAGE.gap}px; }`;

function endCard(trip, end, details) {
  const { lines, warningLines } = summarizeCondition(trip, end);
  const untaken = trip.handover[end].reading === null && readingAt(trip, end);
  return markup`<div class="card">
    <h3>${ENDS[end].title}</h3>
    ${lines.map((line) => markup`<p class="${warningLines.includes(line) && 'warning'}"><b>${line}</b></p>`)}
    ${untaken && markup`<p>${untaken.label}: ${untaken.value}</p>`}
    ${details}
  </div>`;
}

function loadFindings({ trip, ends, condition: [load], photos }) {
  const details = ({ at, marks }) => [
    marks.map((mark) => markLine(mark, photos)),
    at && markup`<p class="small">Inspected ${showZonedMoment(at)}</p>`,
  ];
  return beside(ends.map((end) => endCard(trip, end, details(load[end]))));
}

/** The marks made at the last end. Their notes wait for the vehicle's own page. */
function vehicleFindings({ trip, ends, condition, photos, isLoadingReceipt }) {
  const end = ends.at(-1);
  const line = (entry) => markup`<div class="damage whole">
    <b>${entry.label}</b>
    <div>${entry[end].marks.map((mark) => markLine({ ...mark, note: null }, photos))}</div>
  </div>`;
  function list(style, title, compared) {
    const found = condition.filter((e) => e[end].marks.length && e[end].compared === compared);
    if (!found.length) return null;
    return markup`<div class="${style} follows"><h3>${title}</h3>${found.map(line)}</div>`;
  }
  const uncompared = isLoadingReceipt
    ? 'Damage at loading'
    : 'Damage at delivery, not inspected at loading';
  return [
    beside(ends.map((at) => endCard(trip, at))),
    list('notice', 'New damage at delivery', true),
    list('card', uncompared, false),
  ];
}

export function findingsSummary(evidence) {
  const { trip } = evidence;
  const findings = CATEGORIES[trip.category].perVehicle ? vehicleFindings : loadFindings;
  return section(
    'Condition',
    hasCondition(trip) ? findings(evidence) : markup`<p>${NOT_INSPECTED}</p>`,
  );
}
