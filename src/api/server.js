import { createSender } from './client.js';
import { createSocket } from './socket.js';

/** The two ways to the server at `apiUrl`. */
export const createServerLink = (apiUrl) => ({
  send: createSender(apiUrl),
  createSocket: (tokens) => createSocket(apiUrl, tokens),
});
