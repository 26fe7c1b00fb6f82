import { PHOTO_LIMITS } from '@cradlenote/core/validation/diaryDay.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

const JPEG_QUALITIES = [0.8, 0.6];
const SHRINK_BY = 0.75;

const LAUNCHERS = {
  camera: () => launchCameraAsync(),
  gallery: (most) =>
    launchImageLibraryAsync({ allowsMultipleSelection: most > 1, selectionLimit: most }),
};

const urisOf = (result) => result?.assets?.map(({ uri }) => uri) ?? [];

/**
 * Opens `source`, "camera" or "gallery", and returns the picked URIs, or null if permission is
 * denied. Some Android galleries return more than `maxCount`.
 */
export const pickPhotos = async (source, maxCount) => {
  try {
    return urisOf(await LAUNCHERS[source](maxCount));
  } catch (error) {
    // Before Android 10, the camera launcher also requests the storage permission.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return null;
    throw error;
  }
};

/** What was picked while Android had closed the app to make room for the camera. */
export const interruptedPhotos = async () => urisOf(await getPendingResultAsync());

// A decoded photo takes tens of megabytes, too many to leave to the garbage collector.
const withRendered = async (context, work) => {
  const image = await context.renderAsync().finally(() => context.release());
  return work(image).finally(() => image.release());
};

const sizeWithin = ({ width, height }, longSide) => {
  const scale = Math.min(1, longSide / Math.max(width, height));
  const scaled = (side) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
};

const saveWithinLimit = async (image, files) => {
  for (const compress of JPEG_QUALITIES) {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    if ((await files.size(uri)) <= PHOTO_LIMITS.bytes) return uri;
  }
  return null;
};

const fit = async (original, longSide, files) => {
  const resizing = ImageManipulator.manipulate(original).resize(sizeWithin(original, longSide));
  const uri = await withRendered(resizing, (image) => saveWithinLimit(image, files));
  return uri ?? fit(original, longSide * SHRINK_BY, files);
};

/**
 * Makes a JPEG of at most 1 MB in the cache folder. The picture is measured once it has been
 * turned upright, since a picker can give its sides the other way round, or as 0.
 */
export const compressPhoto = (uri, longSide, files) =>
  withRendered(ImageManipulator.manipulate(uri), (original) => fit(original, longSide, files));
