import { dateOf } from '@cradlenote/core/days.js';
import { SECOND } from '@cradlenote/core/time.js';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext.js';

const USUAL_STEP_MS = 10 * SECOND;

const useClock = (stepMs, read) => {
  const { clock, foreground } = useServices();
  const subscribe = useCallback(
    (onTick) => {
      const timer = setInterval(onTick, stepMs);
      const unsubscribe = foreground.subscribe(onTick);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [foreground, stepMs],
  );
  return useSyncExternalStore(subscribe, () => read(clock.now()));
};

/** The time for drawing, which moves in steps. What is saved takes its time from the clock. */
export const useNow = (stepMs = USUAL_STEP_MS) => useClock(stepMs, (now) => now - (now % stepMs));

export const useToday = () => useClock(USUAL_STEP_MS, dateOf);
