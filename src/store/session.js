import { createSlice } from '@reduxjs/toolkit';
import { loadSettings } from '../services/storedSettings.js';
import { settingsLoaded } from './settings.js';

const slice = createSlice({
  name: 'session',
  initialState: { phase: 'opening', user: null },
  reducers: {
    userChanged: (state, { payload }) => ({ phase: 'open', user: payload }),
    openingFailed: () => ({ phase: 'failed', user: null }),
  },
});

export const session = slice.reducer;
export const { userChanged } = slice.actions;

export const selectUser = (state) => state.session.user;

export const openApp =
  () =>
  async (dispatch, getState, { services, logbook }) => {
    const opening = logbook.open().then(
      () => true,
      () => false,
    );
    dispatch(settingsLoaded(await loadSettings(services)));
    dispatch((await opening) ? userChanged(logbook.user) : slice.actions.openingFailed());
    logbook.account?.start();
  };

const askForMail =
  (url) =>
  (data) =>
  (dispatch, getState, { services }) =>
    services.server.send({ method: 'post', url, data });

export const signUp = askForMail('/auth/signup');
export const resendConfirmation = askForMail('/auth/resend');
export const askForReset = askForMail('/auth/forgot');

export const signIn =
  (credentials) =>
  (dispatch, getState, { logbook }) =>
    logbook.signIn(credentials);

export const signOut =
  (options) =>
  (dispatch, getState, { logbook }) =>
    logbook.signOut(options);

export const deleteAccount =
  (data) =>
  async (dispatch, getState, { logbook }) => {
    // What a partner is to keep should reach the server first.
    await logbook.account.flush();
    await logbook.account.send({ method: 'delete', url: '/me', data });
    await logbook.forget();
  };
