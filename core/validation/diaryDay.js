import { z } from 'zod';
import { checker, notAhead } from './check.js';
import * as shape from './shapes.js';

export const DIARY_LIMITS = { characters: 2000, photos: 4 };
export const PHOTO_LIMITS = { longSide: 1600, bytes: 1_000_000 };

export const BLANK_DIARY_DAY = { date: null, text: '', photoIds: [], deleted: false };

/** Takes the context `{ now }`. */
export const checkDiaryDay = checker(
  z.object({
    ...shape.TRACKING,
    babyId: shape.id,
    date: shape.date,
    text: shape.text(DIARY_LIMITS.characters),
    photoIds: z
      .array(shape.id, 'Give a list of photo ids')
      .max(DIARY_LIMITS.photos, `A day holds at most ${DIARY_LIMITS.photos} photos`),
    baseUpdatedAt: shape.instant.nullish(),
  }),
  [notAhead('updatedAt')],
);
