import { createSlice } from '@reduxjs/toolkit';

/**
 * Backup, restore and import while the app runs. `run` is the last try at a backup: 'running',
 * 'failed', 'restoreFirst', or null when nothing stands in the way. The flags are for taking turns.
 */
const slice = createSlice({
  name: 'transfer',
  initialState: { run: null, usingBackup: false, merging: false },
  reducers: { transferChanged: (transfer, { payload }) => Object.assign(transfer, payload) },
});

export const { transferChanged } = slice.actions;
export default slice.reducer;
