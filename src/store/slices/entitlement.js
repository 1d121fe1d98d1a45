import { createSlice } from '@reduxjs/toolkit';
import { FREE_ENTITLEMENT } from '../../rules/tiers';

const slice = createSlice({
  name: 'entitlement',
  initialState: FREE_ENTITLEMENT,
  reducers: {
    entitlementChanged: (entitlement, { payload: { tier, expiresAt, trialUsed } }) =>
      Object.assign(entitlement, { tier, expiresAt, trialUsed }),
  },
});

export const { entitlementChanged } = slice.actions;
export default slice.reducer;
