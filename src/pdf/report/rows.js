import { actualKm, deviationOf, NOTHING, showDeviation } from '../../rules/distances';
import { dayOf, showDay } from '../../rules/moments';
import { showNumber } from '../../rules/numbers';
import { counted } from '../../rules/text';
import { tripFields } from '../../rules/tripForm';
import { referenceOf, showCargo, vehiclesOf } from '../../rules/trips';
import { palette } from '../../theme';
import { showExpenses } from '../expenses';
import { markup, typed } from '../markup';
import { heightOf, linesOf } from '../measure';
import { fontOf, PAGE, TYPE } from '../page';

// Each row of the table is { content, height }.

const PADDING = 4;
const BORDER = 1;
const MOST_LINES = 4;

export const ROW_STYLES = markup`
  table { margin-top: ${PAGE.gap}px; ${fontOf(TYPE.small)} }
  tbody { break-inside: avoid; }
  th, td { padding: ${PADDING}px; }
  tr:last-child > * { border-bottom: ${BORDER}px solid ${palette.line}; }
  thead tr:last-child > * { border-color: ${palette.ink}; }
  tfoot { display: table-row-group; font-weight: 700; background: ${palette.wash}; }
  .figure { text-align: right; }
  .minor { font-weight: 400; color: ${palette.muted}; }`;

const showIfAny = (number) => (number ? showNumber(number) : NOTHING);

/**
 * A column stacks its entries. Each has a `label` and its text `of` a trip, and perhaps a `total`
 * and a `sign` to go before them.
 */
export function reportColumns(unit) {
  const fields = tripFields(unit);
  const field = (name) => ({ label: fields[name].label, of: (trip) => trip[name] });
  const text = (width, ...entries) => ({ width, entries });
  const figure = (width, ...entries) => ({ width, entries, isFigure: true });
  const minor = (entry) => ({ ...entry, isMinor: true });
  return [
    text(
      76,
      { label: 'Ended', of: (trip) => showDay(dayOf(trip.endAt)), total: () => 'Total' },
      minor({ label: 'Reference', of: referenceOf, total: ({ trips }) => counted(trips, 'trip') }),
    ),
    text(84, { label: 'Plate', of: (trip) => trip.plateText }, minor(field('waybillNo'))),
    text(138, field('loadingPoint'), { ...field('deliveryPoint'), sign: '→ ' }),
    text(156, field('client'), minor({ label: 'Cargo', of: showCargo })),
    figure(52, {
      label: 'Vehicles',
      of: (trip) => showIfAny(vehiclesOf(trip)),
      total: ({ vehicles }) => showIfAny(vehicles),
    }),
    figure(
      64,
      {
        label: `Actual ${unit}`,
        of: (trip) => showNumber(actualKm(trip)),
        total: ({ km }) => showNumber(km),
      },
      minor({
        label: 'Planned',
        of: (trip) => showIfAny(trip.plannedKm),
        total: ({ deviation }) => showIfAny(deviation?.plannedKm),
      }),
    ),
    figure(80, {
      label: 'Deviation',
      of: (trip) => showDeviation(deviationOf(trip)),
      total: ({ deviation }) => showDeviation(deviation),
    }),
  ];
}

/** A text too long for its column is `moved` to a line across the page, so no row outgrows one. */
function cellOf({ width, entries, isFigure }, tag, textOf) {
  const cell = { lines: 0, moved: [] };
  const paragraphs = entries.map((entry) => {
    const { label, isMinor, sign = '' } = entry;
    const text = textOf(entry);
    if (!text) return null;
    const lines = linesOf(sign + text, width - 2 * PADDING, TYPE.small);
    const fits = lines <= MOST_LINES;
    cell.lines += fits ? lines : 1;
    if (!fits) cell.moved.push({ label, text });
    return markup`<p class="${isMinor && 'minor'}">${sign}${fits ? typed(text) : 'See below'}</p>`;
  });
  const content = markup`<${tag} class="${isFigure && 'figure'}">${paragraphs}</${tag}>`;
  return { ...cell, content };
}

/** `remarks` are [{ label, text }] for lines across the page. One without a text is left out. */
function rowOf(columns, { group, tag = 'td', textOf, remarks = [] }) {
  const cells = columns.map((column) => cellOf(column, tag, textOf));
  const across = [...cells.flatMap((cell) => cell.moved), ...remarks.filter(({ text }) => text)];
  const below =
    across.length > 0 &&
    markup`<tr><td colspan="${columns.length}" style="padding-top: 0">${across.map(
      ({ label, text }) => markup`<p><span class="minor">${label}:</span> ${typed(text)}</p>`,
    )}</td></tr>`;
  const texts = across.map(({ label, text }) => `${label}: ${text}`);
  const heightBelow = below ? heightOf(texts, PAGE.width - 2 * PADDING, TYPE.small) + PADDING : 0;
  const lines = Math.max(...cells.map((cell) => cell.lines));
  return {
    height: lines * TYPE.small.line + 2 * PADDING + heightBelow + BORDER,
    content: markup`<${group}><tr>${cells.map((cell) => cell.content)}</tr>${below}</${group}>`,
  };
}

export function headRow(columns) {
  const row = rowOf(columns, { group: 'thead', tag: 'th', textOf: (entry) => entry.label });
  const widths = columns.map(
    ({ width }) => markup`<col style="width: ${((100 * width) / PAGE.width).toFixed(2)}%">`,
  );
  return {
    height: PAGE.gap + row.height,
    content: markup`<colgroup>${widths}</colgroup>${row.content}`,
  };
}

export const tripRow = (columns, trip, includeReceipts) =>
  rowOf(columns, {
    group: 'tbody',
    textOf: (entry) => entry.of(trip),
    remarks: [{ label: 'Expenses', text: includeReceipts && showExpenses([trip]) }],
  });

export function totalsRow(columns, { trips, totals }, includeReceipts) {
  // These trips are why the deviation is not the actual total less the planned one.
  const unplanned = totals.deviation ? trips.filter((trip) => !deviationOf(trip)).length : 0;
  const leftOut = unplanned > 0 && `${counted(unplanned, 'trip')} without a plan`;
  return rowOf(columns, {
    group: 'tfoot',
    textOf: (entry) => entry.total?.(totals),
    remarks: [
      { label: 'Not in the deviation', text: leftOut },
      { label: 'Expenses', text: includeReceipts && (showExpenses(trips) ?? 'None') },
    ],
  });
}
