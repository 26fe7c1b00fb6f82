import { once } from 'node:events';
import { createServer } from 'node:http';

// Not `localhost`: there, Chromium keeps a socket open when a phone goes offline.
export const LOOPBACK = '127.0.0.1';

/** Serves `handler` on loopback. Port 0 takes a free one. */
export const listen = async (handler, port = 0) => {
  const server = createServer(handler).listen(port, LOOPBACK);
  await once(server, 'listening');
  return {
    server,
    url: `http://${LOOPBACK}:${server.address().port}`,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
};

/** Gives `port` if nothing listens on it, and for 0 a port on which nothing does. */
export const freePort = async (port = 0) => {
  const probe = await listen(undefined, port);
  const found = probe.server.address().port;
  await probe.close();
  return found;
};
