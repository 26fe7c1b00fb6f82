import { SECOND } from '@cradlenote/core/time.js';
import { create } from 'axios';
import { Refusal, Unreachable, isSignedOut } from './errors.js';

const TIMEOUT_MS = 10 * SECOND;

/** For a page of history or a photo, which a weak signal carries slowly. */
export const SLOW = { timeout: 90 * SECOND };

const isOfType = ({ headers }, type) => String(headers['content-type']).startsWith(type);

const bodyOf = (response) => {
  const { status, data } = response;
  if (status === 200 && isOfType(response, 'image/jpeg')) return new Uint8Array(data);
  if (!isOfType(response, 'application/json') || typeof data !== 'object' || data === null) {
    throw new Unreachable();
  }
  if (status < 300) return data;
  throw typeof data.code === 'string' ? new Refusal(status, data) : new Unreachable();
};

/** Gives `send(request)`, which takes axios's options and gives the body of our server's reply. */
export const createSender = (apiUrl) => {
  const http = create({ baseURL: apiUrl, timeout: TIMEOUT_MS, validateStatus: null });
  return (request) =>
    http.request(request).then(bodyOf, () => {
      throw new Unreachable();
    });
};

/** Signs each request, renewing the tokens as needed, until `signal` says that the account closed. */
export const signedSender = (send, tokens, signal) => {
  let renewal = null;

  const sendWhileOpen = async (request) => {
    const body = await send({ signal, ...request });
    if (signal.aborted) throw new Unreachable();
    return body;
  };

  const sendWith = ({ accessToken }, request) =>
    sendWhileOpen({
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${accessToken}` },
    });

  const renew = async (stale) => {
    if ((await tokens.get()) !== stale) return;
    const data = { refreshToken: stale.refreshToken };
    await tokens.set(await sendWhileOpen({ method: 'post', url: '/auth/refresh', data }));
  };

  const current = async () => {
    const held = await tokens.get();
    if (!held) throw new Refusal(401, { code: 'signed_out', message: 'Sign in again' });
    return held;
  };

  return async (request) => {
    const held = await current();
    try {
      return await sendWith(held, request);
    } catch (error) {
      if (!isSignedOut(error)) throw error;
      renewal ??= renew(held).finally(() => (renewal = null));
      await renewal;
      return sendWith(await current(), request);
    }
  };
};
