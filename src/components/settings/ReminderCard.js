import { formatDuration } from '@cradlenote/core/format.js';
import { round } from '@cradlenote/core/numbers.js';
import { REMINDER_INTERVAL_MIN } from '@cradlenote/core/settings.js';
import { MINUTE } from '@cradlenote/core/time.js';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import { useReminderPermission } from '../../hooks/useReminderPermission.js';
import { changeSettings, selectSettings } from '../../store/settings.js';
import Card from '../Card.js';
import NumberStepper from '../form/NumberStepper.js';
import Row from '../Row.js';
import SwitchRow from '../SwitchRow.js';
import RemindersDenied from './RemindersDenied.js';

const { min, max, step } = REMINDER_INTERVAL_MIN;

const isInterval = (minutes) => minutes >= min && minutes <= max && minutes % step === 0;

/** Keeps the last good interval while something else is typed. */
const IntervalStepper = ({ minutes, onChange }) => {
  const [typed, setTyped] = useState(minutes);
  const handleChange = (next) => {
    setTyped(next);
    if (isInterval(next)) onChange(next);
  };
  return (
    <NumberStepper
      label="Time between feeds"
      hint={formatDuration(minutes * MINUTE)}
      unit="h"
      step="¼"
      value={typed}
      error={isInterval(typed) ? undefined : 'Enter 1 to 6 hours, in quarters of an hour'}
      toText={(value) => String(value / 60)}
      toValue={(hours) => round(hours * 60, 2)}
      onChange={handleChange}
      onStep={(direction) => handleChange(Math.min(max, Math.max(min, minutes + direction * step)))}
    />
  );
};

const ReminderCard = () => {
  const dispatch = useDispatch();
  const { openAlarms } = useServices().systemSettings;
  const { reminderOn, reminderIntervalMin } = useSelector(selectSettings);
  const { permission, ask } = useReminderPermission();
  const isOn = reminderOn && permission === 'granted';

  const handleSwitch = async (wanted) => {
    if (wanted) await ask();
    dispatch(changeSettings({ reminderOn: wanted }));
  };

  return (
    <Card>
      <SwitchRow
        icon="bell-outline"
        colour="milk"
        title="Feed reminder"
        detail="Counted from the start of the last feed"
        value={isOn}
        onChange={handleSwitch}
      />
      {permission === 'denied' && <RemindersDenied />}
      <IntervalStepper
        minutes={reminderIntervalMin}
        onChange={(minutes) => dispatch(changeSettings({ reminderIntervalMin: minutes }))}
      />
      {isOn && openAlarms && (
        <Row
          icon="alarm"
          title="Remind on the minute"
          detail='Android delays reminders unless "Alarms & reminders" is allowed'
          onPress={openAlarms}
        />
      )}
    </Card>
  );
};

export default ReminderCard;
