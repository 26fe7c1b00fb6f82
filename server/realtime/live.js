import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { openEventPool } from '../database/eventPool.js';
import { babyRoom, sessionRoom, userRoom } from './rooms.js';

/** What the server tells phones. It goes through PostgreSQL, and so reaches every process. */
export const createLive = (config, logger) => {
  const errorHandler = (error) => logger.warn({ error }, 'live events failed');
  const pool = openEventPool(config, errorHandler);
  const io = new Server({
    adapter: createAdapter(pool, { errorHandler }),
    cors: { origin: '*' },
    maxHttpBufferSize: 4096,
    serveClient: false,
  });

  const nudgeBaby = (babyId, exceptSessionId) =>
    io
      .to(babyRoom(babyId))
      .except(sessionRoom(exceptSessionId))
      .emit('changes:available', { babyId });

  /** This process acts at once, without waiting to hear from the database. */
  const everywhere = (sockets, act) => [sockets.local, sockets].forEach(act);

  return {
    attach: (http) => io.attach(http),
    close: () => io.close().then(() => pool.end()),

    publish: (event, record) => io.to(babyRoom(record.babyId)).emit(event, record),
    nudgeBaby,
    nudgeUser: (userId) => io.to(userRoom(userId)).emit('changes:available', { babyId: null }),

    removeMember: (member) => {
      const [baby, user] = [babyRoom(member.babyId), userRoom(member.userId)];
      everywhere(io.in(user), (sockets) => sockets.socketsLeave(baby));
      io.to([baby, user]).emit('member:removed', member);
      nudgeBaby(member.babyId);
    },

    signOutSession: (sessionId) =>
      everywhere(io.in(sessionRoom(sessionId)), (sockets) => sockets.disconnectSockets()),

    signOutUser: (userId, exceptSessionId) =>
      io.in(userRoom(userId)).except(sessionRoom(exceptSessionId)).disconnectSockets(),
  };
};
