import { showZonedMoment } from '../rules/moments';
import { palette, radius } from '../theme';
import { LETTERHEAD_STYLES } from './letterhead';
import { markup } from './markup';
import { fontOf, PAGE, TYPE } from './page';

// What the trip PDF and the report have in common.

const POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:";

/** With room for a figure that takes a second line. */
export const FIGURES_HEIGHT = PAGE.gap + 14 + TYPE.small.line + 2 * TYPE.lead.line;

// A sheet is clipped because one unbreakable run of accents would shrink every page to fit it.
const STYLES = markup`
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    min-width: ${PAGE.width}px; color: ${palette.ink}; ${fontOf(TYPE.body)}
    font-family: -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
    font-variant-ligatures: no-common-ligatures; overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
  }
  table { width: 100%; table-layout: fixed; border-spacing: 0; }
  th, td { text-align: left; vertical-align: top; }
  tr, .whole { break-inside: avoid; }
  h2, h3 { break-after: avoid; }
  .sheet { overflow-x: clip; }
  .sheet + .sheet { break-before: page; }
  .small { ${fontOf(TYPE.small)} color: ${palette.muted}; }
  .lead { ${fontOf(TYPE.lead)} font-weight: 700; }
  .figures {
    display: flex; margin-top: ${PAGE.gap}px; padding: 7px 0;
    border-radius: ${radius.tag}px; background: ${palette.wash};
  }
  .figures > div { flex: 1; padding: 0 10px; }
  .figures > div + div { border-left: 1px solid ${palette.card}; }
  ${LETTERHEAD_STYLES}`;

export const showMade = (moment) => `Made with Haulnote on ${showZonedMoment(moment)}`;

const figure = ({ label, value }) =>
  markup`<div><p class="small">${label}</p><p class="lead">${value}</p></div>`;

export const figures = (facts) => markup`<div class="figures whole">${facts.map(figure)}</div>`;

export const htmlOf = ({ title, styles, body }) =>
  markup`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<title>${title}</title>
<style>${STYLES}${styles}</style>
</head>
<body>${body}</body>
</html>`.source;
