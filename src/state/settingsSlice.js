import { createSlice } from '@reduxjs/toolkit';
import { MAXIMUM_VOLUME_LEVEL } from '../config/constants';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: { language: 'zhHant', volumeLevel: MAXIMUM_VOLUME_LEVEL },
  reducers: {
    setLanguage(state, { payload: language }) {
      state.language = language;
    },
    setVolumeLevel(state, { payload: volumeLevel }) {
      state.volumeLevel = volumeLevel;
    },
  },
});

export const { setLanguage, setVolumeLevel } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
