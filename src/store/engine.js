import { createQueue } from '../rules/queue';
import { FORMAT_VERSION } from '../rules/records';
import { changedRows, PAGE_COUNT, pageKey, pageNumberIn, parseRow } from './rows';

const FORMAT = 'format';
const DAMAGED = 'damaged:';
const ARCHIVED = 'archived:';

export class NewerFormat extends Error {}

function checkFormat(value) {
  if (Number(value) > FORMAT_VERSION) throw new NewerFormat(`Format ${value}`);
  if (Number(value) !== FORMAT_VERSION) throw new Error('The format version is unreadable');
}

/**
 * The storage engine under redux-persist. It writes only the rows that changed, in one transaction,
 * and nothing at all until `load` has succeeded. `blank` is the state of a fresh install.
 */
export function createEngine(table, blank, pageRevisions) {
  const enqueue = createQueue();
  let stored = null;
  let lastWrite = Promise.resolve();
  // Housekeeping found by `load`. It rides with the next save, so that opening never writes.
  let chores = [];
  let damagedKeys = [];
  let isNew = false;

  async function read() {
    const state = { ...blank };
    const pages = [];
    const keys = [];
    const unreadable = new Set();
    let pageCount = 0;
    await table.read((rows) => {
      for (const row of rows) {
        const number = pageNumberIn(row.key);
        keys.push(row.key);
        if (row.key === FORMAT) checkFormat(row.value);
        if (row.key === PAGE_COUNT) pageCount = Number(row.value) || 0;
        if (number === null && !(row.key in blank)) continue;
        const value = parseRow(row);
        if (!value) unreadable.add(row.key);
        if (number === null) {
          state[row.key] = value ?? blank[row.key];
        } else {
          pages[number] = value?.trips ?? [];
          pageRevisions.setRevision(pages[number], value?.revision);
        }
      }
    });
    if (keys.length && !keys.includes(FORMAT)) throw new Error('The format version is missing');

    chores = keys.length ? [] : [{ key: FORMAT, value: String(FORMAT_VERSION) }];
    damagedKeys = keys.filter((key) => key.startsWith(DAMAGED));
    for (let number = 0; number < Math.max(pages.length, pageCount); number += 1) {
      if (pages[number]) continue;
      // Pages are numbered without gaps, so a missing one was lost.
      pages[number] = [];
      chores.push({ key: pageKey(number), value: '' });
      unreadable.add(pageKey(number));
    }
    const keptSoFar = keys.filter((key) => key.startsWith(DAMAGED) || key.startsWith(ARCHIVED));
    for (const key of unreadable) {
      const renameTo = `${DAMAGED}${keptSoFar.length}:${key}`;
      chores.push({ key, renameTo }, { key, data: blank[key] ?? { trips: [] } });
      damagedKeys.push(renameTo);
    }
    stored = { ...state, pages };
    isNew = keys.length === 0;
  }

  async function write(changes) {
    await table.write([...chores, ...changes]);
    chores = [];
  }

  return {
    /** Reads once. A second reading could overlap a save and take the older rows for the stored. */
    load: () =>
      enqueue(async () => {
        if (!stored) await read();
        return { damaged: damagedKeys.length, isNew };
      }),

    getCommittedSlices: () => stored,
    getItem: async () => stored,

    /** Never rejects, since redux-persist would swallow that. `outcome` has the result. */
    setItem(_key, { ...state }) {
      lastWrite = enqueue(async () => {
        if (!stored) throw new Error('Nothing is written before a load has succeeded');
        const changes = changedRows(stored, state, pageRevisions.getRevision);
        if (changes.length) await write(changes);
        stored = Object.fromEntries(Object.keys(blank).map((key) => [key, state[key]]));
      });
      return Promise.allSettled([lastWrite]);
    },

    outcome: () => lastWrite,

    /** Stops reporting the damaged rows. Their bytes stay in the table. */
    archiveDamaged: () =>
      enqueue(async () => {
        await write(damagedKeys.map((key) => ({ key, renameTo: key.replace(DAMAGED, ARCHIVED) })));
        damagedKeys = [];
      }),
  };
}
