import { Explained } from '@cradlenote/core/explained.js';

/** Any other error comes from the device, where a full disk is the likeliest cause. */
export const explain = (error) =>
  error instanceof Explained
    ? (Object.values(error.fields ?? {})[0] ?? error).message
    : "That didn't work on this phone. Check its free space, and try again";
