import { dateOf } from '@cradlenote/core/days.js';
import { plural } from '@cradlenote/core/format.js';
import { lastDays } from '@cradlenote/core/spans.js';
import { totalsIn } from '@cradlenote/core/totals.js';
import Sheet from '../../components/Sheet.js';
import Text from '../../components/Text.js';
import Totals from '../../components/today/Totals.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSteadyLog } from '../../hooks/useLog.js';
import { useNow } from '../../hooks/useNow.js';

const Last24HoursScreen = () => {
  const baby = useShownBaby();
  const format = useFormat();
  const now = useNow();
  const range = lastDays(1, now);
  const read = useSteadyLog('entries', { babyId: baby.id, ...range });
  if (!read) return null;

  const totals = totalsIn(read.value, range, now);
  const others = [
    plural(totals.feeds, 'feed'),
    totals.meals > 0 && plural(totals.meals, 'meal'),
    totals.pumpingMl > 0 && `${format.amount('volume', totals.pumpingMl)} from pumping`,
  ];
  return (
    <Sheet title="Last 24 hours" subtitle={baby.name} icon="history">
      <Totals totals={totals} />
      <Text colour="muted">{`${others.filter(Boolean).join(', ')} since ${format.moment(range.from, dateOf(now))}`}</Text>
    </Sheet>
  );
};

export default Last24HoursScreen;
