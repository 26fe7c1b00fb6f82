/** Sets `request.caller` to `{ userId, sessionId, address }`, or refuses the request. */
export const requireSignIn =
  ({ sessions, limits }) =>
  async (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    const { userId, sessionId } = await sessions.authenticate(token);
    await limits.request(userId);
    request.caller = { userId, sessionId, address: request.ip };
    next();
  };
