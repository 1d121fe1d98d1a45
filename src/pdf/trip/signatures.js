import { ENDS, UNSIGNED_REASONS } from '../../rules/handover';
import { showZonedMoment } from '../../rules/moments';
import { palette } from '../../theme';
import { markup, typed } from '../markup';
import { absent, beside, prose, wholeSection } from './layout';

const DRAWING_HEIGHT = 64;

export const SIGNATURE_STYLES = markup`
  .signer { display: flex; gap: 8px; }
  .signer > div { flex: 1; }
  .signer > img, .signer > .absent { flex: none; width: 42%; }
  .signer > img { height: ${DRAWING_HEIGHT}px; object-fit: contain; }
  .changes th, .changes td { padding: 2px 8px 2px 0; }
  .changes td { border-top: 1px solid ${palette.line}; }
  .changes th:first-child { width: 24%; }
  .changes th:last-child { width: 19%; }`;

function signed({ signerName, signedAt, reservations, imagePath }, pictures) {
  const drawing = pictures.get(imagePath);
  return {
    words: markup`<p><b>${typed(signerName)}</b></p>
      <p class="small">${showZonedMoment(signedAt)}</p>
      <p>${reservations ? 'Signed with reservations' : 'No reservations'}</p>`,
    picture: drawing
      ? markup`<img src="${drawing.src}" alt="Signature">`
      : absent('Signature image missing', DRAWING_HEIGHT),
  };
}

function notSigned(unsigned) {
  const reason = unsigned && `: ${UNSIGNED_REASONS[unsigned.reason].label}`;
  return {
    words: markup`<p><b>Not signed${reason}</b></p>
      ${unsigned && markup`<p class="small">${showZonedMoment(unsigned.at)}</p>`}`,
  };
}

export function signatureSummary({ trip, ends }, pictures) {
  function card(end) {
    const { signature, unsigned } = trip.handover[end];
    const { words, picture } = signature ? signed(signature, pictures) : notSigned(unsigned);
    return markup`<div class="card signer">
      <div><h3>${ENDS[end].signer}, at ${end}</h3>${words}</div>${picture}
    </div>`;
  }
  function reservations(end) {
    const text = trip.handover[end].signature?.reservations;
    const title = `${ENDS[end].signer}'s reservations`;
    return text && markup`<div class="notice follows"><h3>${title}</h3>${prose(text)}</div>`;
  }
  const title = ends.length > 1 ? 'Signatures' : 'Signature';
  return [wholeSection(title, beside(ends.map(card))), ends.map(reservations)];
}

const changeRow = (change) => markup`<tr>
  <td><b>${change.label}</b></td>
  <td>${prose(change.signed)}</td>
  <td>${prose(change.now)}</td>
  <td>${change.ends.map((end) => ENDS[end].signer).join(', ')}</td>
</tr>`;

export const changeSummary = ({ changes }) =>
  changes.length > 0 &&
  wholeSection(
    'Changed after signing',
    markup`<div class="notice"><table class="changes">
      <thead><tr><th>What</th><th>As signed</th><th>Now</th><th>After the signature of</th></tr></thead>
      <tbody>${changes.map(changeRow)}</tbody>
    </table></div>`,
  );
