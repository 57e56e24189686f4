import { createSlice } from '@reduxjs/toolkit';

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {
    active: false,
    productId: null,
    expiresAt: null,
    checkedAt: null,
  },
  reducers: {
    setEntitlement: (_state, { payload: entitlement }) => entitlement,
  },
});

export const { setEntitlement } = entitlementSlice.actions;
export const entitlementReducer = entitlementSlice.reducer;
