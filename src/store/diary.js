import { diaryDayId, replacing } from '@cradlenote/core/diary.js';
import { PHOTO_LIMITS } from '@cradlenote/core/validation/diaryDay.js';
import { changeState } from '../database/deviceState.js';
import { queuePhotos } from '../database/photoUploads.js';
import { readRecord } from '../database/records.js';
import { compressPhoto } from '../services/photoPicker.js';
import { newId } from '../utils/newId.js';
import { withAccount } from './withAccount.js';

export const draftsOf = (babyId) => ({ babyId, key: 'diaryDrafts' });

const writeDraft = (tx, { babyId, date }, draft) =>
  changeState(tx, draftsOf(babyId), (drafts) => ({ ...drafts, [date]: draft }));

/**
 * A draft has the day's `text` and `photoIds`, the `newPhotoIds` that only this phone has, and the
 * keys of the versions that its writer has `seen` and so replaces.
 */
export const keepDraft = withAccount(({ db }, day, draft) =>
  db.write((tx) => writeDraft(tx, day, draft)),
);

const dropPhotos = (photos, babyId, ids) =>
  Promise.all(ids.map((id) => photos.drop({ babyId, id })));

export const discardDraft = withAccount(async ({ db, photos }, day, { newPhotoIds }) => {
  await db.write((tx) => writeDraft(tx, day, undefined));
  await dropPhotos(photos, day.babyId, newPhotoIds);
});

/** A draft with nothing in it deletes the day. */
export const saveDraft = withAccount(async ({ write, photos }, day, draft) => {
  const { text, photoIds, newPhotoIds, seen } = draft;
  const id = diaryDayId(day.babyId, day.date);
  const isUsed = (photoId) => photoIds.includes(photoId);
  await write(async (tx) => {
    const replaces = replacing(await readRecord(tx, { kind: 'diaryDay', id }), seen);
    const deleted = !text && photoIds.length === 0;
    await tx.save('diaryDay', [{ id, ...day, text, photoIds, replaces, importId: null, deleted }]);
    await queuePhotos(tx, day.babyId, newPhotoIds.filter(isUsed));
    await writeDraft(tx, day, undefined);
  });
  await dropPhotos(
    photos,
    day.babyId,
    newPhotoIds.filter((photoId) => !isUsed(photoId)),
  );
});

/** Keeps a picked picture as a photo with its thumbnail, and gives its id. */
export const keepPicture =
  (babyId, uri) =>
  async (dispatch, getState, { logbook, services }) => {
    const photo = { babyId, id: newId() };
    const full = await compressPhoto(uri, PHOTO_LIMITS.longSide, services.files);
    const thumb = await compressPhoto(full, PHOTO_LIMITS.thumbSide, services.files);
    await logbook.account.photos.keepFile(photo, 'thumb', thumb);
    await logbook.account.photos.keepFile(photo, 'full', full);
    return photo.id;
  };

/** Offline, whichever size this phone has is better than none. */
export const findPhoto = withAccount(
  async ({ photos }, photo, size) =>
    (await photos.uriOf(photo, size)) ?? photos.uriOf(photo, size === 'full' ? 'thumb' : 'full'),
);

export const retryPhoto = withAccount(({ write }, { babyId, id }) =>
  write((tx) => queuePhotos(tx, babyId, [id])),
);
