import { createSlice } from '@reduxjs/toolkit';

/**
 * The app starts locked, and `enabled` is null until the flag has been read. `leftAt` is when the
 * app went to the background. `lapsed` means that the lock turned itself off.
 */
const slice = createSlice({
  name: 'lock',
  initialState: { enabled: null, locked: true, leftAt: null, canEnable: false, lapsed: false },
  reducers: { lockChanged: (lock, { payload }) => Object.assign(lock, payload) },
});

export const { lockChanged } = slice.actions;
export default slice.reducer;
