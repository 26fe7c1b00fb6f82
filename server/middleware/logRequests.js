/** Logs the route's pattern and not its address, which can hold a token, a code or a search. */
export const logRequests = (logger) => (request, response, next) => {
  const startedAt = performance.now();
  response.on('finish', () => {
    const { method, route, caller } = request;
    const ms = Math.round(performance.now() - startedAt);
    const status = response.statusCode;
    logger.info({ method, route: route?.path, status, ms, userId: caller?.userId }, 'request');
  });
  next();
};
