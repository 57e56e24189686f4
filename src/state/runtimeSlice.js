import { createSlice } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

/** State of this launch only. It is never persisted. */
const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: {
    hasReadFailed: false,
    hasStateWriteFailed: false,
    hasDrawingWriteFailed: false,
    isParentGateOpen: false,
  },
  reducers: {
    setStateWriteFailed(state, { payload: hasFailed }) {
      state.hasStateWriteFailed = hasFailed;
    },
    setDrawingWriteFailed(state, { payload: hasFailed }) {
      state.hasDrawingWriteFailed = hasFailed;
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

export const { setDrawingWriteFailed, setParentGateOpen, setStateWriteFailed } =
  runtimeSlice.actions;
export const runtimeReducer = runtimeSlice.reducer;
