import { LIMITS } from '../../rules/limits';
import { Refusal } from '../../rules/refusal';
import { isJson, showName } from '../../rules/snapshot';

const MB = 2 ** 20;
const GB = 2 ** 30;

/** Sizes are as unpacked. Each is well above ten years of a fleet's use. */
export const ARCHIVE_LIMITS = {
  entries: 500000,
  jsonBytes: 32 * MB,
  allJsonBytes: 512 * MB,
  allBytes: 500 * GB,
};

const tooLarge = (limit) =>
  new Refusal(`This logbook is too large. One ZIP file can hold up to ${limit}.`);

export const tooManyEntries = () => tooLarge(`${ARCHIVE_LIMITS.entries} files`);

/** Returns `check(name, size)`, which export and import both call for each entry of a snapshot. */
export function createLimitCheck() {
  const { entries, jsonBytes, allJsonBytes, allBytes } = ARCHIVE_LIMITS;
  const sum = { entries: 0, json: 0, all: 0 };
  return (name, size) => {
    const most = isJson(name) ? jsonBytes : LIMITS.fileBytes;
    if (size > most) {
      throw new Refusal(`${showName(name)} is too large. The limit is ${most / MB} MB.`);
    }
    sum.entries += 1;
    sum.json += isJson(name) ? size : 0;
    sum.all += size;
    if (sum.entries > entries) throw tooManyEntries();
    if (sum.json > allJsonBytes) throw tooLarge(`${allJsonBytes / MB} MB of records`);
    if (sum.all > allBytes) throw tooLarge(`${allBytes / GB} GB`);
  };
}
