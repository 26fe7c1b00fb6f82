import { formatFullDate } from '@cradlenote/core/format.js';
import { growthAge } from '@cradlenote/core/growth/age.js';
import { newestFirst } from '@cradlenote/core/notebook/describeRecord.js';
import {
  CHECKLIST_AGES,
  checklist,
  checklistName,
  currentChecklist,
} from '@cradlenote/core/notebook/milestones.js';
import { ofSorts } from '@cradlenote/core/notebook/sorts.js';
import { useState } from 'react';
import Card from '../../components/Card.js';
import CheckRow from '../../components/CheckRow.js';
import AddRecords from '../../components/notebook/AddRecords.js';
import RecordList from '../../components/notebook/RecordList.js';
import Notice from '../../components/Notice.js';
import Pager from '../../components/Pager.js';
import Screen from '../../components/Screen.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useLog } from '../../hooks/useLog.js';
import { useToday } from '../../hooks/useNow.js';

const MilestoneChecklistScreen = ({ navigation }) => {
  const baby = useShownBaby();
  const today = useToday();
  const records = useLog('notebook', { babyId: baby.id }) ?? [];
  const countFrom = growthAge(baby, today).corrected ? baby.dueDate : baby.birthDate;
  const [months, setMonths] = useState(currentChecklist(countFrom, today));
  const ageAt = (step) => CHECKLIST_AGES[CHECKLIST_AGES.indexOf(months) + step];

  return (
    <Screen title="Milestones" subtitle={baby.name} footer={<AddRecords sorts={['first']} />}>
      <Card list>
        <Pager
          unit="age"
          title={`By ${checklistName(months)}`}
          isFirst={!ageAt(-1)}
          isLast={!ageAt(1)}
          onStep={(step) => setMonths(ageAt(step))}
        />
      </Card>
      {checklist(months, records).map(({ area, milestones }) => (
        <Card key={area} list title={area}>
          {milestones.map(({ ref, title, record }) => (
            <CheckRow
              key={ref}
              title={title}
              checked={Boolean(record)}
              detail={record && formatFullDate(record.date)}
              onPress={() =>
                navigation.navigate('NotebookRecord', { sort: 'milestone', start: { ref, title } })
              }
            />
          ))}
        </Card>
      ))}
      <RecordList title="Our own firsts" records={newestFirst(ofSorts(records, 'first'))} />
      <Notice text="After CDC's checklists of 2022. Children keep their own pace, and this is not a test. Bring any question to your doctor or nurse." />
    </Screen>
  );
};

export default MilestoneChecklistScreen;
