import { createSlice } from '@reduxjs/toolkit';
import { MAXIMUM_PROFILE_COUNT } from '../config/constants';

const profilesSlice = createSlice({
  name: 'profiles',
  initialState: { list: [], activeId: null },
  reducers: {
    addProfile(state, { payload: profile }) {
      const isNew = state.list.every(({ id }) => id !== profile.id);
      if (isNew && state.list.length < MAXIMUM_PROFILE_COUNT) {
        state.list.push(profile);
        state.activeId = profile.id;
      }
    },
    updateProfile(state, { payload: changes }) {
      const profile = state.list.find(({ id }) => id === changes.id);
      Object.assign(profile, changes);
    },
    switchProfile(state, { payload: profileId }) {
      state.activeId = profileId;
    },
    deleteProfile(state, { payload: profileId }) {
      state.list = state.list.filter(({ id }) => id !== profileId);
      if (state.activeId === profileId) {
        state.activeId = state.list[0]?.id ?? null;
      }
    },
  },
});

export const { addProfile, deleteProfile, switchProfile, updateProfile } =
  profilesSlice.actions;
export const profilesReducer = profilesSlice.reducer;
