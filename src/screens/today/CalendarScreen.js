import { formatDay } from '@cradlenote/core/format.js';
import Calendar from 'react-native-calendars/src/calendar';
import Button from '../../components/Button.js';
import { Line, layout } from '../../components/Layout.js';
import Pager from '../../components/Pager.js';
import Sheet from '../../components/Sheet.js';
import Text from '../../components/Text.js';
import Touchable from '../../components/Touchable.js';
import { RADIUS, SPACE } from '../../constants/tokens.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { useToday } from '../../hooks/useNow.js';
import { useShownDate } from '../../hooks/useShownDate.js';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

const MonthHeader = ({ month, addMonth }) => (
  <>
    <Pager
      unit="month"
      title={month.toString('MMMM yyyy')}
      isLast={useToday().startsWith(month.toString('yyyy-MM'))}
      onStep={addMonth}
    />
    <Line gap={null} aria-hidden>
      {WEEKDAYS.map((name) => (
        <Text key={name} variant="caption" colour="muted" centred tight style={layout.grow}>
          {name}
        </Text>
      ))}
    </Line>
  </>
);

const Day = ({ date, state, marking, onPress }) => {
  const styles = useStyles();
  return (
    <Touchable
      label={formatDay(date.dateString, 'd MMMM yyyy')}
      disabled={date.dateString > useToday()}
      style={marking?.selected && styles.selected}
      onPress={() => onPress(date)}
    >
      <Text
        variant={state === 'today' ? 'strong' : 'body'}
        colour={marking?.selected ? 'onFill' : 'text'}
        centred
        tight
      >
        {date.day}
      </Text>
    </Touchable>
  );
};

const CalendarScreen = ({ navigation }) => {
  const { date, today, setDate } = useShownDate();
  const jumpTo = (next) => {
    setDate(next);
    navigation.goBack();
  };
  return (
    <Sheet
      title="Go to a day"
      icon="calendar"
      footer={<Button title="Today" onPress={() => jumpTo(today)} />}
    >
      <Calendar
        initialDate={date}
        maxDate={today}
        firstDay={1}
        showSixWeeks
        markedDates={{ [date]: { selected: true } }}
        customHeader={MonthHeader}
        dayComponent={Day}
        theme={THEME}
        style={useStyles().calendar}
        onDayPress={({ dateString }) => jumpTo(dateString)}
      />
    </Sheet>
  );
};

const useStyles = makeStyles((colours) => ({
  calendar: { marginHorizontal: -SPACE.l },
  selected: { borderRadius: RADIUS.round, backgroundColor: colours.primary },
}));

export default CalendarScreen;
