import { searchKey } from '../../rules/text';

const keysByName = new Map();

/** Memoizes `searchKey` for values that many trips share, such as places, clients and plates. */
export function getNameSearchKey(name) {
  let key = keysByName.get(name);
  if (key === undefined) {
    key = searchKey(name ?? '');
    keysByName.set(name, key);
  }
  return key;
}
