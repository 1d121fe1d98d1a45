/**
 * The room on an A4 page inside its margins, in CSS pixels. Chromium lays it out as 697 × 1026 and
 * WebKit as 654 × 962, so what fits here fits on both.
 */
export const PAGE = { width: 650, height: 950, gap: 12 };

/** Font sizes and line heights, for the styles and for measuring alike. */
export const TYPE = {
  small: { size: 10, line: 13 },
  body: { size: 12, line: 15 },
  lead: { size: 14, line: 18 },
  title: { size: 22, line: 27 },
};

export const fontOf = ({ size, line }) => `font-size: ${size}px; line-height: ${line}px;`;

/** Several blocks, each a { content, height }, as one. */
export const stacked = (blocks) => ({
  content: blocks.map((block) => block.content),
  height: blocks.reduce((sum, block) => sum + block.height, 0),
});

/**
 * Deals blocks onto pages, since WebKit repeats no header by itself. `roomOn(index)` is a page's
 * free height, and `heightAfter(previous, block)` what a block needs below another or at the top.
 */
export function cutPages(blocks, roomOn, heightAfter = (_previous, block) => block.height) {
  const pages = [];
  let room = 0;
  for (const block of blocks) {
    if (!pages.length || heightAfter(pages.at(-1).at(-1), block) > room) {
      room = roomOn(pages.length);
      pages.push([]);
    }
    room -= heightAfter(pages.at(-1).at(-1), block);
    pages.at(-1).push(block);
  }
  return pages;
}
