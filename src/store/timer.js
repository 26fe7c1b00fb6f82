import { timedEntry } from '@cradlenote/core/timer.js';
import { changeState, readState, writeState } from '../database/deviceState.js';
import { withAccount } from './withAccount.js';

export const timerOf = (babyId) => ({ babyId, key: 'timer' });

/** `change` is given the stored timer, so that quick taps each build on the last. */
export const changeTimer = withAccount((account, babyId, change) =>
  account.db.write((tx) => changeState(tx, timerOf(babyId), change)),
);

/** Makes the entry and clears the timer in one transaction. Gives the entry, if there is one. */
export const finishTimer = withAccount((account, babyId, now) =>
  account.write(async (tx) => {
    const timer = await readState(tx, timerOf(babyId));
    const entry = timer && timedEntry(timer, now);
    if (entry) await tx.save('entry', [{ ...entry, babyId }]);
    await writeState(tx, timerOf(babyId), null);
    return entry;
  }),
);
