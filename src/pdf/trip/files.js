import { GROUPS, SOURCES } from '../../rules/attachments';
import { showMark } from '../../rules/condition';
import { WHOLE_LOAD } from '../../rules/handover';
import { showZonedMoment } from '../../rules/moments';
import { showMoney } from '../../rules/money';
import { palette } from '../../theme';
import { showExpenses } from '../expenses';
import { markup, typed } from '../markup';
import { heightOf } from '../measure';
import { PAGE, TYPE } from '../page';
import { absent, beside, section, wholeSection } from './layout';

const PHOTO_GRID = { perRow: 2, tallest: 240 };
const GRIDS = { waybill: { perRow: 1, tallest: 820 }, receipt: { perRow: 2, tallest: 370 } };
const MISSING_HEIGHT = 60;
const SPACING = 4;

export const FILE_STYLES = markup`
  figure img { display: block; width: 100%; object-fit: contain; object-position: left bottom; }
  figcaption { padding: ${SPACING}px 0 ${2 * SPACING}px; }
  figcaption b { color: ${palette.ink}; }`;

const showAdded = (file) => `Added ${showZonedMoment(file.createdAt)} ${SOURCES[file.source]}`;

const withAmount = (words, file) => (file.amount ? `${words} · ${showMoney(file)}` : words);

function showPictured({ entry, mark }) {
  const vehicle = entry.subject === WHOLE_LOAD ? '' : ` on ${entry.label}`;
  return `${mark.isNew ? 'New mark' : 'Mark'} ${mark.number}${vehicle}: ${showMark(mark)}`;
}

const captionOf = (photo) =>
  [withAmount(`Photo ${photo.number}`, photo), ...photo.shows.map(showPictured)].join(' · ');

function photoRow(photos, pictures, { perRow, tallest }) {
  const width = (PAGE.width - (perRow - 1) * PAGE.gap) / perRow;
  const fullHeights = photos
    .map((photo) => pictures.get(photo.localPath))
    .map((picture) => (picture ? (width * picture.height) / picture.width : MISSING_HEIGHT));
  const height = Math.ceil(Math.min(tallest, Math.max(...fullHeights)));
  const captionHeight = Math.max(
    ...photos.map((photo) => heightOf([captionOf(photo), showAdded(photo)], width, TYPE.small)),
  );
  function figure(photo) {
    const picture = pictures.get(photo.localPath);
    const shown = picture
      ? markup`<img src="${picture.src}" alt="" style="height: ${height}px">`
      : absent('File missing or unreadable', height);
    return markup`<figure>${shown}
      <figcaption class="small"><p><b>${captionOf(photo)}</b></p><p>${showAdded(photo)}</p></figcaption>
    </figure>`;
  }
  const places = Array.from({ length: perRow }, (_, place) =>
    photos[place] ? figure(photos[place]) : markup`<div></div>`,
  );
  return { height: height + captionHeight + 3 * SPACING, content: beside(places) };
}

/** The photos by group, as rows of { title, content, height }. */
export const photoBlocks = ({ photos }, pictures) =>
  Object.entries(GROUPS).flatMap(([kind, { title }]) => {
    const grid = GRIDS[kind] ?? PHOTO_GRID;
    const own = photos.filter((photo) => photo.kind === kind);
    return Array.from({ length: Math.ceil(own.length / grid.perRow) }, (_, row) => ({
      ...photoRow(own.slice(row * grid.perRow, (row + 1) * grid.perRow), pictures, grid),
      title,
    }));
  });

export function documentSummary({ documents }, missing) {
  function listed(file) {
    const details = [withAmount(GROUPS[file.kind].label, file), showAdded(file)];
    if (missing.has(file.localPath)) details.push('File missing');
    return markup`<p class="whole">
      <b>${typed(file.name ?? 'Unnamed document')}</b>
      <span class="small">· ${details.join(' · ')}</span>
    </p>`;
  }
  return documents.length > 0 && section('Other documents', documents.map(listed));
}

export function expenseSummary({ trip, includeReceipts }) {
  const expenses = includeReceipts && showExpenses([trip]);
  return expenses && wholeSection('Expenses', markup`<p><b>${expenses}</b></p>`);
}
