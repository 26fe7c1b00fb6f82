// nanotar works on whole archives. These apply it to one file at a time, so that none is in memory.
import { createTar, parseTar } from 'nanotar';

const BLOCK = 512;
const MAGIC_AT = 257;

const inBlocks = (size) => BLOCK + BLOCK * Math.ceil(size / BLOCK);

export const isTar = (start) =>
  String.fromCharCode(...start.subarray(MAGIC_AT, MAGIC_AT + 5)) === 'ustar';

export const tarFile = (name, data) => createTar([{ name, data }]).slice(0, inBlocks(data.length));

export const tarEnd = () => new Uint8Array(2 * BLOCK);

/** Gives `push(chunk)`, which gives the files that the chunk completes, each `{ name, data }`. */
export const createTarReader = (mostBytes) => {
  let held = new Uint8Array();
  return (chunk) => {
    const joined = new Uint8Array(held.length + chunk.length);
    joined.set(held);
    joined.set(chunk, held.length);
    held = joined;

    const files = [];
    while (held.length > BLOCK && isTar(held)) {
      const [{ name, size }] = parseTar(held.slice(0, BLOCK + 1), { metaOnly: true });
      if (!(size >= 0)) throw new RangeError('A file in the archive has no size');
      if (held.length < inBlocks(size)) break;
      files.push({ name, data: held.slice(BLOCK, BLOCK + size) });
      held = held.subarray(inBlocks(size));
    }
    if (held.length > mostBytes) throw new RangeError('A file in the archive is too large');
    return files;
  };
};
