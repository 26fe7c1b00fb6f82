import { Client } from 'pg';
import { buildConnectionOptions } from './connect.js';

// The adapter delivers an event locally only after its NOTIFY settles, so a stalled one must fail.
const NOTIFY_TIMEOUT_MS = 5000;

// Not pooled: the adapter never releases a client that has dropped or is still connecting.
const createListener = (config, onError) => {
  let currentClient = null;
  const end = () => currentClient?.removeAllListeners('end').end();

  const connect = async () => {
    end();
    const client = new Client(buildConnectionOptions(config)).on('error', onError);
    currentClient = client;
    await client.connect();
    return Object.assign(client, { release: end });
  };

  return { connect, end };
};

// One connection keeps events in order. It is pipelined, or events would fall behind the writes,
// which run on many connections at once.
const createNotifier = (config, onError) => {
  let currentClient = null;
  let isEnded = false;

  const openClient = () => {
    const client = new Client({
      ...buildConnectionOptions(config),
      pipeline: true,
      query_timeout: NOTIFY_TIMEOUT_MS,
    });
    const discardClient = (error) => {
      if (currentClient !== client) return;
      currentClient = null;
      client.end();
      onError(error);
    };
    client.on('error', discardClient);
    client.connect().catch(discardClient);
    return client;
  };

  return {
    query: async (text, values) => {
      if (isEnded) throw new Error('query() was called after end()');
      currentClient ??= openClient();
      return currentClient.query(text, values);
    },
    end: () => {
      isEnded = true;
      return currentClient?.end();
    },
  };
};

/** Opens the pool for Socket.IO's adapter, which calls `connect` to LISTEN and `query` to NOTIFY. */
export const openEventPool = (config, onError) => {
  const listener = createListener(config, onError);
  const notifier = createNotifier(config, onError);
  return {
    connect: listener.connect,
    query: notifier.query,
    end: () => Promise.all([listener.end(), notifier.end()]),
  };
};
