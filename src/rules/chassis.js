import { LIMITS } from './limits';
import { asCode, counted, shortened, tidy, visible } from './text';

const LENGTH = 17;
export const CHASSIS_PATTERN = /^[A-HJ-NPR-Z0-9]{17}$/;

export function parseChassis(text) {
  const value = asCode(text);
  if (CHASSIS_PATTERN.test(value)) return { value };
  const shown = shortened(value || tidy(text), 24);
  if (value.length !== LENGTH) {
    return {
      error: `${shown} has ${counted(value.length, 'character')}. A chassis number has 17.`,
    };
  }
  const wrong = [...new Set(value.match(/[^A-HJ-NPR-Z0-9]/g))].join(' and ');
  return {
    error: `${shown} contains ${wrong}. A chassis number has only digits and Latin letters, without I, O or Q.`,
  };
}

// A character's value is its place here, modulo 10.
const VALUES = '0123456789_ABCDEFGH__JKLMN_P_R__STUVWXYZ';
const WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];

/** Only North American numbers, which start with 1 to 5, must carry a check digit. */
export function chassisWarning(number) {
  if (!/^[1-5]/.test(number)) return null;
  const sum = WEIGHTS.reduce(
    (total, weight, place) => total + weight * (VALUES.indexOf(number[place]) % 10),
    0,
  );
  return '0123456789X'[sum % 11] === number[8]
    ? null
    : "The check digit doesn't match. Compare the number with the vehicle.";
}

const NUMBERING = /^#?\d{1,2}(?:[.):-](?!\d{1,2}\b)|\s|$)/;
// A group is a run of anything but spaces, punctuation, symbols and emoji.
const GROUP = /[^\s!-/:-@[-`{-\u00bf\u2000-\u303f\ud800-\udfff\ufe0f\uff01-\uff0f\uff1a-\uff20]+/g;
const TWO_SYLLABLES = /^(?=[a-z]{5,}$).*[aeiouy][^aeiouy]+[aeiouy]/i;
/** A truncated number that a neighbouring word, such as 'X5', brings to 17 characters. */
const PADDED_NUMBER = /\w\W+\w{15,16}$|^\w{15,16}\W+\w/;

const isNumber = (text) => CHASSIS_PATTERN.test(asCode(text));

/** Long enough, and with enough digits, to be a mistyped number and not a model's name. */
const isNearMiss = (group) => group.length >= 12 && /\d{3}/.test(group);
const endsInSerial = (text) => /^.{9,}\d{5}$/.test(asCode(text));

/** 'Renault Megane 2019' has 17 such characters too, so in a list only a plain case is joined. */
const isNumberInGroups = (text, groups) =>
  isNumber(text) &&
  endsInSerial(text) &&
  /[a-z]/.test(text) !== /[A-Z]/.test(text) &&
  Math.min(groups[0].length, groups.at(-1).length) >= 3 &&
  !groups.some((group) => TWO_SYLLABLES.test(group));

/** A number that is entered alone can have any grouping, unless part of it reads as other text. */
function isSingleNumber(text) {
  if (!isNumber(text) || PADDED_NUMBER.test(text)) return false;
  const hasOtherText = text
    .match(GROUP)
    .some((group) => TWO_SYLLABLES.test(group) || isNearMiss(group));
  return endsInSerial(text) || !hasOtherText;
}

/** The number, or the near miss, that the text starts with. */
function numberStarting(text) {
  const groups = [];
  for (const { 0: group, index } of text.matchAll(GROUP)) {
    groups.push(group);
    const joined = text.slice(0, index + group.length);
    if (groups.length === 1 ? isNumber(joined) : isNumberInGroups(joined, groups)) return joined;
    if (groups.join('').length >= LENGTH) break;
  }
  return isNearMiss(groups[0]) ? groups[0] : null;
}

/** Cuts a cell into its numbers and the words between them: [{ text, isNumber }]. */
function piecesOf(cell) {
  const pieces = [];
  for (const { 0: group, index } of cell.matchAll(GROUP)) {
    const last = pieces.at(-1);
    if (last && index < last.index + last.text.length) continue;
    const number = numberStarting(cell.slice(index));
    if (number) pieces.push({ index, text: number, isNumber: true });
    else if (last && !last.isNumber) last.text = cell.slice(last.index, index + group.length);
    else pieces.push({ index, text: group, isNumber: false });
  }
  return pieces;
}

/** The `candidates` to be added or corrected, and the `skipped` words. */
function sortOut(cells) {
  if (cells.length === 1 && isSingleNumber(cells[0])) {
    return { candidates: [{ text: cells[0], isNumber: true }], skipped: [] };
  }
  const pieces = cells.flatMap((cell) => piecesOf(cell.replace(NUMBERING, '')));
  const candidates = pieces.filter((piece) => piece.isNumber || endsInSerial(piece.text));
  if (!candidates.length) return { candidates: cells.map((text) => ({ text })), skipped: [] };
  const skipped = pieces.filter((piece) => !candidates.includes(piece));
  return { candidates, skipped: [...new Set(skipped.map((piece) => piece.text))] };
}

/**
 * Reads one typed number or a pasted list, to be added to the `listed` numbers.
 * Returns the `added` numbers, the `problems` ({ text, error }) that need correcting, and the
 * `skipped` words, such as model names.
 */
export function readChassisList(text, listed = []) {
  if (text.length > LIMITS.notesLength) {
    const error = `That is too long for a list of ${LIMITS.chassisNumbers} chassis numbers.`;
    return { added: [], problems: [{ text, error }], skipped: [] };
  }
  const cells = visible(text)
    .split(/[\r\n\t,;|]+/)
    .map((cell) => cell.trim())
    .filter(Boolean);
  const { candidates, skipped } = sortOut(cells);

  const added = [];
  const problems = [];
  for (const candidate of candidates) {
    const { value, error } = parseCandidate(candidate, [...listed, ...added]);
    if (error) problems.push({ text: candidate.text, error });
    else added.push(value);
  }
  return { added, problems, skipped };
}

function parseCandidate(candidate, listed) {
  const { value, error } = parseChassis(candidate.text);
  if (error) return { error };
  if (!candidate.isNumber) {
    return {
      error: `${candidate.text} may not be a chassis number. If it is, type it without spaces or hyphens.`,
    };
  }
  if (listed.includes(value)) return { error: `${value} is already in the list.` };
  if (listed.length >= LIMITS.chassisNumbers) {
    return { error: `A trip can't have more than ${LIMITS.chassisNumbers} chassis numbers.` };
  }
  return { value };
}
