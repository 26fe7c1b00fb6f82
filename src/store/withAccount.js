/** Makes a thunk creator of `work(account, ...args)`, for the account that is signed in. */
export const withAccount =
  (work) =>
  (...args) =>
  (dispatch, getState, { logbook }) =>
    work(logbook.account, ...args);
