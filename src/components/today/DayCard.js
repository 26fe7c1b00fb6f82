import { timeBar } from '@cradlenote/core/charts/timeBar.js';
import { dayRange, shiftDate } from '@cradlenote/core/days.js';
import { formatDayTitle, plural } from '@cradlenote/core/format.js';
import { totalsIn } from '@cradlenote/core/totals.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SPACE } from '../../constants/tokens.js';
import { useContentWidth } from '../../hooks/useContentWidth.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useShownDate } from '../../hooks/useShownDate.js';
import Card from '../Card.js';
import Drawing from '../charts/Drawing.js';
import Pager from '../Pager.js';
import Touchable from '../Touchable.js';
import Totals from './Totals.js';

const SWIPE = { begins: 16, counts: 48 };

/** The date switcher, time bar and totals of `date`. A swipe across it changes the day. */
const DayCard = ({ date, entries, now }) => {
  const navigation = useNavigation();
  const shown = useShownDate();
  const range = dayRange(date);
  const bar = timeBar({
    entries,
    range,
    now,
    width: useContentWidth(),
    hour12: useFormat().hour12,
  });

  const handleStep = (days) => shown.setDate(shiftDate(shown.date, days));
  const handleTap = (point) => {
    const entry = bar.entryAt(point);
    if (entry) navigation.navigate('Entry', { id: entry.id });
  };
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE.begins, SWIPE.begins])
    .failOffsetY([-SWIPE.begins, SWIPE.begins])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE.counts) handleStep(-Math.sign(translationX));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Card style={styles.card}>
        <Pager
          unit="day"
          title={formatDayTitle(date, shown.today)}
          isLast={date >= shown.today}
          onStep={handleStep}
          onOpen={() => navigation.navigate('Calendar')}
        />
        <Drawing
          drawing={bar}
          summary={`Time bar with ${plural(entries.length, 'entry', 'entries')}, listed below`}
          onTap={handleTap}
        />
        <Touchable
          accessibilityHint="Shows the last 24 hours"
          onPress={() => navigation.navigate('Last24Hours')}
        >
          <Totals totals={totalsIn(entries, range, now)} />
        </Touchable>
      </Card>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ card: { paddingTop: 0, gap: SPACE.xs } });

export default DayCard;
