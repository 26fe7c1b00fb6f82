import { dateOf, dayRange } from '@cradlenote/core/days.js';
import { belongsTo } from '@cradlenote/core/spans.js';
import Screen from '../../components/Screen.js';
import SyncBadge from '../../components/sync/SyncBadge.js';
import SyncTrouble from '../../components/sync/SyncTrouble.js';
import BabyHeading from '../../components/today/BabyHeading.js';
import DayCard from '../../components/today/DayCard.js';
import DayList from '../../components/today/DayList.js';
import Dock from '../../components/today/Dock.js';
import GlanceCard from '../../components/today/GlanceCard.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useLog, useSteadyLog } from '../../hooks/useLog.js';
import { useNow } from '../../hooks/useNow.js';
import { useShownDate } from '../../hooks/useShownDate.js';

const TodayScreen = () => {
  const babyId = useShownBaby().id;
  const now = useNow();
  const glance = useLog('glance', { babyId });
  const read = useSteadyLog('entries', { babyId, ...dayRange(useShownDate().date) });
  const day = read && {
    now,
    date: dateOf(read.asked.from),
    entries: read.value.filter((entry) => belongsTo(entry, read.asked, now)),
  };

  return (
    <Screen
      heading={<BabyHeading />}
      action={<SyncBadge />}
      dock={glance && <Dock glance={glance} now={now} />}
    >
      <SyncTrouble />
      {day && glance && (
        <>
          <DayCard {...day} />
          <GlanceCard glance={glance} now={now} />
          <DayList {...day} isNewLog={Object.keys(glance.latest).length === 0} />
        </>
      )}
    </Screen>
  );
};

export default TodayScreen;
