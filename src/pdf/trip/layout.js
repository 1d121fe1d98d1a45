import { palette, radius } from '../../theme';
import { markup } from '../markup';
import { fontOf, PAGE, TYPE } from '../page';

const HEADING = { above: 12, below: 4 };

export const HEADING_HEIGHT = HEADING.above + TYPE.lead.line + HEADING.below;

export const LAYOUT_STYLES = markup`
  h2 { padding: ${HEADING.above}px 0 ${HEADING.below}px; ${fontOf(TYPE.lead)} }
  h3, th { ${fontOf(TYPE.small)} font-weight: 400; color: ${palette.muted}; }
  .beside { display: flex; gap: ${PAGE.gap}px; break-inside: avoid; }
  .beside > * { flex: 1; min-width: 0; }
  .card, .notice { padding: 6px 10px; border: 1px solid ${palette.line}; border-radius: ${radius.tag}px; }
  .notice { border: 1.5px solid ${palette.orange}; }
  .notice h3 { ${fontOf(TYPE.body)} font-weight: 700; color: ${palette.orange}; }
  .follows { margin-top: 6px; }
  .prose { white-space: pre-line; unicode-bidi: plaintext; }
  .absent {
    display: flex; align-items: center; justify-content: center; text-align: center;
    border: 1px dashed ${palette.outline}; border-radius: ${radius.tag}px; color: ${palette.muted};
  }`;

export const section = (title, content) => markup`<h2>${title}</h2>${content}`;

/** A section that moves to the next page as one, so its heading is not left behind. */
export const wholeSection = (title, content) =>
  markup`<div class="whole">${section(title, content)}</div>`;

export const beside = (parts) => markup`<div class="beside">${parts}</div>`;

/** Typed text with its line breaks, each paragraph running in its own direction. */
export const prose = (text) => markup`<p class="prose">${text}</p>`;

/** Stands where a picture would be. */
export const absent = (words, height) =>
  markup`<p class="absent" style="height: ${height}px">${words}</p>`;
