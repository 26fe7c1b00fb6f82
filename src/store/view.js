import { MINUTE, SECOND } from '@cradlenote/core/time.js';
import { createSlice } from '@reduxjs/toolkit';
import { userChanged } from './session.js';

const TOAST_MS = 7 * SECOND;
const DATE_RESET_TIMEOUT_MS = 5 * MINUTE;

/** A `date` of null follows today. A `toast` has a `text`, and perhaps entry patches to `undo` it. */
const initialState = { date: null, toast: null };

const slice = createSlice({
  name: 'view',
  initialState,
  reducers: {
    showDate: (state, { payload }) => ({ ...state, date: payload }),
    showToast: {
      prepare: (toast) => ({ payload: toast && { ...toast, until: Date.now() + TOAST_MS } }),
      reducer: (state, { payload }) => ({ ...state, toast: payload }),
    },
  },
  extraReducers: (builder) =>
    builder.addCase(userChanged, (state, { payload }) => (payload ? state : initialState)),
});

export const view = slice.reducer;
export const { showDate, showToast } = slice.actions;

/** Returns to today after DATE_RESET_TIMEOUT_MS in the background, so no entry is backdated. */
export const resetDateOnResume =
  () =>
  (dispatch, getState, { services: { clock, foreground } }) => {
    let suspendTime = Infinity;
    foreground.subscribe((isActive) => {
      if (!isActive) {
        suspendTime = Math.min(suspendTime, clock.now());
        return;
      }
      if (clock.now() - suspendTime > DATE_RESET_TIMEOUT_MS) dispatch(showDate(null));
      suspendTime = Infinity;
    });
  };
