import { LIMITS } from './limits';
import { asCode, counted, shortened, visible } from './text';

const LENGTH = 17;
export const CHASSIS_PATTERN = /^[A-HJ-NPR-Z0-9]{17}$/;

export function parseChassis(text) {
  const value = asCode(text);
  if (CHASSIS_PATTERN.test(value)) return { value };
  const shown = shortened(value, 24);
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

const NUMBERING = /^(?:#?\d{1,2}[.)](?!\d\b)\s*|#?\d{1,2}(?:\s+|-(?=\w{17})|$)|[-–•*]\s+)/;
const isNumber = (words) => CHASSIS_PATTERN.test(asCode(words.join('')));

/** Long enough, and with enough digits, to be a mistyped number and not a model's name. */
const isNearMiss = (text, shortest) =>
  asCode(text).length >= shortest && /\d{4}/.test(asCode(text));

/**
 * How many words from `start` make one number. A number typed in groups is joined only where the
 * join is plain: otherwise a model's name could pad out a number that is a character short.
 */
function lengthOfNumberAt(words, start) {
  if (isNumber([words[start]])) return 1;
  for (let end = start + 2; end <= Math.min(words.length, start + LENGTH); end += 1) {
    const groups = words.slice(start, end);
    if (!isNumber(groups) || groups.some((group) => asCode(group).length > 14)) continue;
    const standsAlone = start === 0 && end === words.length;
    if (standsAlone || (groups[0].length >= 3 && /\d{4}$/.test(asCode(groups.join(''))))) {
      return groups.length;
    }
  }
  return 0;
}

function readCell(cell, found) {
  const words = cell.split(/[\s:/()[\]"“”]+|\.(?:\s|$)/).filter(asCode);
  let rest = [];
  const closeRest = () => {
    const text = rest.join(' ');
    const looksLikeNumber = isNearMiss(text, 14) && /\d{5}$/.test(asCode(text));
    if (text) (looksLikeNumber ? found.candidates : found.skipped).push(text);
    rest = [];
  };
  for (let at = 0; at < words.length;) {
    const length = lengthOfNumberAt(words, at) || Number(isNearMiss(words[at], 12));
    if (length) {
      closeRest();
      found.candidates.push(words.slice(at, at + length).join(' '));
    } else {
      rest.push(words[at]);
    }
    at += length || 1;
  }
  closeRest();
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
  let found = { candidates: [], skipped: [] };
  for (const cell of cells) {
    const words = cell.split(/\s+/);
    const isOneNumber = lengthOfNumberAt(words, 0) === words.length;
    readCell(isOneNumber ? cell : cell.replace(NUMBERING, ''), found);
  }
  if (!found.candidates.length) found = { candidates: cells, skipped: [] };

  const added = [];
  const problems = [];
  for (const candidate of found.candidates) {
    const { value, error = listError(value, [...listed, ...added]) } = parseChassis(candidate);
    if (error) problems.push({ text: candidate, error });
    else added.push(value);
  }
  return { added, problems, skipped: [...new Set(found.skipped)] };
}

function listError(number, listed) {
  if (listed.includes(number)) return `${number} is already in the list.`;
  if (listed.length >= LIMITS.chassisNumbers) {
    return `A trip can't have more than ${LIMITS.chassisNumbers} chassis numbers.`;
  }
  return null;
}
