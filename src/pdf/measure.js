// No script runs while a document prints, so heights are worked out beforehand. Each width, in em,
// errs on the wide side of the fonts that a phone may choose.
const WIDTHS = [
  [/[ \u00a0.,:;'·ijlIıł]/, 0.33],
  [/[frt()/-]/, 0.42],
  [/[mwMW@%]/, 1],
  [/[a-z\dß-åç-ÿ]/, 0.63],
  [/[!-~°−]/, 0.8],
  [/[\u0100-\u017f\u03ac-\u03ce\u0430-\u045f]/, 0.95],
  // Other alphabets up to Arabic, then punctuation and arrows, then Chinese, Japanese and Korean.
  [/[\u00a1-\u06ff\u2010-\u21ff\u3000-\ud7a3\uff00-\uffef]/, 1.2],
  // Single characters that stand for whole words, and the longest dashes.
  [/[\ufdf0-\ufdfd\u2e3a\u2e3b]/, 8],
];
const WIDTH_OF_OTHERS = 2;

const knownWidths = new Map();

function widthOf(character) {
  if (!knownWidths.has(character)) {
    const [, width = WIDTH_OF_OTHERS] = WIDTHS.find(([kind]) => kind.test(character)) ?? [];
    knownWidths.set(character, width);
  }
  return knownWidths.get(character);
}

/** The most lines that `text` takes in `width` pixels, when set in a `type` of page.js. */
export function linesOf(text, width, type) {
  const room = width / type.size;
  let lines = 1;
  let used = 0;
  const makeRoomFor = (length) => {
    if (used === 0 || used + length <= room) return;
    lines += 1;
    used = 0;
  };
  for (const word of text.split(' ')) {
    const letters = [...word].map(widthOf);
    makeRoomFor(letters.reduce((sum, letter) => sum + letter, 0));
    for (const letter of letters) {
      makeRoomFor(letter);
      used += letter;
    }
    used += widthOf(' ');
  }
  return lines;
}

/** The most height that `texts` take, each starting on a line of its own. Empty ones take none. */
export const heightOf = (texts, width, type) =>
  texts.filter(Boolean).reduce((sum, text) => sum + linesOf(text, width, type) * type.line, 0);
