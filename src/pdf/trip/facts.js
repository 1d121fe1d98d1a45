import { NOTHING } from '../../rules/distances';
import { showZonedMoment } from '../../rules/moments';
import { tripFields } from '../../rules/tripForm';
import { cargoFacts, distanceFacts, paperworkFacts, STATUSES } from '../../rules/trips';
import { palette } from '../../theme';
import { figures } from '../frame';
import { markup, typed } from '../markup';
import { linesOf } from '../measure';
import { PAGE, TYPE } from '../page';
import { beside, prose, section } from './layout';

const FACTS_PER_LINE = 4;
const FACT_WIDTH = PAGE.width / FACTS_PER_LINE - PAGE.gap;

export const FACT_STYLES = markup`
  .route { margin-top: ${PAGE.gap}px; }
  .route h3 { display: flex; align-items: center; gap: 6px; margin-bottom: 2px; }
  .route h3::before { content: ''; width: 9px; height: 9px; border-radius: 50%; }
  .route .from h3::before { background: ${palette.orange}; }
  .route .to h3::before { background: ${palette.green}; }
  .route .from h3::after { content: ''; flex: 1; border-top: 1px solid ${palette.outline}; }
  .route p { padding-left: 15px; }
  .facts, .facts ul { display: flex; flex-wrap: wrap; list-style: none; }
  .facts { row-gap: 5px; }
  .facts > div, .facts li { width: ${100 / FACTS_PER_LINE}%; }
  .facts > div { padding-right: ${PAGE.gap}px; }
  .facts > .wide { width: 100%; padding: 0; order: 1; }
  .facts p, .facts li { font-weight: 700; }`;

export function routeSummary({ trip, isLoadingReceipt }, unit) {
  const fields = tripFields(unit);
  const stop = (style, place, time) => markup`<div class="${style}">
    <h3>${fields[place].label}</h3>
    <p class="lead">${typed(trip[place])}</p>
    ${trip[time] && markup`<p>${fields[time].label}: ${showZonedMoment(trip[time])}</p>`}
  </div>`;
  const stops = [stop('from', 'loadingPoint', 'startAt'), stop('to', 'deliveryPoint', 'endAt')];
  const distances = distanceFacts(trip, unit).filter(
    ({ value }) => !isLoadingReceipt || value !== NOTHING,
  );
  return markup`<div class="route">${beside(stops)}</div>${figures(distances)}`;
}

function fact({ label, value }) {
  const entries = value.split('\n');
  const isList = entries.length > 1;
  const isWide = isList || linesOf(value, FACT_WIDTH, TYPE.body) > 3;
  const content = isList
    ? markup`<ul>${entries.map((entry) => markup`<li>${typed(entry)}</li>`)}</ul>`
    : markup`<p>${typed(value)}</p>`;
  return markup`<div class="${isWide && 'wide'}"><h3>${label}</h3>${content}</div>`;
}

export function cargoSummary(trip) {
  const facts = [
    { label: 'Plate', value: trip.plateText },
    { label: 'Status', value: STATUSES[trip.status].label },
    // Notes can run to pages, so they come after the signatures.
    ...paperworkFacts({ ...trip, notes: null }),
    ...cargoFacts(trip),
  ];
  return section('Truck and cargo', markup`<div class="facts">${facts.map(fact)}</div>`);
}

export const notesSummary = ({ notes }) => notes && section('Notes', prose(notes));
