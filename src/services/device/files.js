// `path` is relative to the document directory, which the OS never evicts. `uri` is absolute.
import { Directory, File, FileMode, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY = 'exports';

// Cache directories that hold user data. Expo's modules create all but the first.
const TEMPORARY_DIRECTORIES = [
  EXPORT_DIRECTORY,
  'ImagePicker',
  'ImageManipulator',
  'DocumentPicker',
];

const getDocumentFile = (path) => new File(Paths.document, path);

/** Writes to a temporary file and renames it, so that a killed process leaves no partial file. */
const writeAtomically = async (path, writeContent) => {
  const partialFile = getDocumentFile(`${path}.part`);
  partialFile.create({ intermediates: true, overwrite: true });
  await writeContent(partialFile);
  await partialFile.move(getDocumentFile(path), { overwrite: true });
};

const deleteIfExists = (fileOrDirectory) => {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
};

/** Creates an empty cache file named `name`, to be passed to the share sheet. */
export const createExportFile = (name) => {
  const file = new File(Paths.cache, EXPORT_DIRECTORY, name);
  file.create({ intermediates: true, overwrite: true });
  return file;
};

export const files = {
  write: (path, bytes) => writeAtomically(path, (file) => file.write(bytes)),
  copyIn: (uri, path) =>
    writeAtomically(path, (file) => new File(uri).copy(file, { overwrite: true })),
  read: (path) => getDocumentFile(path).bytes(),
  size: async (uri) => new File(uri).size,

  uri: async (path) => {
    const file = getDocumentFile(path);
    return file.exists ? file.uri : null;
  },

  formPart: async (path, type) => {
    const { uri, name } = getDocumentFile(path);
    return { uri, name, type };
  },

  remove: async (path) => {
    deleteIfExists(getDocumentFile(path));
    deleteIfExists(new Directory(Paths.document, path));
  },

  readPart: async (uri, start, length) => {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = start;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  createTemporary: async (name) => {
    const file = createExportFile(name);
    return {
      write: async (bytes) => file.write(bytes, { append: true }),
      close: async () => file.uri,
    };
  },

  removeTemporary: async () => {
    for (const name of TEMPORARY_DIRECTORIES) deleteIfExists(new Directory(Paths.cache, name));
  },
};
