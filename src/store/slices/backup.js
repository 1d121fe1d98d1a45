import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { plateDeleted, plateSaved } from './plates';
import { settingsChanged } from './settings';
import { logbookReplaced } from './shared';
import { tripDeleted, tripSaved } from './trips';

const changesLogbook = isAnyOf(
  tripSaved,
  tripDeleted,
  plateSaved,
  plateDeleted,
  settingsChanged,
  logbookReplaced,
);

/** `changes` is counted in the same transaction as each change, so no restart loses the request. */
const slice = createSlice({
  name: 'backup',
  initialState: { changes: 0 },
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(changesLogbook, (backup) => {
      backup.changes += 1;
    }),
});

export default slice.reducer;
