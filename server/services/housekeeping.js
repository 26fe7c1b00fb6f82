import { DAY, HOUR, toInstant } from '@cradlenote/core/time.js';
import { eraseDeletedBabies, eraseExpired } from '../database/erasure.js';
import * as photos from '../database/photos.js';

/** How long a deleted baby, an unused photo or an unconfirmed account stays. */
const GRACE_MS = 30 * DAY;

export const createHousekeeping = ({ db, clock, logger }) => {
  const sweep = async () => {
    const times = { now: toInstant(clock.now()), cutoff: toInstant(clock.now() - GRACE_MS) };
    await db.transaction((trx) => eraseDeletedBabies(trx, times));
    await photos.eraseUnused(db, times);
    await eraseExpired(db, times);
  };

  return {
    sweep,
    /** Sweeps now and every six hours, and gives the function that stops it. */
    start: () => {
      const run = () => sweep().catch((error) => logger.error({ error }, 'sweep failed'));
      let running = run();
      const timer = setInterval(() => (running = run()), 6 * HOUR);
      return () => {
        clearInterval(timer);
        return running;
      };
    },
  };
};
