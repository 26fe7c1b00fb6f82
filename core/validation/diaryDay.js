import { z } from 'zod';
import { STAMP_RULES, checker } from './check.js';
import * as shape from './shapes.js';

export const DIARY_LIMITS = { characters: 2000, photos: 4, otherVersions: 20, replaced: 100 };
export const PHOTO_LIMITS = { longSide: 1600, thumbSide: 520, bytes: 1_000_000 };

export const BLANK_DIARY_DAY = {
  text: '',
  photoIds: [],
  replaces: [],
  importId: null,
  deleted: false,
};

const WRITING = {
  text: shape.text(DIARY_LIMITS.characters),
  photoIds: shape.list(shape.id, DIARY_LIMITS.photos, 'photos'),
  importId: shape.id.nullish(),
};

export const checkWriting = checker(z.object(WRITING));

const version = z.object({ ...WRITING, updatedBy: shape.id, updatedAt: shape.instant });

/** Takes the context `{ now }`. */
export const checkDiaryDay = checker(
  z.object({
    ...shape.TRACKING,
    babyId: shape.id,
    date: shape.date,
    ...WRITING,
    replaces: shape.list(shape.id, DIARY_LIMITS.replaced, 'keys').optional(),
    otherVersions: shape.list(version, DIARY_LIMITS.otherVersions, 'versions').optional(),
    baseUpdatedAt: shape.instant.nullish(),
  }),
  STAMP_RULES,
);
