import { createNanoEvents } from 'nanoevents';
import { createTokenStore } from '../api/tokens.js';
import { eraseAccountFiles, openAccount } from './account.js';
import { takeOverLog } from './takeOver.js';

// Not kept with the tokens: the keychain outlives an uninstall, and can be locked at launch.
const USER_KEY = 'user';

/**
 * The log on this phone, with no screen attached. While someone is signed in it has their `user`
 * and `account`. It emits `user`, `status`, and `change` with the topics that were written.
 */
export const createLogbook = (services) => {
  const { preferences, server } = services;
  const events = createNanoEvents();
  const emit = (event, value) => events.emit(event, value);
  const tokens = createTokenStore(services.secrets);
  let opening = null;

  const setUser = async (user) => {
    if (JSON.stringify(user) === JSON.stringify(logbook.user)) return;
    await preferences.set(USER_KEY, JSON.stringify(user));
    logbook.user = user;
    emit('user', user);
  };

  const enter = async (user) => {
    const onProfile = (profile) => logbook.user?.id === profile.id && setUser(profile);
    logbook.account = await openAccount({ services, tokens, user, emit, onProfile });
  };

  const open = async () => {
    const user = JSON.parse(await preferences.get(USER_KEY));
    if (user) await enter(user);
    logbook.user = user;
  };

  /** Removes the account from this phone. */
  const forget = async () => {
    const { user, account } = logbook;
    await setUser(null);
    logbook.account = null;
    await account.close();
    await tokens.clear();
    await eraseAccountFiles(services, user);
  };

  const logbook = {
    user: null,
    account: null,
    on: (event, listener) => events.on(event, listener),
    forget,

    /** Opens the log of whoever was signed in. It needs no network. */
    open: () =>
      (opening ??= open().catch((error) => {
        opening = null;
        throw error;
      })),

    signIn: async (credentials) => {
      const reply = await server.send({ method: 'post', url: '/auth/login', data: credentials });
      await tokens.set(reply);
      if (logbook.user?.id === reply.user.id) {
        logbook.account.sync();
        return;
      }
      await logbook.account?.close();
      await takeOverLog(services, reply);
      await enter(reply.user);
      await setUser(reply.user);
    },

    /** Gives how many records could not be sent. Unless told to `discard` them, it then stays. */
    signOut: async ({ discard = false } = {}) => {
      const unsent = discard ? 0 : await logbook.account.flush();
      if (unsent > 0) return unsent;
      // Offline, the tokens are only forgotten, and expire on the server.
      await logbook.account.send({ method: 'post', url: '/auth/logout' }).catch(() => {});
      await forget();
      return 0;
    },
  };
  return logbook;
};
