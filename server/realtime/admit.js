import { toMs } from '@cradlenote/core/time.js';
import * as shape from '@cradlenote/core/validation/shapes.js';
import { ApiError, notFound } from '../errors.js';
import { babyRoom, sessionRoom, userRoom } from './rooms.js';

const babyIdIn = (room) => {
  const { data } = shape.id.safeParse(typeof room === 'string' && room.match(/^baby:(.*)$/)?.[1]);
  if (!data) throw notFound('room');
  return data;
};

/** Decides who may connect, and which babies' rooms they may join. */
export const admitPhones = (io, { sessions, access, limits, clock, logger }) => {
  const codeOf = (error) => {
    if (error instanceof ApiError) return error.code;
    logger.error({ error }, 'socket failed');
    return 'failed';
  };

  const authenticate = (socket) => sessions.authenticate(socket.handshake.auth.token);

  // A removal or sign-out that falls between a check and the joining of a room would miss this
  // socket, so each check is made again once it is in.
  const join = async (socket, room) => {
    await limits.request(socket.data.userId);
    const babyId = babyIdIn(room);
    await access.requireMember(socket.data, babyId);
    socket.join(babyRoom(babyId));
    await access.requireMember(socket.data, babyId).catch((error) => {
      socket.leave(babyRoom(babyId));
      throw error;
    });
  };

  io.use((socket, next) =>
    authenticate(socket).then(
      (session) => {
        socket.data = session;
        next();
      },
      (error) => next(new Error(codeOf(error))),
    ),
  );

  io.on('connection', (socket) => {
    const { userId, sessionId, accessExpiresAt } = socket.data;
    socket.join([userRoom(userId), sessionRoom(sessionId)]);
    authenticate(socket).catch(() => socket.disconnect());

    const expiry = setTimeout(() => socket.disconnect(), toMs(accessExpiresAt) - clock.now());
    socket.on('disconnect', () => clearTimeout(expiry));

    socket.on('join', async (room, acknowledge) => {
      const answer = await join(socket, room).then(
        () => ({ ok: true }),
        (error) => ({ ok: false, code: codeOf(error) }),
      );
      if (typeof acknowledge === 'function') acknowledge(answer);
    });
  });
};
