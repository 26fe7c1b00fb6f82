import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { keepDeviceCurrent } from '../services/refreshDevice.js';
import { storeSettings } from '../services/storedSettings.js';
import { log } from './log.js';
import { outbox, statusChanged } from './outbox.js';
import { openApp, session, userChanged } from './session.js';
import { changeSettings, settings } from './settings.js';
import { resetDateOnResume, view } from './view.js';

/** Redux holds what is on screen. The logbook holds the rest, and thunks are handed it. */
export const createStore = ({ services, logbook }) => {
  const listeners = createListenerMiddleware();
  const store = configureStore({
    reducer: { session, settings, outbox, view, [log.reducerPath]: log.reducer },
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { services, logbook } },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listeners.middleware, log.middleware),
    // By default a query's result would wait for the next frame.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
  });

  const refreshSoon = keepDeviceCurrent({ logbook, services });
  listeners.startListening({ actionCreator: userChanged, effect: refreshSoon });
  listeners.startListening({
    actionCreator: changeSettings,
    effect: () => storeSettings(services, store.getState().settings).then(refreshSoon),
  });

  logbook.on('change', (topics) => store.dispatch(log.util.invalidateTags(topics)));
  logbook.on('status', (status) => store.dispatch(statusChanged(status)));
  logbook.on('user', (user) => {
    const isAnother = user?.id !== store.getState().session.user?.id;
    store.dispatch(userChanged(user));
    if (isAnother) store.dispatch(log.util.resetApiState());
    if (user) logbook.account.start();
  });
  store.dispatch(resetDateOnResume());
  store.dispatch(openApp());
  return store;
};
