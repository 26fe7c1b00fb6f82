import { SECOND, toMs } from '@cradlenote/core/time.js';
import { readState, writeState } from '../database/deviceState.js';

const PLACE = { key: 'clockOffset' };

/** The server's time, as last estimated. Edits are stamped by it, since phones' clocks differ. */
export const openServerClock = async (db, clock) => {
  let offset = (await readState(db, PLACE)) ?? 0;
  return {
    now: () => clock.now() + offset,

    /** The server read its clock at some moment between `askedAt` and now. */
    learn: async (serverTime, askedAt) => {
      const [least, most] = [clock.now(), askedAt].map((moment) => toMs(serverTime) - moment);
      if (offset > least - SECOND && offset < most + SECOND) return;
      offset = Math.round((least + most) / 2);
      await db.write((tx) => writeState(tx, PLACE, offset));
    },
  };
};
