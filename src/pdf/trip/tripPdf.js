import { CATEGORIES } from '../../rules/categories';
import { counted } from '../../rules/text';
import { referenceOf } from '../../rules/trips';
import { palette } from '../../theme';
import { htmlOf, showMade } from '../frame';
import { letterhead } from '../letterhead';
import { joined, markup, typed } from '../markup';
import { cutPages, PAGE } from '../page';
import { cargoSummary, FACT_STYLES, notesSummary, routeSummary } from './facts';
import { documentSummary, expenseSummary, FILE_STYLES, photoBlocks } from './files';
import { FINDING_STYLES, findingsSummary } from './findings';
import { HEADING_HEIGHT, LAYOUT_STYLES, section } from './layout';
import { MARK_STYLES } from './marks';
import { changeSummary, SIGNATURE_STYLES, signatureSummary } from './signatures';
import { VEHICLE_STYLES, vehicleBlocks } from './vehicles';

const RUNNING_HEAD_HEIGHT = 20;

const STYLES = markup`
  .running {
    display: flex; justify-content: space-between; gap: ${PAGE.gap}px; white-space: nowrap;
    height: ${RUNNING_HEAD_HEIGHT}px; border-bottom: 1px solid ${palette.green};
  }
  .running p { overflow: hidden; text-overflow: ellipsis; }
  .roomy h2, .roomy footer { margin-top: ${PAGE.gap}px; padding-top: ${PAGE.gap}px; }
  footer { margin-top: ${PAGE.gap}px; break-before: avoid; }
  ${[LAYOUT_STYLES, FACT_STYLES, FINDING_STYLES, SIGNATURE_STYLES]}
  ${[MARK_STYLES, VEHICLE_STYLES, FILE_STYLES]}`;

const needsHeading = (previous, block) => previous?.title !== block.title;

/** The pages after the summary. Each repeats the `head` and the title of its first block. */
function laterSheets(blocks, head) {
  const pages = cutPages(
    blocks,
    () => PAGE.height - RUNNING_HEAD_HEIGHT,
    (previous, block) => block.height + (needsHeading(previous, block) ? HEADING_HEIGHT : 0),
  );
  const titled = (block, place, page) =>
    needsHeading(page[place - 1], block) ? section(block.title, block.content) : block.content;
  return pages.map((page) => markup`<section class="sheet">${head}${page.map(titled)}</section>`);
}

/**
 * The HTML of a trip's PDF, from its `evidenceOf`. `pictures` maps the path of the logo, and of each
 * signature and photo, to { src, width, height } or null. `missingDocuments` is a set of paths.
 */
export function tripPdf({ evidence, settings, pictures, missingDocuments, madeAt }) {
  const { trip, photos } = evidence;
  const { companyName, logoPath, unit } = settings;
  const title = evidence.isLoadingReceipt ? 'Loading receipt' : 'Trip record';
  const reference = referenceOf(trip);
  const name = `${title} ${reference}`;
  const logo = pictures.get(logoPath);
  const enclosed = photos.length > 0 && counted(photos.length, 'photo follows', 'photos follow');
  // Only a list of vehicles needs the whole of page one.
  const isRoomy = !CATEGORIES[trip.category].perVehicle;

  const summary = markup`<section class="sheet"><div class="${isRoomy && 'roomy'}">
    ${letterhead({ companyName, logo, title, subtitle: `Reference ${reference}` }).content}
    ${routeSummary(evidence, unit)}
    ${cargoSummary(trip)}
    ${findingsSummary(evidence)}
    ${signatureSummary(evidence, pictures)}
    ${changeSummary(evidence)}
    ${notesSummary(trip)}
    ${documentSummary(evidence, missingDocuments)}
    ${expenseSummary(evidence)}
    <footer class="small">${joined([name, enclosed, showMade(madeAt)], ' · ')}</footer>
  </div></section>`;
  const blocks = [...vehicleBlocks(evidence), ...photoBlocks(evidence, pictures)];
  const head = markup`<header class="running small"><p>${typed(companyName)}</p><b>${name}</b></header>`;
  return htmlOf({ title: name, styles: STYLES, body: [summary, laterSheets(blocks, head)] });
}
