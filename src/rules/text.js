// Control characters, zero-width spaces and direction marks ride along with pasted text.
const INVISIBLE =
  /[\u0000-\u0008\u000e-\u001f\u007f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const ACCENTS = /[\u0300-\u036f]/g;
const NOT_ASCII = /[\u0080-\uffff]/;
const UNACCENTED = {
  ł: 'l',
  ı: 'i',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};

export const visible = (text) => text.replace(INVISIBLE, '').normalize('NFC');

/** One line, with single spaces and none at its ends. */
export const tidy = (text) => visible(text).replace(/\s+/g, ' ').trim();

const withoutGaps = (text) => text.replace(/[ \u00a0\-\u2010-\u2015\u2212]/g, '');

/** A chassis, container or UN number as it is stored. */
export const asCode = (text) => withoutGaps(tidy(text)).toUpperCase();

/** Equal for names that differ only in case or spacing. Accents still tell names apart. */
export const nameKey = (text) => tidy(text).toUpperCase().replace(/İ/g, 'I');

/** Text as search sees it: no case, accents, spaces, hyphens or dots. Line breaks stay. */
export function searchKey(text) {
  const lower = withoutGaps(text.toLowerCase()).replace(/[.·]/g, '');
  if (!NOT_ASCII.test(lower)) return lower;
  return lower
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(/[łıøđðħßæœþς]/g, (letter) => UNACCENTED[letter]);
}

export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

export const shortened = (text, length) =>
  text.length > length ? `${[...text].slice(0, length - 1).join('')}…` : text;

export const compareText = (a, b) => (a < b ? -1 : Number(a > b));
