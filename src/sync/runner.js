import { MINUTE, SECOND } from '@cradlenote/core/time.js';

/**
 * Runs `job` one at a time. A request made meanwhile makes it run once more, and is answered when
 * that is over. While `retrying`, a job that gives true is run again after a growing delay.
 */
export const createRunner = (job) => {
  let running = null;
  let wanted = false;
  let retrying = false;
  let retries = 0;
  let timer = null;

  const drain = async () => {
    let again = false;
    while (wanted) {
      wanted = false;
      again = await job();
    }
    running = null;
    const delay = Math.min(MINUTE, SECOND * 2 ** retries) * (0.75 + Math.random() / 2);
    retries = again ? retries + 1 : 0;
    if (again && retrying) timer = setTimeout(request, delay);
  };

  const request = () => {
    clearTimeout(timer);
    wanted = true;
    running ??= drain();
    return running;
  };

  return {
    request,
    setRetrying: (isOn) => {
      retrying = isOn;
      clearTimeout(timer);
    },
  };
};
