import { upcomingAppointments } from '@cradlenote/core/notebook/appointments.js';
import { newestFirst } from '@cradlenote/core/notebook/describeRecord.js';
import { SORTS, ofSorts } from '@cradlenote/core/notebook/sorts.js';
import AddRecords from '../../components/notebook/AddRecords.js';
import LoggedEntries from '../../components/notebook/LoggedEntries.js';
import PrivateNotice from '../../components/notebook/PrivateNotice.js';
import RecordList from '../../components/notebook/RecordList.js';
import Prompt from '../../components/Prompt.js';
import Screen from '../../components/Screen.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useLog } from '../../hooks/useLog.js';
import { useToday } from '../../hooks/useNow.js';

/** One row a route. `logged` names the entries from Today that the section shows as well. */
const SECTIONS = {
  PrivatePages: {
    title: "Mother's pages",
    sorts: ['pregnancyCheck', 'postnatalCheck'],
    empty: 'Keep the week, weight and blood pressure of each check-up here.',
  },
  Allergies: {
    title: 'Allergies and conditions',
    sorts: ['allergy', 'condition'],
    empty:
      "None noted. What you add stands at the top of the notebook and of the doctor's summary.",
  },
  Visits: {
    title: 'Check-ups and visits',
    sorts: ['checkup', 'dental'],
    empty: 'Note what was said at each check-up and dental visit.',
    logged: [
      { type: 'hospital' },
      ...['weight', 'height', 'head'].map((type) => ({ type, limit: 3 })),
    ],
  },
  Appointments: {
    title: 'Appointments',
    sorts: ['appointment'],
    empty: 'Add an appointment, with the questions to ask and a reminder.',
  },
};

const NotebookSectionScreen = ({ route }) => {
  const { title, sorts, empty, logged = [] } = SECTIONS[route.name];
  const { private: isPrivate, icon } = SORTS[sorts[0]];
  const shownBaby = useShownBaby();
  const baby = isPrivate ? null : shownBaby;
  const all = useLog('notebook', { babyId: baby?.id ?? null });
  const records = ofSorts(all ?? [], ...sorts);
  const upcoming = upcomingAppointments(records, useToday());

  return (
    <Screen title={title} subtitle={baby?.name} footer={<AddRecords sorts={sorts} />}>
      {isPrivate && <PrivateNotice />}
      {all && records.length === 0 && <Prompt icon={icon} text={empty} />}
      <RecordList title="Coming up" records={upcoming} />
      <RecordList
        title={sorts.includes('appointment') && 'Earlier'}
        records={newestFirst(records.filter((record) => !upcoming.includes(record)))}
      />
      {logged.map((entries) => (
        <LoggedEntries key={entries.type} babyId={baby.id} {...entries} />
      ))}
    </Screen>
  );
};

export default NotebookSectionScreen;
