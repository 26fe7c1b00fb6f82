import { atClockTime, dateOf } from '@cradlenote/core/days.js';
import { REMINDER_LEADS } from '@cradlenote/core/notebook/fields.js';
import { fieldOf } from '@cradlenote/core/notebook/sorts.js';
import { toInstant, toMs } from '@cradlenote/core/time.js';
import { lightFormat } from 'date-fns/lightFormat';
import { useFormat } from '../../hooks/useFormat.js';
import { bind, bindText } from '../../hooks/useRecordForm.js';
import { useReminderPermission } from '../../hooks/useReminderPermission.js';
import Choice from '../form/Choice.js';
import MeasureField from '../form/MeasureField.js';
import NumberField from '../form/NumberField.js';
import PickedField, { DateField } from '../form/PickedField.js';
import TextField from '../form/TextField.js';
import RemindersDenied from '../settings/RemindersDenied.js';

const LEADS = Object.fromEntries(REMINDER_LEADS.map(({ minutes, label }) => [minutes, label]));

/** A reading of the clock, such as `09:00`, as a moment of some day. */
const momentOf = (time) => toMs(`2000-01-01T${time}:00`);

const Words = ({ form, field, row }) => (
  <TextField
    label={row.label}
    placeholder={row.example}
    lines={row.holds === 'prose' ? 3 : undefined}
    {...bindText(form, field)}
  />
);

const Count = ({ form, field, row }) => (
  <NumberField label={row.label} unit={row.unit} {...bind(form, field)} />
);

const Measure = ({ form, field, row }) => <MeasureField measure={row} {...bind(form, field)} />;

const Day = ({ form, field, row }) => (
  <DateField optional label={row.label} {...bind(form, field)} />
);

const ClockTime = ({ form, field, row }) => {
  const format = useFormat();
  const { value, onChange } = bind(form, field);
  const moment = value && momentOf(value);
  return (
    <PickedField
      label={row.label}
      mode="time"
      moment={moment}
      text={value && format.time(moment)}
      onPick={(picked) => onChange(lightFormat(picked, 'HH:mm'))}
      onClear={() => onChange(null)}
    />
  );
};

const DayAndTime = ({ form, field, row }) => {
  const format = useFormat();
  const { value, error, onChange } = bind(form, field);
  const moment = value ? toMs(value) : momentOf('09:00');
  const set = (date, clock) => onChange(toInstant(atClockTime(date, clock)));
  return (
    <>
      <DateField
        label={row.label}
        value={value && dateOf(value)}
        error={error}
        onChange={(date) => set(date, moment)}
      />
      {value && (
        <PickedField
          label="Time"
          mode="time"
          moment={moment}
          text={format.time(moment)}
          onPick={(picked) => set(dateOf(value), picked)}
        />
      )}
    </>
  );
};

const Lead = ({ form, field, row }) => {
  const { permission, ask } = useReminderPermission();
  const { value, onChange } = bind(form, field);
  const handleChange = (minutes) => {
    onChange(minutes && Number(minutes));
    if (minutes) ask();
  };
  return (
    <>
      <Choice
        optional
        label={`${row.label}, this long before`}
        options={LEADS}
        value={String(value)}
        onChange={handleChange}
      />
      {value !== null && permission === 'denied' && <RemindersDenied />}
    </>
  );
};

const CONTROLS = {
  name: Words,
  line: Words,
  prose: Words,
  count: Count,
  measure: Measure,
  date: Day,
  time: ClockTime,
  instant: DayAndTime,
  lead: Lead,
};

/** The control for one field of a notebook record, chosen by what the field holds. */
const RecordControl = ({ form, field }) => {
  const row = fieldOf(form.record.sort, field);
  const Control = CONTROLS[row.holds];
  return <Control form={form} field={field} row={row} />;
};

export default RecordControl;
