import { createSlice } from '@reduxjs/toolkit';
import { tripDeleted } from './trips';

function drop(drafts, { payload: id }) {
  delete drafts[id];
}

/** What is typed into trip forms and not yet saved, by trip id. */
const slice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftKept(drafts, { payload: { id, values } }) {
      drafts[id] = values;
    },
    draftDropped: drop,
  },
  extraReducers: (builder) => builder.addCase(tripDeleted, drop),
});

export const { draftKept, draftDropped } = slice.actions;
export default slice.reducer;
