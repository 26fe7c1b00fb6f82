import { blobAt, uriOf } from './blobs.js';

// The Cache API keeps blobs by path across reloads, which is all that a documents folder does.
const documents = () => caches.open('documents');

const keyOf = (path) => new URL(path, location.origin).href;

const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());

const find = async (path) => (await (await documents()).match(keyOf(path)))?.blob();

const load = async (path) => {
  const blob = await find(path);
  if (!blob) throw new Error(`There is no file ${path}`);
  return blob;
};

export const createFiles = () => {
  // A file keeps its uri until it changes, so that an image is not loaded again at every look.
  const uris = new Map();

  const keep = async (path, blob) => {
    await (await documents()).put(keyOf(path), new Response(blob));
    uris.delete(path);
  };

  return {
    write: (path, bytes) => keep(path, new Blob([bytes])),
    copyIn: async (sourceUri, path) => keep(path, await blobAt(sourceUri)),
    read: async (path) => bytesOf(await load(path)),
    size: async (uri) => (await blobAt(uri)).size,
    formPart: async (path, type) => new File([await load(path)], path.split('/').pop(), { type }),

    uri: async (path) => {
      const blob = await find(path);
      if (!blob) return null;
      if (!uris.has(path)) uris.set(path, uriOf(blob, path.split('/').pop()));
      return uris.get(path);
    },

    remove: async (pathOrFolder) => {
      const cache = await documents();
      const folder = keyOf(pathOrFolder).replace(/\/?$/, '/');
      const doomed = (await cache.keys()).filter(({ url }) => `${url}/`.startsWith(folder));
      await Promise.all(doomed.map((request) => cache.delete(request)));
    },

    // A blob goes with the page.
    removeTemporary: async () => {},

    createTemporary: async (name) => {
      const parts = [];
      return {
        write: async (bytes) => {
          parts.push(new Blob([bytes]));
        },
        close: async () => uriOf(new Blob(parts), name),
      };
    },

    readPart: async (uri, start, length) =>
      bytesOf((await blobAt(uri)).slice(start, start + length)),
  };
};
