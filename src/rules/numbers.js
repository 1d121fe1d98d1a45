import { tidy } from './text';

// Every parser here returns { value } or { error }.

const MINUS = '−';
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const WHOLE =
  /^(?:\d+|\d{1,3}(?: \d{3})+|[1-9]\d{0,2}([.,'])\d{3}(?:\1\d{3})*|[1-9]\d?(?:,\d\d)+,\d{3})$/;
const THOUSANDS_OR_DECIMALS = /^0*([1-9]\d{0,2})[.,](\d{3})$/;

function plain(text, unit) {
  const typed = tidy(text)
    .replace(OTHER_DIGITS, (digit) => digit.charCodeAt(0) % 16)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\u066b/g, ',')
    .replace(/’/g, "'");
  const endsInUnit = unit && typed.toLowerCase().endsWith(unit.toLowerCase());
  return endsInUnit ? typed.slice(0, -unit.length).trim() : typed;
}

const digitsOf = (text) => text.replace(/\D/g, '');

export function parseWhole(text, { label, min = 0, max, unit, example }) {
  const typed = plain(text, unit);
  if (/^- ?\d/.test(typed)) return { error: `${label} can't be negative.` };
  if (!WHOLE.test(typed)) {
    const cause = /^[\d .,']*[.,]\d+$/.test(typed) ? 'without decimals' : 'in digits';
    return { error: `${label} must be a whole number ${cause}, such as ${example}.` };
  }
  const value = Number(digitsOf(typed));
  if (value < min) return { error: `${label} must be at least ${min}.` };
  if (value > max) return { error: `${label} can't be more than ${showNumber(max)}.` };
  return { value };
}

function splitDecimal(unsigned) {
  if (WHOLE.test(unsigned)) return { whole: digitsOf(unsigned), fraction: '' };
  const [, whole, mark, fraction] = /^(.*)([.,])(\d*)$/.exec(unsigned) ?? [];
  if (!mark || whole.includes(mark)) return null;
  if (whole ? !WHOLE.test(whole) : !fraction) return null;
  return { whole: digitsOf(whole), fraction: fraction.replace(/0+$/, '') };
}

export function parseDecimal(text, { label, min = 0, max, places, unit, example }) {
  const [, sign, unsigned] = /^([+-]?) ?(.*)$/.exec(plain(text, unit));
  const either = THOUSANDS_OR_DECIMALS.exec(unsigned);
  if (either) {
    const [, head, tail] = either;
    const asDecimals = tail.endsWith('0') ? Number(`${head}.${tail}`) : `${head}.${tail}0`;
    const other = tail.endsWith('0') || places > 2 ? asDecimals : `${head}.${tail.slice(0, 2)}`;
    return {
      error: `${unsigned} could be thousands or decimals. Type ${head}${tail} or ${other}.`,
    };
  }
  const parts = splitDecimal(unsigned);
  if (!parts) return { error: `${label} must be a number, such as ${example}.` };
  if (parts.fraction.length > places) {
    return { error: `${label} can't have more than ${places} decimals.` };
  }
  const value = Number(`${sign}0${parts.whole}.${parts.fraction}`) || 0;
  if (value < 0 && min === 0) return { error: `${label} can't be negative.` };
  if (value < min) return { error: `${label} can't be less than ${showNumber(min)}.` };
  if (value > max) return { error: `${label} can't be more than ${showNumber(max)}.` };
  return { value };
}

/** Groups from five digits up, with a space, which no region reads as a decimal sign. */
export function showNumber(value) {
  const [, sign, whole, rest] = /^(-?)(\d+)(.*)$/.exec(String(value));
  const grouped = whole.length > 4 ? whole.replace(/\B(?=(\d{3})+$)/g, '\u00a0') : whole;
  return `${sign && MINUS}${grouped}${rest}`;
}

export const showSigned = (value) => `${value > 0 ? '+' : ''}${showNumber(value)}`;
