import { describeCard, hasData } from '@cradlenote/core/weekly/cards.js';
import { dailyAverage, formatFigure } from '@cradlenote/core/weekly/figures.js';
import { useNavigation } from '@react-navigation/native';
import { useContentWidth } from '../../hooks/useContentWidth.js';
import { useFormat } from '../../hooks/useFormat.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import { Line } from '../Layout.js';
import Table from '../Table.js';
import Text from '../Text.js';
import Drawing from './Drawing.js';

const Legend = ({ series }) => (
  <Line wrap>
    {series.map(({ label, colour, hollow }) => (
      <Line key={label} gap="xs">
        <Icon name={hollow ? 'circle-outline' : 'circle'} colour={colour} size={12} />
        <Text variant="caption" colour="muted">
          {label}
        </Text>
      </Line>
    ))}
  </Line>
);

const WeekCard = ({ card, days, daysBefore, now }) => {
  const navigation = useNavigation();
  const format = useFormat();
  const width = useContentWidth();
  const { units } = format;
  const unit = card.total?.unit(units);
  const title = unit ? `${card.title}, ${unit}` : card.title;

  if (!hasData(card, days)) {
    return (
      <Card title={card.title}>
        <Text colour="muted">Nothing logged in these seven days</Text>
      </Card>
    );
  }

  const chart = card.chart({ days, card, format, now, width });
  const averagesOf = (figure) =>
    [days, daysBefore].map((week) => formatFigure(figure, dailyAverage(figure, week).value, units));
  const handleTap = (point) => {
    const day = chart.dayAt(point);
    if (day) navigation.navigate('DayFigures', { date: day.date });
  };

  return (
    <Card title={title}>
      <Drawing drawing={chart} summary={describeCard(card, days, units)} onTap={handleTap} />
      {card.series.length > 1 && <Legend series={card.series} />}
      <Table
        head={['Daily average', 'This week', 'Week before']}
        rows={card.averages.map((figure) => [figure.label, ...averagesOf(figure)])}
      />
    </Card>
  );
};

export default WeekCard;
