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
    // The product id stays, so that the sheet can say that the subscription ended.
    clearEntitlement(state, { payload: checkedAt }) {
      Object.assign(state, { active: false, checkedAt });
    },
  },
});

export const { clearEntitlement, setEntitlement } = entitlementSlice.actions;
export const entitlementReducer = entitlementSlice.reducer;
