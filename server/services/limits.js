import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';
import { hashToken } from './tokens.js';

/** How many tries one account and one network address have. Many families can share an address. */
const ALLOWANCES = {
  password: { minutes: 15, account: 10, address: 100 },
  invite: { minutes: 15, account: 10, address: 100 },
  mail: { minutes: 60, account: 10, address: 300 },
};

const REQUESTS_A_MINUTE = 30_000;

const refuse = (outcome) => {
  if (!(outcome instanceof RateLimiterRes)) throw outcome;
  const retryAfterSec = Math.max(1, Math.ceil(outcome.msBeforeNext / 1000));
  const message = `Too many tries. Try again in ${Math.ceil(retryAfterSec / 60)} min`;
  throw new ApiError(429, 'too_many', message, { retryAfterSec });
};

/** Counted in the database, so that it holds across server processes. */
const createAllowance = (db, name) => {
  const { minutes, ...points } = ALLOWANCES[name];
  const counters = ['address', 'account'].map((by) => ({
    keyOf: (who) => hashToken(String(who[by])).toString('base64url'),
    limiter: new RateLimiterPostgres({
      storeClient: db,
      storeType: 'knex',
      tableName: 'rateLimits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: `${name}:${by}`,
      points: points[by],
      duration: minutes * 60,
    }),
  }));
  const [, byAccount] = counters;

  const spend = async (who) => {
    for (const { limiter, keyOf } of counters) await limiter.consume(keyOf(who)).catch(refuse);
  };

  return {
    spend,
    /** Only a failure counts. It is paid for first, so that guesses made at once cannot slip by. */
    guess: async (who, attempt) => {
      await spend(who);
      const result = await attempt();
      await Promise.all(counters.map(({ limiter, keyOf }) => limiter.reward(keyOf(who))));
      return result;
    },
    forgive: (account) => byAccount.limiter.delete(byAccount.keyOf({ account })),
  };
};

export const createLimits = ({ db }) => {
  const requests = new RateLimiterMemory({ points: REQUESTS_A_MINUTE, duration: 60 });
  return {
    password: createAllowance(db, 'password'),
    invite: createAllowance(db, 'invite'),
    mail: createAllowance(db, 'mail'),
    request: (userId) => requests.consume(userId).catch(refuse),
  };
};
