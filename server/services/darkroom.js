import { PHOTO_LIMITS } from '@cradlenote/core/validation/diaryDay.js';
import sharp from 'sharp';
import { invalidField } from '../errors.js';

const THUMB = {
  width: PHOTO_LIMITS.thumbSide,
  height: PHOTO_LIMITS.thumbSide,
  fit: 'inside',
  withoutEnlargement: true,
};
const QUALITIES = [85, 60, 30];
const LOADERS = ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`);

const refuseFile = () => {
  throw invalidField('file', 'not_an_image', 'Send a whole JPEG, PNG or WebP image');
};

const encode = async (picture, [quality, ...lower]) => {
  // optimiseCoding would save 6% of the size, but makes each libuv thread retain a whole image.
  const jpeg = await picture.clone().jpeg({ quality, optimiseCoding: false }).toBuffer();
  return jpeg.length > PHOTO_LIMITS.bytes && lower.length > 0 ? encode(picture, lower) : jpeg;
};

/** Gives `develop(file)`, which draws it anew, upright and without metadata such as its place. */
export const createDarkroom = () => {
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: LOADERS });
  sharp.cache(false);

  return async (file) => {
    if (file.length === 0) refuseFile();
    // Only the header is read here, so a file that would unpack to gigabytes never does.
    const header = await sharp(file, { limitInputPixels: false }).metadata().catch(refuseFile);
    if (Math.max(header.width, header.height) > PHOTO_LIMITS.longSide) {
      const message = `A photo can be at most ${PHOTO_LIMITS.longSide} px on its long side`;
      throw invalidField('file', 'too_large', message);
    }
    const picture = sharp(file).autoOrient().flatten({ background: 'white' });
    const small = picture.clone().resize(THUMB);
    const [full, thumb] = await Promise.all(
      [picture, small].map((each) => encode(each, QUALITIES)),
    ).catch(refuseFile);
    return { full, thumb };
  };
};
