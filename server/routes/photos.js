import { PHOTO_LIMITS } from '@cradlenote/core/validation/diaryDay.js';
import * as shape from '@cradlenote/core/validation/shapes.js';
import multer from 'multer';
import { ApiError, invalidField } from '../errors.js';
import { reader } from '../validate.js';
import { readId, resolveBabyId } from './inputs.js';

const readSize = reader({ size: shape.oneOf(['full', 'thumb']).default('full') });

const parseForm = multer({
  limits: { fileSize: PHOTO_LIMITS.bytes + 1, files: 1, fields: 4, fieldSize: 100 },
}).single('file');

const receiveFile = (request, response, next) =>
  parseForm(request, response, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE') {
      return next(new ApiError(413, 'too_large', 'A photo can be at most 1 MB'));
    }
    const missing = 'Send a multipart form with id, babyId and file';
    return next(error || !request.file ? invalidField('file', 'required', missing) : undefined);
  });

export const photoRoutes = (app, { photos, babies }) => {
  app.post('/photos', receiveFile, async ({ caller, body, file }, response) => {
    const { id } = readId(body);
    const babyId = await resolveBabyId(body, caller, babies);
    response.status(201).json(await photos.add(caller, { id, babyId, file: file.buffer }));
  });

  app.get('/photos/:id', async ({ caller, params, query }, response) => {
    const image = await photos.read(caller, readId(params).id, readSize(query).size);
    response.type('jpeg').send(image);
  });
};
