import { Explained } from '@cradlenote/core/explained.js';

/** The server's own refusal, with its `status`, `code` and perhaps `fields`. */
export class Refusal extends Explained {
  constructor(status, { message, ...details }) {
    super(message);
    Object.assign(this, details, { status });
  }
}

/** No answer came, or one that is not our server's, such as a hotel's sign-in page. */
export class Unreachable extends Explained {
  constructor() {
    super("Can't reach the server, try again");
    this.code = 'unreachable';
  }
}

export const isSignedOut = (error) => error.status === 401 && error.code === 'signed_out';

export const isAccessLost = (error) => error.status === 403 && error.code === 'access_lost';

/** The server does not know of this member yet, as after a restore. Nothing is to be cleared. */
export const isBlocked = (error) => ['not_found', 'awaiting_owner'].includes(error.code);
