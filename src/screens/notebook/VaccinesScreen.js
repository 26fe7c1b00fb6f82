import { formatFullDate } from '@cradlenote/core/format.js';
import { newestFirst } from '@cradlenote/core/notebook/describeRecord.js';
import { ofSorts, sharedIdOf } from '@cradlenote/core/notebook/sorts.js';
import {
  NO_SCHEDULE,
  SCHEDULES,
  covers,
  scheduleChoice,
  vaccinePlan,
} from '@cradlenote/core/notebook/vaccines.js';
import { useDispatch } from 'react-redux';
import Card from '../../components/Card.js';
import Choice from '../../components/form/Choice.js';
import LinkRow from '../../components/LinkRow.js';
import LongList from '../../components/LongList.js';
import AddRecords from '../../components/notebook/AddRecords.js';
import RecordList from '../../components/notebook/RecordList.js';
import Notice from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import Tag from '../../components/Tag.js';
import Text from '../../components/Text.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useAttempt } from '../../hooks/useAction.js';
import { useLog } from '../../hooks/useLog.js';
import { useToday } from '../../hooks/useNow.js';
import { saveRecords } from '../../store/records.js';

const CHOICES = {
  ...Object.fromEntries(Object.values(SCHEDULES).map(({ key, label }) => [key, label])),
  [NO_SCHEDULE]: 'None',
};

const toDoseRow = ({ ref, title, against, age, opens, state, onlySome, start }) => (
  <LinkRow
    key={ref}
    to="NotebookRecord"
    params={{ sort: 'vaccine', start }}
    title={title}
    detail={[`At ${age}: from ${formatFullDate(opens)}`, against, onlySome]
      .filter(Boolean)
      .join('\n')}
    end={state === 'due' && !onlySome ? <Tag text="Due" colour="milk" /> : null}
  />
);

const Source = ({ schedule, birthDate }) => {
  const { publisher, edition, leavesOut, caution, bornFrom } = schedule;
  return (
    <>
      <Text variant="small" colour="muted">
        {[`${publisher}. ${edition}.`, `Left out: ${leavesOut}`, caution]
          .filter(Boolean)
          .join('\n')}
      </Text>
      {!covers(schedule, birthDate) && (
        <Notice
          tone="warning"
          text={`This schedule is for children born from ${formatFullDate(bornFrom)}, so it gives no dates here.`}
        />
      )}
    </>
  );
};

const VaccinesScreen = () => {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const { id: babyId, name, birthDate } = useShownBaby();
  const records = useLog('notebook', { babyId }) ?? [];
  const { schedule, comingUp, earlier } = vaccinePlan(records, { birthDate, today: useToday() });

  const handleChoose = (ref) => {
    const choice = { sort: 'vaccineSchedule', babyId, ref, deleted: false };
    attempt(() => dispatch(saveRecords('notebookRecord', [{ ...choice, id: sharedIdOf(choice) }])));
  };

  return (
    <Screen title="Vaccines" subtitle={name} footer={<AddRecords sorts={['vaccine']} />}>
      <Card>
        <Choice
          label="Schedule"
          options={CHOICES}
          value={scheduleChoice(records)}
          onChange={handleChoose}
        />
        <Text variant="label">{"Your clinic's plan comes first."}</Text>
        {schedule ? (
          <Source schedule={schedule} birthDate={birthDate} />
        ) : (
          <Text colour="muted">
            Pick a schedule to see what is coming up, or add any vaccine below.
          </Text>
        )}
      </Card>
      <LongList title="Coming up" items={comingUp} toRow={toDoseRow} />
      <RecordList title="Given" records={newestFirst(ofSorts(records, 'vaccine'))} />
      <LongList title="Earlier, with no record" items={earlier} toRow={toDoseRow} />
      <RecordList title="Not needed" records={ofSorts(records, 'skippedDose')} />
    </Screen>
  );
};

export default VaccinesScreen;
