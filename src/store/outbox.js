import { createSlice } from '@reduxjs/toolkit';
import { forgiveFailures } from '../database/photoUploads.js';
import { FIRST_STATUS } from '../sync/account.js';
import { discardUnsent } from '../sync/save.js';
import { userChanged } from './session.js';
import { withAccount } from './withAccount.js';

/** `hasTried` is whether a sync has ended, well or badly, since the account was opened. */
const initialState = { ...FIRST_STATUS, hasTried: false };

const slice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    statusChanged: (state, { payload }) => {
      Object.assign(state, payload, !payload.behind && { hasTried: true });
    },
  },
  extraReducers: (builder) =>
    builder.addCase(userChanged, (state, { payload }) => (payload ? state : initialState)),
});

export const outbox = slice.reducer;
export const { statusChanged } = slice.actions;

export const selectOutbox = (state) => state.outbox;

export const syncNow = withAccount(async (account) => {
  await account.db.write(forgiveFailures);
  await account.flush();
});

export const discardItem = withAccount((account, item) =>
  account.write((tx) => discardUnsent(tx, item)),
);
