/** A refusal that the caller can act on. `details` join `code` and `message` in the reply. */
export class ApiError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

export const invalid = (fields, details) => {
  const problems = Object.entries(fields);
  const isClock = problems.every(([, { code }]) => code === 'clock_ahead');
  const message = problems.map(([field, problem]) => `${field}: ${problem.message}`).join('; ');
  return new ApiError(422, isClock ? 'clock_ahead' : 'invalid', message, { fields, ...details });
};

export const invalidField = (field, code, message) => invalid({ [field]: { code, message } });

export const signedOut = () => new ApiError(401, 'signed_out', 'Sign in again');

export const ownerOnly = (message) => new ApiError(403, 'owner_only', message);

export const notFound = (what) => new ApiError(404, 'not_found', `There is no such ${what}`);

export const conflict = (code, message) => new ApiError(409, code, message);

export const idTaken = () => conflict('id_taken', 'This id belongs to another record');
