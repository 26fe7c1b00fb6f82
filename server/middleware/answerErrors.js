import { ApiError } from '../errors.js';

const toApiError = (error) => {
  if (error instanceof ApiError) return error;
  // Express and its body parsers mark what is the caller's fault with a status.
  if (error.status === 413) {
    return new ApiError(413, 'too_large', 'The request is larger than this route takes');
  }
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(error.status, 'unreadable', "The request's body or address can't be read");
  }
  return null;
};

export const answerErrors = (logger) => (error, request, response, next) => {
  if (response.headersSent) return next(error);
  const refusal = toApiError(error);
  if (!refusal) logger.error({ error }, 'request failed');
  const { status, code, message, details } =
    refusal ?? new ApiError(500, 'failed', 'Something went wrong on the server, try again');
  if (details.retryAfterSec) response.set('Retry-After', String(details.retryAfterSec));
  return response.status(status).json({ code, message, ...details });
};
