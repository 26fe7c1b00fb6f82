import { SECOND } from '@cradlenote/core/time.js';
import { io } from 'socket.io-client';

const JOIN_TIMEOUT_MS = 3 * SECOND;

/** The live connection. It mends itself after a drop, but not after the server has ended it. */
export const createSocket = (apiUrl, tokens) => {
  const joined = new Set();
  const socket = io(apiUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    auth: (answer) =>
      tokens.get().then(
        (held) => answer({ token: held?.accessToken }),
        () => answer({}),
      ),
  });
  socket.on('disconnect', () => joined.clear());
  socket.on('member:removed', ({ babyId }) => joined.delete(babyId));

  return {
    on: (event, listener) => socket.on(event, listener),
    open: () => socket.active || socket.connect(),
    close: () => socket.disconnect(),

    /** Without the room the log still syncs by pulls, so a failure is left to the next one. */
    join: async (babyId) => {
      if (!socket.connected || joined.has(babyId)) return;
      const asked = socket.timeout(JOIN_TIMEOUT_MS).emitWithAck('join', `baby:${babyId}`);
      if ((await asked.catch(() => null))?.ok) joined.add(babyId);
    },
  };
};
