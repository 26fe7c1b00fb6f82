import { daysBetween } from '@cradlenote/core/days.js';
import { checkPeriod } from '@cradlenote/core/validation/period.js';
import { periodEnding } from '@cradlenote/core/weekly/days.js';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Choice from '../../components/form/Choice.js';
import { DateField } from '../../components/form/PickedField.js';
import Notice, { Failure } from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import SwitchRow from '../../components/SwitchRow.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { shareSummary } from '../../store/transfer.js';

const LENGTHS = { 7: '7 days', 14: '14 days', 30: '30 days', 90: '90 days' };

const DoctorSummaryScreen = () => {
  const dispatch = useDispatch();
  const baby = useShownBaby();
  const format = useFormat();
  const today = useToday();
  const [period, setPeriod] = useState(periodEnding(today, 30));
  const [withPrivate, setWithPrivate] = useState(false);
  const { fields } = checkPeriod(period, { today });
  const { run, busy, error } = useAction(() =>
    dispatch(shareSummary({ baby, period, format, withPrivate })),
  );
  const length = period.last === today && String(daysBetween(period.first, today) + 1);
  const bindDate = (end) => ({
    value: period[end],
    error: fields?.[end]?.message,
    onChange: (date) => setPeriod({ ...period, [end]: date }),
  });

  const footer = (
    <>
      <Failure error={error} />
      <Button
        icon="file-pdf-box"
        title="Make the PDF"
        busy={busy}
        disabled={Boolean(fields)}
        onPress={run}
      />
    </>
  );
  return (
    <Screen title="Summary for the doctor" subtitle={baby.name} footer={footer}>
      <Card>
        <Choice
          label="Period"
          options={LENGTHS}
          value={length}
          onChange={(days) => setPeriod(periodEnding(today, Number(days)))}
        />
        <DateField label="From" {...bindDate('first')} />
        <DateField label="To" {...bindDate('last')} />
        <SwitchRow
          icon="lock-outline"
          title="Include the mother's pages"
          value={withPrivate}
          onChange={setWithPrivate}
        />
      </Card>
      <Notice text="Allergies, growth charts, daily averages, fevers, medicines, vaccines and the questions from your next appointments. It is made on this phone." />
    </Screen>
  );
};

export default DoctorSummaryScreen;
