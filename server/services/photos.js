import { toInstant } from '@cradlenote/core/time.js';
import * as memberships from '../database/memberships.js';
import * as photos from '../database/photos.js';
import { idTaken, notFound } from '../errors.js';
import { requireActive } from './access.js';
import { createDarkroom } from './darkroom.js';

export const createPhotos = ({ db, clock, access, live }) => {
  const develop = createDarkroom();
  return {
    /** A photo never changes, so a repeat gives the one that is stored. */
    add: async (caller, { id, babyId, file }) => {
      await access.requireMember(caller, babyId);
      const images = await develop(file);
      const photo = await access.underLock(caller, babyId, async (trx) => {
        await photos.insert(trx, { id, babyId, ...images, unusedSince: toInstant(clock.now()) });
        return photos.describe(trx, id);
      });
      if (photo.babyId !== babyId) throw idTaken();
      live.nudgeBaby(babyId, caller.sessionId);
      return { ...photo, mime: 'image/jpeg', uploadState: 'uploaded' };
    },

    read: async ({ userId }, id, size) => {
      const photo = await photos.read(db, id, size);
      const membership = photo && (await memberships.find(db, { babyId: photo.babyId, userId }));
      if (!membership) throw notFound('photo');
      requireActive(membership);
      return photo.image;
    },
  };
};
