import { Unreachable } from '../../src/api/errors.js';

let responsesByUrl = {};

/** Sets the response body for each request URL. Any other URL fails as unreachable. */
export const setServerResponses = (responses) => {
  responsesByUrl = responses;
};

export const createServerLink = () => ({
  send: async ({ url }) => {
    if (!responsesByUrl[url]) throw new Unreachable();
    return responsesByUrl[url];
  },
  createSocket: () => ({ on: jest.fn(), open: jest.fn(), close: jest.fn(), join: jest.fn() }),
});
