import { dateOf } from '@cradlenote/core/days.js';
import { formatRelativeDay } from '@cradlenote/core/format.js';
import { derivedId } from '@cradlenote/core/ids.js';
import { startForPick } from '@cradlenote/core/pickedTimes.js';
import { RECORD_TYPES } from '@cradlenote/core/recordTypes.js';
import { toMs } from '@cradlenote/core/time.js';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useToday } from '../../hooks/useNow.js';
import { bind, bindText, useRecordForm } from '../../hooks/useRecordForm.js';
import { saveRecords } from '../../store/records.js';
import { showToast } from '../../store/view.js';
import { feelSaved } from '../../utils/haptics.js';
import SaveBar from '../form/SaveBar.js';
import TextField from '../form/TextField.js';
import TimeStepper from '../form/TimeStepper.js';
import Notice from '../Notice.js';
import Sheet from '../Sheet.js';
import SwitchRow from '../SwitchRow.js';
import Authors from './Authors.js';
import { CONTROLS } from './controls.js';
import LastDose from './LastDose.js';
import StartTimer from './StartTimer.js';

const DELETION = {
  title: 'Delete this entry?',
  text: 'It goes from every phone that shares the log.',
};

/** Closing the sheet asks for confirmation if any of these fields has changed. */
const GUARDED_FIELDS = ['note', 'medicineName', 'doseAmount'];

/** Quick Entry and Edit Entry. `base` is the stored entry, or the start of a new one. */
const EntryForm = ({ base, firstChanges }) => {
  const dispatch = useDispatch();
  const { clock } = useServices();
  const baby = useShownBaby();
  const today = useToday();
  const form = useRecordForm('entry', base, {
    firstChanges,
    context: { birthDate: baby.birthDate },
  });
  const [isWetToo, setIsWetToo] = useState(false);
  const leave = useLeaveGuard(form.changed.some((field) => GUARDED_FIELDS.includes(field)));
  const { id, babyId, type, startAt } = form.record;
  const { label, icon, colour, fields } = RECORD_TYPES[type];

  const handleSave = async () => {
    const pee = isWetToo && { id: derivedId('wet too', id), babyId, type: 'pee', startAt };
    await dispatch(saveRecords('entry', [{ ...form.patch, deleted: false }, pee].filter(Boolean)));
    feelSaved();
    leave();
  };

  const handleDelete = async () => {
    await dispatch(saveRecords('entry', [{ id, deleted: true }]));
    dispatch(showToast({ text: 'Entry deleted', undo: [{ id, deleted: false }] }));
    leave();
  };

  const footer = (
    <>
      {type === 'medicine' && <LastDose entry={form.record} />}
      {type === 'nursing' && form.isNew && <StartTimer form={form} onClose={leave} />}
      <SaveBar
        isValid={form.isValid}
        deletion={!form.isNew && DELETION}
        onSave={handleSave}
        onDelete={handleDelete}
      />
    </>
  );

  return (
    <Sheet title={label} subtitle={baby.name} icon={icon} colour={colour} footer={footer}>
      {!form.isNew && <Authors record={base} />}
      <TimeStepper
        label={fields.includes('endAt') ? 'Start' : 'Time'}
        {...bind(form, 'startAt')}
        placePick={(picked) => startForPick(picked, { current: toMs(startAt), now: clock.now() })}
      />
      {form.isNew && dateOf(base.startAt) < today && dateOf(startAt) < today && (
        <Notice
          tone="warning"
          text={`You are logging for ${formatRelativeDay(dateOf(startAt), today)}.`}
        />
      )}
      {fields.map((field) => {
        const Control = CONTROLS[field];
        return <Control key={field} field={field} form={form} />;
      })}
      {type === 'poop' && form.isNew && (
        <SwitchRow
          icon="water"
          title="Wet too"
          detail="Also logs a pee"
          value={isWetToo}
          onChange={setIsWetToo}
        />
      )}
      <TextField label="Note" lines={1} {...bindText(form, 'note')} />
    </Sheet>
  );
};

export default EntryForm;
