import { showDeviation } from '../../rules/distances';
import { showNumber } from '../../rules/numbers';
import { palette } from '../../theme';
import { figures, FIGURES_HEIGHT, htmlOf, showMade } from '../frame';
import { letterhead } from '../letterhead';
import { joined, markup, typed } from '../markup';
import { heightOf } from '../measure';
import { cutPages, PAGE, stacked, TYPE } from '../page';
import { headRow, reportColumns, ROW_STYLES, totalsRow, tripRow } from './rows';

const FOOTER_HEIGHT = 22;
const ROOM = PAGE.height - FOOTER_HEIGHT;

const STYLES = markup`
  main { min-height: ${ROOM}px; }
  footer {
    display: flex; justify-content: space-between; align-items: flex-end;
    height: ${FOOTER_HEIGHT}px;
  }
  .empty { padding: 60px 0; text-align: center; color: ${palette.muted}; }
  ${ROW_STYLES}`;

/** The title ends in the names that the report is narrowed to, each running its own way. */
function headingOf({ title, narrowedTo }) {
  const opening = title.slice(0, title.length - narrowedTo.join(', ').length);
  return [opening, joined(narrowedTo.map(typed), ', ')];
}

function firstTop(report, { companyName, unit }, logo) {
  const { title, periodText: subtitle, totals } = report;
  const head = letterhead({ companyName, logo, title, heading: headingOf(report), subtitle });
  return {
    height: head.height + FIGURES_HEIGHT,
    content: [
      head.content,
      figures([
        { label: 'Trips', value: showNumber(totals.trips) },
        { label: 'Vehicles moved', value: showNumber(totals.vehicles) },
        { label: `Total ${unit}`, value: showNumber(totals.km) },
        { label: 'Deviation', value: showDeviation(totals.deviation) },
      ]),
    ],
  };
}

function laterTop(report, { companyName }) {
  const { title, periodText } = report;
  const parts = [companyName && typed(companyName), headingOf(report), periodText];
  return {
    height: heightOf([[companyName, title, periodText].join(' · ')], PAGE.width, TYPE.small),
    content: markup`<header class="small">${joined(parts, ' · ')}</header>`,
  };
}

/**
 * The report in two steps, so that the caller can pause in a long one: `rowOf(trip)` for each of
 * its trips, and then `finish(rows)`, which gives the HTML.
 */
export function reportPdf({ report, settings, logo, includeReceipts, madeAt }) {
  const columns = reportColumns(settings.unit);
  const head = headRow(columns);
  const tops = [firstTop(report, settings, logo), laterTop(report, settings)];
  const topOf = (index) => tops[Math.min(index, 1)];

  function tablesOf(rows) {
    // The totals take the last trip with them, so they never stand alone on a page.
    const ending = stacked([rows.at(-1), totalsRow(columns, report, includeReceipts)]);
    const roomOn = (index) => ROOM - topOf(index).height - head.height;
    return cutPages([...rows.slice(0, -1), ending], roomOn).map(
      (page) => markup`<table>${head.content}${page.map((row) => row.content)}</table>`,
    );
  }

  const sheet = (content, index, all) => markup`<section class="sheet">
    <main>${topOf(index).content}${content}</main>
    <footer class="small"><p>${showMade(madeAt)}</p><p>Page ${index + 1} of ${all.length}</p></footer>
  </section>`;

  return {
    rowOf: (trip) => tripRow(columns, trip, includeReceipts),
    finish(rows) {
      const pages = rows.length
        ? tablesOf(rows)
        : [markup`<p class="empty lead">No trips were completed in this period.</p>`];
      const title = `${report.title}, ${report.periodText}`;
      return htmlOf({ title, styles: STYLES, body: pages.map(sheet) });
    },
  };
}
