import { ENDS } from '../../rules/handover';
import { searchKey } from '../../rules/text';
import { perPage } from '../pages';
import { getNameSearchKey } from './nameSearchKeys';

const MAX_SUGGESTIONS = 3;

/** Maps the search key of each loading or delivery point to its signers, newest first. */
export const indexSignersByPoint = perPage((page) => {
  const index = new Map();
  for (const trip of page) {
    for (const [end, { signature }] of Object.entries(trip.handover)) {
      if (!signature) continue;
      const pointKey = getNameSearchKey(trip[ENDS[end].pointField]);
      const signer = { name: signature.signerName, key: getNameSearchKey(signature.signerName) };
      index.set(pointKey, [signer, ...(index.get(pointKey) ?? [])]);
    }
  }
  return index;
});

/**
 * Returns the names that match `query` among those who signed at `point`. The signer holds the
 * phone, so names from other points are not disclosed.
 */
export function suggestSigners(pages, point, query) {
  const queryKey = searchKey(query);
  if (!queryKey) return [];
  const pointKey = searchKey(point);
  const namesByKey = new Map();
  for (const page of [...pages].reverse()) {
    for (const { name, key } of indexSignersByPoint(page).get(pointKey) ?? []) {
      if (key.includes(queryKey) && !namesByKey.has(key)) namesByKey.set(key, name);
    }
    if (namesByKey.size > MAX_SUGGESTIONS) break;
  }
  return [...namesByKey.values()].filter((name) => name !== query).slice(0, MAX_SUGGESTIONS);
}
