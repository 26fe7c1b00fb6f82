import { IncomingMessage, ServerResponse, createServer } from 'node:http';

// Longer than a proxy's idle timeout, or the proxy could reuse a connection as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

/**
 * Creates the HTTP server for the Express `app`. Requests and responses are constructed with the
 * app's prototypes. Express would otherwise change each one's prototype, which deoptimises V8's
 * property access and adds about a third to the CPU time of a write.
 */
export const createHttpServer = (app) => {
  class Request extends IncomingMessage {}
  class Response extends ServerResponse {}
  Object.setPrototypeOf(Request.prototype, app.request);
  Object.setPrototypeOf(Response.prototype, app.response);
  app.request = Request.prototype;
  app.response = Response.prototype;

  const options = {
    IncomingMessage: Request,
    ServerResponse: Response,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
  };
  return createServer(options, app);
};
