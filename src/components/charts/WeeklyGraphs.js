import { dateOf, dayRange, shiftDate } from '@cradlenote/core/days.js';
import { formatPeriod } from '@cradlenote/core/format.js';
import { WEEK_CARDS } from '@cradlenote/core/weekly/cards.js';
import { WEEK_DAYS, periodEnding, summariseDays } from '@cradlenote/core/weekly/days.js';
import { useState } from 'react';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useSteadyLog } from '../../hooks/useLog.js';
import { useNow } from '../../hooks/useNow.js';
import { useShownDate } from '../../hooks/useShownDate.js';
import Card from '../Card.js';
import Pager from '../Pager.js';
import Text from '../Text.js';
import WeekCard from './WeekCard.js';

const fortnightEnding = (date) => periodEnding(date, 2 * WEEK_DAYS);

const WeeklyGraphs = () => {
  const { id: babyId, birthDate } = useShownBaby();
  const now = useNow();
  const { date, today } = useShownDate();
  const [wanted, setWanted] = useState(date);
  const read = useSteadyLog('entries', {
    babyId,
    ...dayRange(fortnightEnding(wanted).first, wanted),
  });
  if (!read) return null;

  const last = dateOf(read.asked.to - 1);
  const days = summariseDays(read.value, { ...fortnightEnding(last), birthDate }, now);
  const handleStep = (weeks) => setWanted([shiftDate(wanted, weeks * WEEK_DAYS), today].sort()[0]);

  return (
    <>
      <Card list>
        <Pager
          unit="week"
          title={formatPeriod(periodEnding(last, WEEK_DAYS))}
          isLast={last >= today}
          onStep={handleStep}
        />
      </Card>
      {WEEK_CARDS.map((card) => (
        <WeekCard
          key={card.title}
          card={card}
          days={days.slice(WEEK_DAYS)}
          daysBefore={days.slice(0, WEEK_DAYS)}
          now={now}
        />
      ))}
      <Text variant="small" colour="muted" centred>
        Tap a day for its figures. Averages leave out today, the day of the birth, and days with
        nothing of that kind logged.
      </Text>
    </>
  );
};

export default WeeklyGraphs;
