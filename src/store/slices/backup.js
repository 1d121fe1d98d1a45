import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { plateDeleted, plateSaved } from './plates';
import { settingsChanged } from './settings';
import { logbookReplaced } from './shared';
import { tripDeleted, tripSaved, tripsSaved } from './trips';

const changesLogbook = isAnyOf(
  tripSaved,
  tripsSaved,
  tripDeleted,
  plateSaved,
  plateDeleted,
  settingsChanged,
  logbookReplaced,
);

// A write that was given up on may still land, so the last few tries are remembered.
const REVISIONS_KEPT = 8;

function noteRevisions(backup, { payload: revisions }) {
  const others = backup.revisions.filter((revision) => !revisions.includes(revision));
  backup.revisions = [...others, ...revisions].slice(-REVISIONS_KEPT);
}

function countChange(backup) {
  backup.changes += 1;
}

/**
 * `changes` is counted in the same transaction as each change, so no restart loses the request.
 * `backedUp` and `exported` are the counts that the last backup and the last export held.
 * `revisions` are those of the backup that this phone wrote or has merged, and so may replace.
 */
const slice = createSlice({
  name: 'backup',
  initialState: { changes: 0, backedUp: 0, exported: 0, lastExportAt: null, revisions: [] },
  reducers: {
    backupRequested: countChange,
    backupNoted: (backup, { payload }) => Object.assign(backup, payload),
    revisionsNoted: noteRevisions,
  },
  extraReducers: (builder) => builder.addMatcher(changesLogbook, countChange),
});

export const { backupRequested, backupNoted, revisionsNoted } = slice.actions;
export default slice.reducer;
