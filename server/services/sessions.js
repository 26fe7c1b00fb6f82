import { DAY, HOUR, toInstant } from '@cradlenote/core/time.js';
import { readEpoch } from '../database/epoch.js';
import * as sessions from '../database/sessions.js';
import * as users from '../database/users.js';
import { ApiError, signedOut } from '../errors.js';
import { isPasswordOf } from './passwords.js';
import { hashToken, newToken } from './tokens.js';

const ACCESS_LIFE_MS = HOUR;
const REFRESH_LIFE_MS = 180 * DAY;

const wrongPassword = () => new ApiError(401, 'wrong_password', 'Wrong e-mail or password');

export const createSessions = ({ db, clock, limits, live }) => {
  const issueTokens = async (trx, sessionId, parentHash = null) => {
    const tokens = { accessToken: newToken(), refreshToken: newToken() };
    await sessions.addTokens(trx, {
      sessionId,
      parentHash,
      accessHash: hashToken(tokens.accessToken),
      refreshHash: hashToken(tokens.refreshToken),
      accessExpiresAt: toInstant(clock.now() + ACCESS_LIFE_MS),
      refreshExpiresAt: toInstant(clock.now() + REFRESH_LIFE_MS),
    });
    return tokens;
  };

  return {
    logIn: async ({ email, password }, address) => {
      const user = await limits.password.guess({ account: email, address }, async () => {
        const found = await users.findByEmail(db, email);
        if (!(await isPasswordOf(found, password))) throw wrongPassword();
        return found;
      });
      if (!user.confirmedAt) {
        throw new ApiError(403, 'unconfirmed', 'Confirm your e-mail first, with the link we sent');
      }
      const tokens = await db.transaction(async (trx) => {
        if (!(await users.stillHasPassword(trx, user))) throw wrongPassword();
        return issueTokens(trx, await sessions.insert(trx, user.id));
      });
      return { ...tokens, user: users.toProfile(user), epoch: await readEpoch(db) };
    },

    /** A refresh token works until a successor is used, so a lost reply signs no one out. */
    refresh: (refreshToken) =>
      db.transaction(async (trx) => {
        const refreshHash = hashToken(refreshToken);
        const sessionId = await sessions.lockByRefresh(trx, refreshHash, toInstant(clock.now()));
        if (!sessionId) throw signedOut();
        await sessions.keepOnlyLineOf(trx, sessionId, refreshHash);
        return issueTokens(trx, sessionId, refreshHash);
      }),

    /** Gives `{ userId, sessionId, accessExpiresAt }`. */
    authenticate: async (token) => {
      const session =
        typeof token === 'string' &&
        (await sessions.findByAccess(db, hashToken(token), toInstant(clock.now())));
      if (!session) throw signedOut();
      return session;
    },

    logOut: async ({ sessionId }) => {
      await sessions.remove(db, sessionId);
      live.signOutSession(sessionId);
    },
  };
};
