import { formatDuration } from '@cradlenote/core/format.js';
import { firstEnd } from '@cradlenote/core/newEntry.js';
import { endForPick } from '@cradlenote/core/pickedTimes.js';
import { toMs } from '@cradlenote/core/time.js';
import { useServices } from '../../context/ServicesContext.js';
import { bind } from '../../hooks/useRecordForm.js';
import Button from '../Button.js';
import TimeStepper from '../form/TimeStepper.js';
import { Line, layout } from '../Layout.js';
import Text from '../Text.js';

const EndControl = ({ field, form }) => {
  const { clock } = useServices();
  const { type, startAt, endAt } = form.record;
  const bound = bind(form, field);
  const without = type === 'sleep' ? 'Still asleep' : 'No end time';
  const start = toMs(startAt);

  return (
    <>
      {endAt && (
        <TimeStepper
          label="End"
          {...bound}
          placePick={(picked) => endForPick(picked, { start, now: clock.now() })}
        />
      )}
      <Line>
        <Text variant="strong" style={layout.grow}>
          {endAt ? !bound.error && formatDuration(toMs(endAt) - start) : without}
        </Text>
        <Button
          look="soft"
          title={endAt ? without : 'Set the end'}
          onPress={() => bound.onChange(endAt ? null : firstEnd(form.record, clock.now()))}
        />
      </Line>
    </>
  );
};

export default EndControl;
