import { dayRange } from '@cradlenote/core/days.js';
import { formatDayTitle } from '@cradlenote/core/format.js';
import { periodEnding, summariseDays } from '@cradlenote/core/weekly/days.js';
import { FIGURES, formatFigure } from '@cradlenote/core/weekly/figures.js';
import Button from '../../components/Button.js';
import Sheet from '../../components/Sheet.js';
import Table from '../../components/Table.js';
import Totals from '../../components/today/Totals.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useLog } from '../../hooks/useLog.js';
import { useNow } from '../../hooks/useNow.js';
import { useShownDate } from '../../hooks/useShownDate.js';

const BEYOND_TOTALS = [
  'feeds',
  'formula',
  'pumpedMilk',
  'babyFood',
  'snacks',
  'longestSleep',
  'highestTemperature',
];

const DayFiguresScreen = ({ navigation, route }) => {
  const { date } = route.params;
  const baby = useShownBaby();
  const { units } = useFormat();
  const { today, setDate } = useShownDate();
  const now = useNow();
  const entries = useLog('entries', { babyId: baby.id, ...dayRange(date) });
  if (!entries) return null;

  const [day] = summariseDays(entries, periodEnding(date, 1), now);
  const rows = BEYOND_TOTALS.map((name) => FIGURES[name])
    .filter(({ on }) => on(day) > 0)
    .map((figure) => [figure.label, formatFigure(figure, figure.on(day), units)]);
  const handleOpen = () => {
    setDate(date);
    navigation.popTo('Tabs', { screen: 'Today' });
  };

  return (
    <Sheet
      title={formatDayTitle(date, today)}
      subtitle={baby.name}
      footer={<Button title="Go to this day" onPress={handleOpen} />}
    >
      <Totals totals={day.totals} />
      {rows.length > 0 && <Table head={['More', 'That day']} rows={rows} />}
    </Sheet>
  );
};

export default DayFiguresScreen;
