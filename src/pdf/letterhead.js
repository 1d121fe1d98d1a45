import { palette } from '../theme';
import { markup, typed } from './markup';
import { heightOf, linesOf } from './measure';
import { fontOf, PAGE, TYPE } from './page';

const LOGO = { width: 150, height: 46 };
const SIDE_WIDTH = (PAGE.width - PAGE.gap) / 2;
const RULE = { above: 10, width: 2 };

export const LETTERHEAD_STYLES = markup`
  .letterhead, .company { display: flex; align-items: center; gap: ${PAGE.gap}px; }
  .letterhead {
    padding-bottom: ${RULE.above}px; border-bottom: ${RULE.width}px solid ${palette.green};
  }
  .letterhead > div { flex: 1; }
  .company img { flex: none; max-width: ${LOGO.width}px; max-height: ${LOGO.height}px; }
  .company + div { text-align: right; }`;

/** A long name is set smaller, and never cut. */
const nameTypeFor = (text, width) => (linesOf(text, width, TYPE.lead) <= 2 ? TYPE.lead : TYPE.body);

const titleTypeFor = (text, width) =>
  linesOf(text, width, TYPE.title) === 1 ? TYPE.title : nameTypeFor(text, width);

/**
 * The top of page one, as { content, height }. `companyName` and `logo` may each be null. `heading`
 * is the `title` as markup, where that holds typed text.
 */
export function letterhead({ companyName, logo, title, heading = title, subtitle }) {
  const nameWidth = SIDE_WIDTH - (logo ? LOGO.width + PAGE.gap : 0);
  const nameType = nameTypeFor(companyName ?? '', SIDE_WIDTH);
  const company =
    (companyName || logo) &&
    markup`<div class="company">
      ${logo && markup`<img src="${logo.src}" alt="Logo">`}
      ${companyName && markup`<b style="${fontOf(nameType)}">${typed(companyName)}</b>`}
    </div>`;
  const titleWidth = company ? SIDE_WIDTH : PAGE.width;
  const titleType = titleTypeFor(title, titleWidth);
  const tallest = Math.max(
    LOGO.height,
    heightOf([companyName], nameWidth, nameType),
    heightOf([title], titleWidth, titleType) + heightOf([subtitle], titleWidth, TYPE.lead),
  );
  return {
    height: tallest + RULE.above + RULE.width,
    content: markup`<header class="letterhead">
      ${company}
      <div>
        <h1 style="${fontOf(titleType)}">${heading}</h1>
        <p style="${fontOf(TYPE.lead)}">${subtitle}</p>
      </div>
    </header>`,
  };
}
