import { keepTiming, pauseTimer, runSide } from '@cradlenote/core/timer.js';
import { useDispatch } from 'react-redux';
import { useServices } from '../context/ServicesContext.js';
import { useShownBaby } from '../context/ShownBabyContext.js';
import { changeTimer, finishTimer, timerOf } from '../store/timer.js';
import { newId } from '../utils/newId.js';
import { useAttempt } from './useAction.js';
import { useLog } from './useLog.js';

/** The shown baby's nursing timer, and what can be done with it. */
export const useTimer = () => {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const { clock } = useServices();
  const babyId = useShownBaby().id;

  const change = (toTimer) => {
    const now = clock.now();
    return attempt(() => dispatch(changeTimer(babyId, (timer) => toTimer(timer, now))));
  };

  return {
    timer: useLog('state', timerOf(babyId)),
    run: (side, draft) =>
      change((timer, now) => runSide(timer, side, { now, draft, entryId: newId() })),
    pause: () => change(pauseTimer),
    keep: () => change(keepTiming),
    discard: () => change(() => null),
    finish: () => dispatch(finishTimer(babyId, clock.now())),
  };
};
