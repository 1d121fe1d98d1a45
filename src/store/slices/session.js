import { createSlice } from '@reduxjs/toolkit';

/**
 * What is known only while the app runs. `status` is 'loading', 'ready', 'failed' or 'newer';
 * `damaged` counts the rows that are set aside; `offer` is the store's price, if it gave one.
 */
const slice = createSlice({
  name: 'session',
  initialState: { status: 'loading', damaged: 0, isNew: false, offer: null },
  reducers: { sessionChanged: (session, { payload }) => Object.assign(session, payload) },
});

export const { sessionChanged } = slice.actions;
export default slice.reducer;
