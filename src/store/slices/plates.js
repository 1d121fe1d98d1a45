import { createSlice } from '@reduxjs/toolkit';
import { logbookReplaced } from './shared';

const slice = createSlice({
  name: 'plates',
  initialState: [],
  reducers: {
    plateSaved(plates, { payload: saved }) {
      if (saved.isDefault) for (const plate of plates) plate.isDefault = false;
      const place = plates.findIndex((plate) => plate.id === saved.id);
      plates[place < 0 ? plates.length : place] = saved;
    },
    plateDeleted: (plates, { payload: id }) => plates.filter((plate) => plate.id !== id),
  },
  extraReducers: (builder) => builder.addCase(logbookReplaced, (_, { payload }) => payload.plates),
});

export const { plateSaved, plateDeleted } = slice.actions;
export default slice.reducer;
