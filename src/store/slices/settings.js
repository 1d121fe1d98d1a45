import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../../rules/settings';
import { logbookReplaced } from './shared';

const assign = (settings, { payload }) => Object.assign(settings, payload);

const slice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  // Only `settingsChanged` calls for a new backup.
  reducers: { settingsChanged: assign, phoneSettingsChanged: assign },
  extraReducers: (builder) =>
    builder.addCase(logbookReplaced, (settings, { payload }) =>
      Object.assign(settings, payload.settings),
    ),
});

export const { settingsChanged, phoneSettingsChanged } = slice.actions;
export default slice.reducer;
