import { createSlice } from '@reduxjs/toolkit';

/** What this phone remembers for itself. None of it is in a backup or an export. */
const slice = createSlice({
  name: 'device',
  initialState: { lastPick: null, recentCurrencies: [], sweptOn: null },
  reducers: { deviceNoted: (device, { payload }) => Object.assign(device, payload) },
});

export const { deviceNoted } = slice.actions;
export default slice.reducer;
