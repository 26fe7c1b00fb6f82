import { findCurrentSleeps } from '@cradlenote/core/glance.js';
import { RADIUS, SPACE } from '../../constants/tokens.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { useInstantLog } from '../../hooks/useInstantLog.js';
import { useTimer } from '../../hooks/useTimer.js';
import { Column } from '../Layout.js';
import RecordGrid from './RecordGrid.js';
import SleepStrip from './SleepStrip.js';
import TimerStrip from './TimerStrip.js';

/** What lies under the thumb on Today: whatever is going on, and the grid. */
const Dock = ({ glance, now }) => {
  const { timer } = useTimer();
  const { logNow, wakeUp } = useInstantLog(glance);
  const [currentSleep] = findCurrentSleeps(glance, now);
  const sleep = currentSleep ?? glance.openSleeps[0];
  return (
    <Column gap="s" style={useStyles().dock}>
      {timer && <TimerStrip timer={timer} />}
      {sleep && (
        <SleepStrip sleep={sleep} wasLeftOpen={!currentSleep} now={now} onWakeUp={wakeUp} />
      )}
      <RecordGrid onLongPress={logNow} />
    </Column>
  );
};

const useStyles = makeStyles((colours) => ({
  dock: {
    flexShrink: 1,
    paddingHorizontal: SPACE.m,
    paddingTop: SPACE.m,
    paddingBottom: SPACE.xs,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colours.sheet,
    boxShadow: '0 -2px 4px rgba(0, 0, 0, 0.1)',
  },
}));

export default Dock;
