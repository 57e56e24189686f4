import { createSlice } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

/** State of this launch only. It is never persisted. */
const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: {
    hasReadFailed: false,
    hasWriteFailed: false,
    isParentGateOpen: false,
  },
  reducers: {
    setWriteFailed(state, { payload: hasWriteFailed }) {
      state.hasWriteFailed = hasWriteFailed;
    },
    setParentGateOpen(state, { payload: isOpen }) {
      state.isParentGateOpen = isOpen;
    },
  },
  extraReducers: builder =>
    builder.addCase(REHYDRATE, (state, action) => {
      state.hasReadFailed = Boolean(action.err);
    }),
});

export const { setParentGateOpen, setWriteFailed } = runtimeSlice.actions;
export const runtimeReducer = runtimeSlice.reducer;
