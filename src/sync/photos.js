import { Mutex } from 'async-mutex';
import { SLOW } from '../api/client.js';
import { Unreachable, isAccessLost, isBlocked, isSignedOut } from '../api/errors.js';
import * as uploads from '../database/photoUploads.js';
import { createRunner } from './runner.js';

/** A baby's photos: their files on this phone, and their way to and from the server. */
export const createPhotos = ({ db, send, files, folder }) => {
  const pathOf = ({ babyId, id }, size = 'full') => `${folder}/${babyId}/${id}-${size}.jpg`;

  const post = async (photo) => {
    const data = new FormData();
    data.append('id', photo.id);
    data.append('babyId', photo.babyId);
    data.append('file', await files.formPart(pathOf(photo), 'image/jpeg'));
    const headers = { 'Content-Type': 'multipart/form-data' };
    const stored = await send({ method: 'post', url: '/photos', data, headers, ...SLOW });
    if (stored.id !== photo.id) throw new Unreachable();
  };

  const uploadOne = async (photo) => {
    try {
      // After a restore, the partner's photos are queued too, whether or not they were ever seen.
      if (await files.uri(pathOf(photo))) await post(photo);
      await db.write((tx) => uploads.finishUpload(tx, photo.id));
    } catch (error) {
      if ([isSignedOut, isAccessLost, isBlocked].some((is) => is(error))) return;
      // Being offline uses up no try. If that is the cause, this fails too and ends the round.
      if (error instanceof Unreachable) await send({ url: '/health' });
      await db.write((tx) => uploads.countFailure(tx, photo.id));
    }
  };

  const readPending = async () =>
    (await uploads.readUploads(db)).filter(({ uploadState }) => uploadState === 'pending');

  const uploadAll = async () => {
    for (const photo of await readPending()) await uploadOne(photo);
    return (await readPending()).length > 0;
  };

  // The next sync that reaches the server starts another round.
  const runner = createRunner(() => uploadAll().catch(() => false));

  const download = async (photo, size) => {
    const request = { url: `/photos/${photo.id}`, params: { size }, responseType: 'arraybuffer' };
    const bytes = await send({ ...request, ...SLOW });
    if (!(bytes instanceof Uint8Array)) throw new Unreachable();
    await files.write(pathOf(photo, size), bytes);
  };

  // Lookups of one file run in sequence, so it is downloaded and written only once.
  const mutexesByPath = new Map();

  /** Returns the URI of the photo's file, which it downloads if missing, or null if that fails. */
  const uriOf = (photo, size) => {
    const path = pathOf(photo, size);
    const readUri = () => files.uri(path);
    if (!mutexesByPath.has(path)) mutexesByPath.set(path, new Mutex());
    return mutexesByPath
      .get(path)
      .runExclusive(
        async () => (await readUri()) ?? download(photo, size).then(readUri, () => null),
      );
  };

  return {
    upload: runner.request,
    setRetrying: runner.setRetrying,
    uriOf,
    bytesOf: async (photo) => (await uriOf(photo, 'full')) && files.read(pathOf(photo)),
    keepBytes: (photo, bytes) => files.write(pathOf(photo), bytes),
    keepFile: (photo, size, uri) => files.copyIn(uri, pathOf(photo, size)),
    drop: (photo) =>
      Promise.all(['full', 'thumb'].map((size) => files.remove(pathOf(photo, size)))),
    clearBaby: (babyId) => files.remove(`${folder}/${babyId}`),
  };
};
