import { DAY, HOUR, toInstant } from '@cradlenote/core/time.js';
import * as mailTokens from '../database/mailTokens.js';
import * as sessions from '../database/sessions.js';
import * as users from '../database/users.js';
import { ApiError } from '../errors.js';
import { hashNewPassword } from './passwords.js';
import { hashToken, newToken } from './tokens.js';

const LINK_LIFE_MS = { confirm: DAY, reset: HOUR };

/** Signing up, confirming an address and resetting a password: all that is proved by mail. */
export const createAccounts = ({ db, clock, mailer, limits, live }) => {
  const liveToken = (purpose, token) => ({
    purpose,
    hash: hashToken(token),
    now: toInstant(clock.now()),
  });

  /** A confirmation holds its own sign-up's password, which a later sign-up cannot replace. */
  const mailLink = async (purpose, { id: userId, email, passwordHash, displayName }) => {
    const token = newToken();
    await mailTokens.insert(db, {
      hash: hashToken(token),
      userId,
      purpose,
      expiresAt: toInstant(clock.now() + LINK_LIFE_MS[purpose]),
      ...(purpose === 'confirm' && { passwordHash, displayName }),
    });
    await mailer.send(email, purpose, { token });
  };

  const followLink = (purpose, token, toChanges) =>
    db.transaction(async (trx) => {
      const link = await mailTokens.takeAllWith(trx, liveToken(purpose, token));
      if (!link) throw new ApiError(410, 'link_expired', 'This link is no longer valid');
      const confirmedAt = toInstant(clock.now());
      await sessions.removeOfUser(trx, link.userId);
      return users.update(trx, link.userId, { ...(await toChanges(link)), confirmedAt });
    });

  return {
    signUp: async ({ email, password, displayName }, address) => {
      await limits.mail.spend({ account: email, address });
      const passwordHash = await hashNewPassword(password);
      const user = await users.signUp(db, { email, displayName, passwordHash });
      await (user ? mailLink('confirm', user) : mailer.send(email, 'alreadySignedUp'));
    },

    resend: async ({ email }, address) => {
      await limits.mail.spend({ account: email, address });
      const user = await users.findByEmail(db, email);
      if (!user || user.confirmedAt) return mailer.sendNothing();
      // After several sign-ups the last password may be a stranger's, so the reader picks one.
      return mailLink(user.signUps > 1 ? 'reset' : 'confirm', user);
    },

    forgot: async ({ email }, address) => {
      await limits.mail.spend({ account: email, address });
      const user = await users.findByEmail(db, email);
      await (user ? mailLink('reset', user) : mailer.sendNothing());
    },

    isLive: (purpose, token) => mailTokens.exists(db, liveToken(purpose, token)),

    confirm: ({ token }) =>
      followLink('confirm', token, ({ passwordHash, displayName }) => ({
        passwordHash,
        displayName,
      })),

    reset: async ({ token, password }) => {
      const user = await followLink('reset', token, async () => ({
        passwordHash: await hashNewPassword(password),
      }));
      live.signOutUser(user.id);
      await limits.password.forgive(user.email);
    },
  };
};
