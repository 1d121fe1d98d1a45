import { unparse } from 'papaparse';
import { CATEGORIES } from './categories';
import { actualKm, deviationOf, deviationPercent } from './distances';
import { clockOf, dayOf, offsetOf } from './moments';
import { expensesOf, unpricedReceiptsOf } from './money';
import { tripFields } from './tripForm';
import { cargoOf, referenceOf } from './trips';

const BYTE_ORDER_MARK = '\ufeff';

// The months in English, and their short forms in the larger European languages.
const MONTHS =
  `jan feb mar apr may jun jul aug sep sept oct nov dec january february march april june
  july august september october november december mär mrz mai okt dez ene abr ago dic gen mag giu
  lug set ott janv févr mars avr juin juil août déc mrt mei sty lut kwi maj cze lip sie wrz paź lis
  gru`.split(/\s+/);
const MONTH = `(?:${MONTHS.join('|')})`;

/** Text that a spreadsheet would run, or read as a number, a date, a time or a truth value. */
const MISREAD = [
  /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/,
  /^(?=\D*\d)[\d\s.,:/'()%$€£¥+-]+$/,
  /^[\d.,]+e[+-]?\d+$/i,
  /^[\d-]+T\d+:[\d:.]+$|^\d\d?(?::\d+)*(?: [ap]| ?[ap]m)$/i,
  new RegExp(`^(?=\\D*\\d)(?:\\d{1,4}[\\s./-]*)?${MONTH}(?:[\\s.,/-]*\\d{1,4}){0,2}$`, 'i'),
  /^(?:true|false)$/i,
];
/** A spreadsheet shows these digit for digit. From twelve digits on it shows a power of ten. */
const PLAIN_WHOLE = /^(?:0|[1-9]\d{0,10})$/;

/**
 * Quotes do not keep a cell from being converted, but a leading apostrophe does. Papa Parse's own
 * `escapeFormulae` would also put one before '-2,2', which has to stay a number.
 */
const asText = (text) =>
  !PLAIN_WHOLE.test(text) && MISREAD.some((pattern) => pattern.test(text)) ? `'${text}` : text;

// A column's `of(trip)` is null for an empty cell, and `write(value, decimal)` gives any other.
const own = (head, of) => ({ head, of, write: String });
const text = (head, of) => ({ head, of, write: asText });
const number = (head, of) => ({
  head,
  of,
  write: (value, decimal) => String(value).replace('.', decimal),
});

const momentColumns = (word, name) => [
  own(`${word} date`, (trip) => dayOf(trip[name])),
  own(`${word} time`, (trip) => clockOf(trip[name]).split('T')[1]),
  own(`${word} time zone`, (trip) => `UTC${offsetOf(trip[name])}`),
];

function cargoColumn({ name, label, unit, show }) {
  const valueOf = (trip) => cargoOf(trip)[name] ?? null;
  if (unit) return number(`${label} (${unit})`, valueOf);
  const write = (value) => asText(show(value).replace(/\n/g, ', '));
  return { head: label, of: valueOf, write };
}

/** The fields of every category, so that each month's file has the same columns. */
function cargoColumns() {
  const fields = Object.values(CATEGORIES).flatMap((category) => category.fields);
  return [...new Map(fields.map((field) => [field.name, field])).values()].map(cargoColumn);
}

function tripColumns(unit) {
  const fields = tripFields(unit);
  const field = (kind) => (name) => kind(fields[name].label, (trip) => trip[name]);
  return [
    text('Reference', referenceOf),
    ...momentColumns('Start', 'startAt'),
    ...momentColumns('End', 'endAt'),
    text('Plate', (trip) => trip.plateText),
    ...['client', 'waybillNo', 'loadingPoint', 'deliveryPoint'].map(field(text)),
    ...['startKm', 'endKm', 'plannedKm'].map(field(number)),
    number(`Actual ${unit}`, actualKm),
    number(`Deviation ${unit}`, (trip) => deviationOf(trip)?.km ?? null),
    number('Deviation %', (trip) => deviationOf(trip) && deviationPercent(deviationOf(trip))),
    own(fields.category.label, (trip) => CATEGORIES[trip.category].label),
    ...cargoColumns(),
  ];
}

const expenseColumn = ({ currency }) =>
  number(
    `Expenses ${currency}`,
    (trip) => expensesOf([trip]).find((sum) => sum.currency === currency)?.amount ?? null,
  );

const expenseColumns = ({ expenses, unpricedReceipts }) => [
  ...expenses.map(expenseColumn),
  ...(unpricedReceipts
    ? [number('Receipts without an amount', (trip) => unpricedReceiptsOf([trip]))]
    : []),
];

/**
 * A report's CSV in two steps, so that the caller can pause in a long one: `rowOf(trip)` for each
 * of its trips, and then `finish(rows)`. It has no totals row, which would double a column's sum.
 */
export function reportCsv({ report, unit, decimal, includeReceipts }) {
  const columns = [...tripColumns(unit), ...(includeReceipts ? expenseColumns(report) : [])];
  const delimiter = decimal === ',' ? ';' : ',';
  const lineOf = (cells) => `${unparse([cells], { delimiter })}\r\n`;
  function cellOf({ of, write }, trip) {
    const value = of(trip);
    return value === null ? '' : write(value, decimal);
  }
  return {
    rowOf: (trip) => lineOf(columns.map((column) => cellOf(column, trip))),
    finish: (rows) => BYTE_ORDER_MARK + lineOf(columns.map(({ head }) => head)) + rows.join(''),
  };
}
