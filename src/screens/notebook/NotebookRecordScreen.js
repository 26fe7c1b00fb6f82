import { formatFullDate } from '@cradlenote/core/format.js';
import { describeBirthSize } from '@cradlenote/core/notebook/describeRecord.js';
import { SORTS, sharedIdOf } from '@cradlenote/core/notebook/sorts.js';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import SaveBar from '../../components/form/SaveBar.js';
import LinkRow from '../../components/LinkRow.js';
import PrivateNotice from '../../components/notebook/PrivateNotice.js';
import RecordControl from '../../components/notebook/RecordControl.js';
import Screen from '../../components/Screen.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useLog } from '../../hooks/useLog.js';
import { useToday } from '../../hooks/useNow.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { saveRecords } from '../../store/records.js';
import { newId } from '../../utils/newId.js';

/** The one form of the notebook. A sort's row says which fields it has. */
const RecordForm = ({ base, navigation }) => {
  const dispatch = useDispatch();
  const baby = useShownBaby();
  const format = useFormat();
  const form = useRecordForm('notebookRecord', base, {
    context: { birthDate: baby?.birthDate, today: useToday() },
  });
  const leave = useLeaveGuard(form.changed.length > 0);
  const { id, sort, ref, title } = base;
  const { label, fields, private: isPrivate } = SORTS[sort];
  const save = (patch) => dispatch(saveRecords('notebookRecord', [patch])).then(leave);

  const footer = (
    <SaveBar
      isValid={form.isValid}
      deletion={!form.isNew && { title: 'Delete this record?' }}
      onSave={() => save({ ...form.patch, deleted: false })}
      onDelete={() => save({ id, deleted: true })}
    />
  );
  return (
    <Screen title={label} subtitle={isPrivate ? undefined : baby?.name} footer={footer}>
      {isPrivate && <PrivateNotice />}
      {sort === 'birth' && (
        <Card list>
          <LinkRow
            to="BabyProfile"
            title={formatFullDate(baby.birthDate)}
            detail={describeBirthSize(baby, format) || 'Add the weight and length'}
          />
        </Card>
      )}
      <Card title={!fields.includes('title') && title}>
        {fields.map((field) => (
          <RecordControl key={field} form={form} field={field} />
        ))}
      </Card>
      {sort === 'vaccine' && ref && form.isNew && (
        <Button
          look="plain"
          title="This dose isn't needed"
          onPress={() =>
            navigation.replace('NotebookRecord', { sort: 'skippedDose', start: { ref, title } })
          }
        />
      )}
    </Screen>
  );
};

/** Takes a record's `id`, or the `sort` of a new one and any fields that it is to `start` with. */
const NotebookRecordScreen = ({ navigation, route }) => {
  const shownBabyId = useShownBaby()?.id;
  const today = useToday();
  const [fresh] = useState(() => {
    const { id, sort, start } = route.params;
    if (id) return { id };
    const { private: isPrivate, requires } = SORTS[sort];
    const record = {
      sort,
      babyId: isPrivate ? null : shownBabyId,
      date: requires.includes('date') ? today : null,
      ...start,
    };
    return { ...record, id: sharedIdOf(record) ?? newId() };
  });
  const stored = useLog('record', { kind: 'notebookRecord', id: fresh.id });
  const base = fresh.sort && (stored === null || stored?.deleted) ? fresh : stored;
  return base && <RecordForm base={base} navigation={navigation} />;
};

export default NotebookRecordScreen;
