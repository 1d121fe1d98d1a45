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
const typeFor = (text, width, choices) =>
  choices.find((type) => linesOf(text, width, type) <= 2) ?? TYPE.body;

/** The top of page one, as { content, height }. `companyName` and `logo` may each be null. */
export function letterhead({ companyName, logo, title, subtitle }) {
  const nameWidth = SIDE_WIDTH - (logo ? LOGO.width + PAGE.gap : 0);
  const nameType = typeFor(companyName ?? '', SIDE_WIDTH, [TYPE.lead]);
  const company =
    (companyName || logo) &&
    markup`<div class="company">
      ${logo && markup`<img src="${logo.src}" alt="Logo">`}
      ${companyName && markup`<b style="${fontOf(nameType)}">${typed(companyName)}</b>`}
    </div>`;
  const titleWidth = company ? SIDE_WIDTH : PAGE.width;
  const titleType = typeFor(title, titleWidth, [TYPE.title, TYPE.lead]);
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
        <h1 style="${fontOf(titleType)}">${title}</h1>
        <p style="${fontOf(TYPE.lead)}">${subtitle}</p>
      </div>
    </header>`,
  };
}
