import { ApiError } from '../errors.js';

const LONGEST_WAIT_MS = 2000;

export const createHealth = ({ db }) => ({
  check: async () => {
    try {
      await db.raw('SELECT 1').timeout(LONGEST_WAIT_MS);
      return { status: 'ok' };
    } catch {
      throw new ApiError(503, 'database_down', 'The database does not answer');
    }
  },
});
