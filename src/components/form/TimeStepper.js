import { atClockTime, dateOf } from '@cradlenote/core/days.js';
import { formatRelativeDay } from '@cradlenote/core/format.js';
import { MINUTE, toInstant, toMs } from '@cradlenote/core/time.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { layout } from '../Layout.js';
import Text from '../Text.js';
import Touchable from '../Touchable.js';
import Labelled from './Labelled.js';
import Stepper from './Stepper.js';
import { usePicker } from './usePicker.js';

const STEP_MIN = 5;

/** An instant that is stepped or picked. `placePick` puts a picked time of day on its date. */
const TimeStepper = ({ label, value, error, placePick, onChange }) => {
  const format = useFormat();
  const { open, picker } = usePicker();
  const moment = toMs(value);
  const day = formatRelativeDay(dateOf(moment), useToday());
  const [digits, half] = format.time(moment).split(' ');
  const set = (ms) => onChange(toInstant(ms));

  return (
    <Labelled label={label} error={error}>
      <Stepper
        step={STEP_MIN}
        names={['earlier', 'later'].map((way) => `${label} ${STEP_MIN} minutes ${way}`)}
        onStep={(direction) => set(moment - (moment % MINUTE) + direction * STEP_MIN * MINUTE)}
      >
        <Touchable
          label={`${label}: ${format.time(moment)}`}
          onPress={() => open('time', moment, (picked) => set(placePick(picked)))}
        >
          <Text variant={half ? 'title' : 'figure'} tight>
            {digits}
            {half && <Text variant="tag" tight>{` ${half}`}</Text>}
          </Text>
        </Touchable>
        <Touchable
          label={`${label} day: ${day}`}
          style={layout.shrink}
          onPress={() => open('date', moment, (picked) => set(atClockTime(dateOf(picked), moment)))}
        >
          <Text variant="tag" colour="link" centred maxFontSizeMultiplier={1.2}>
            {day}
          </Text>
        </Touchable>
      </Stepper>
      {picker}
    </Labelled>
  );
};

export default TimeStepper;
