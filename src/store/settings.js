import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'settings',
  initialState: null,
  reducers: {
    settingsLoaded: (state, { payload }) => payload,
    changeSettings: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const settings = slice.reducer;
export const { settingsLoaded, changeSettings } = slice.actions;

export const selectSettings = (state) => state.settings;
