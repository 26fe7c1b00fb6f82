import { dateOf } from '@cradlenote/core/days.js';
import { formatFullDate, formatRelativeDay, plural } from '@cradlenote/core/format.js';
import { upcomingAppointments } from '@cradlenote/core/notebook/appointments.js';
import { describeBirthSize, describeRecord } from '@cradlenote/core/notebook/describeRecord.js';
import { SORTS, ofSorts } from '@cradlenote/core/notebook/sorts.js';
import { vaccinePlan } from '@cradlenote/core/notebook/vaccines.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import LinkRow from '../../components/LinkRow.js';
import Screen from '../../components/Screen.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useLog } from '../../hooks/useLog.js';
import { useToday } from '../../hooks/useNow.js';

const lookOf = (sort) => ({ icon: SORTS[sort].icon, colour: SORTS[sort].colour });

const nextVaccines = (records, { birthDate }, today) => {
  const { next } = vaccinePlan(records, { birthDate, today });
  if (next.length === 0) return `${ofSorts(records, 'vaccine').length} given`;
  const when = next[0].state === 'due' ? 'Due' : `From ${formatFullDate(next[0].opens)}`;
  return `${when}: ${next.map(({ name }) => name).join(', ')}`;
};

const Sections = ({ baby, records }) => {
  const format = useFormat();
  const today = useToday();
  const alerts = ofSorts(records, 'allergy', 'condition').map(
    ({ sort, title }) => `${SORTS[sort].label}: ${title}`,
  );
  const [appointment] = upcomingAppointments(records, today);
  const [birth] = ofSorts(records, 'birth');
  const born = [
    formatFullDate(baby.birthDate),
    describeBirthSize(baby, format),
    birth && describeRecord(birth, format).detail,
  ];

  return (
    <>
      <Card list>
        <LinkRow
          to="Allergies"
          {...lookOf('allergy')}
          title="Allergies and conditions"
          titleColour={alerts.length > 0 ? 'health' : 'text'}
          detail={alerts.join(' · ') || 'None noted'}
        />
      </Card>
      <Card list title="Child">
        <LinkRow
          to="SickDays"
          icon="thermometer-alert"
          colour="health"
          title="Sick days"
          detail="The last 72 hours, for a call to the nurse"
        />
        <LinkRow
          to="Appointments"
          {...lookOf('appointment')}
          title="Appointments"
          detail={
            appointment
              ? `${appointment.title}, ${formatRelativeDay(dateOf(appointment.at), today)} at ${format.time(appointment.at)}`
              : 'None coming up'
          }
        />
        <LinkRow
          to="Vaccines"
          {...lookOf('vaccine')}
          title="Vaccines"
          detail={nextVaccines(records, baby, today)}
        />
        <LinkRow
          to="Visits"
          {...lookOf('checkup')}
          title="Check-ups and visits"
          detail="With hospital visits and measurements"
        />
        <LinkRow
          to="MilestoneChecklist"
          {...lookOf('milestone')}
          title="Milestones"
          detail={`${plural(ofSorts(records, 'milestone', 'first').length, 'moment')} noted`}
        />
        <LinkRow
          to="NotebookRecord"
          params={{ sort: 'birth' }}
          {...lookOf('birth')}
          title="Birth"
          detail={born.filter(Boolean).join(', ')}
        />
      </Card>
      <Card list title="Mother">
        <LinkRow
          to="PrivatePages"
          {...lookOf('postnatalCheck')}
          title="Pregnancy and postnatal"
          detail="Private: only your account sees these pages"
        />
      </Card>
    </>
  );
};

const NotebookScreen = ({ navigation }) => {
  const baby = useShownBaby();
  const records = useLog('notebook', { babyId: baby.id });
  const footer = (
    <Button
      icon="file-document-outline"
      title="Summary for the doctor"
      onPress={() => navigation.navigate('DoctorSummary')}
    />
  );
  return (
    <Screen title="Notebook" subtitle={baby.name} footer={footer}>
      {records && <Sections baby={baby} records={records} />}
    </Screen>
  );
};

export default NotebookScreen;
