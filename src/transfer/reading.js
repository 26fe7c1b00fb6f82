// A source is pasted `{ name, text }` or a picked `{ name, uri }`.
import { createArchiveReader } from '@cradlenote/core/exports/archive.js';
import { isTar } from '@cradlenote/core/exports/tar.js';
import { MOST_BYTES, decodeExport, readExport, tooLarge } from '@cradlenote/core/imports/index.js';

const CHUNK_BYTES = 1024 * 1024;

/** Goes through an archive without holding it, and gives its records. */
export const readArchive = async (files, uri, target, onPhoto) => {
  const reader = createArchiveReader(target);
  const size = await files.size(uri);
  for (let start = 0; start < size; start += CHUNK_BYTES) {
    const chunk = await files.readPart(uri, start, Math.min(CHUNK_BYTES, size - start));
    for (const photo of reader.push(chunk)) await onPhoto?.(photo);
  }
  return { ...reader.finish(), archiveUri: uri };
};

export const readSource = async (files, { name, uri, text, answers }, target) => {
  const options = { ...target, fileName: name, answers };
  if (!uri) return readExport(text, options);
  const size = await files.size(uri);
  if (isTar(await files.readPart(uri, 0, Math.min(512, size))))
    return readArchive(files, uri, target);
  if (size > MOST_BYTES) throw tooLarge();
  return readExport(decodeExport(await files.readPart(uri, 0, size)), options);
};
