import { createAccess } from './access.js';
import { createAccounts } from './accounts.js';
import { createBabies } from './babies.js';
import { createChanges } from './changes.js';
import { createHealth } from './health.js';
import { createHousekeeping } from './housekeeping.js';
import { createLimits } from './limits.js';
import { createPhotos } from './photos.js';
import { createProfile } from './profile.js';
import { createRecords } from './records.js';
import { createRestore } from './restore.js';
import { createSessions } from './sessions.js';
import { createSharing } from './sharing.js';

/** Takes `{ db, clock, logger, live, mailer }`. */
export const createServices = (basics) => {
  const guards = { limits: createLimits(basics), access: createAccess(basics) };
  const shared = { ...basics, ...guards };
  const babies = createBabies(shared);
  return {
    ...guards,
    babies,
    accounts: createAccounts(shared),
    changes: createChanges(shared),
    health: createHealth(shared),
    housekeeping: createHousekeeping(shared),
    photos: createPhotos(shared),
    profile: createProfile(shared),
    records: createRecords(shared),
    restore: createRestore({ ...shared, babies }),
    sessions: createSessions(shared),
    sharing: createSharing(shared),
  };
};
