import { growthChart } from '@cradlenote/core/charts/growthChart.js';
import { formatFullDate } from '@cradlenote/core/format.js';
import { latestOf } from '@cradlenote/core/growth/measurements.js';
import { GROWTH_MEASURES } from '@cradlenote/core/growth/measures.js';
import {
  describeGrowth,
  describeStandard,
  formatChange,
  formatGrowthAge,
  formatPercentile,
} from '@cradlenote/core/growth/wording.js';
import { useState } from 'react';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useContentWidth } from '../../hooks/useContentWidth.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSteadyLog } from '../../hooks/useLog.js';
import { useToday } from '../../hooks/useNow.js';
import Card from '../Card.js';
import LogButtons from '../entry/LogButtons.js';
import Choice from '../form/Choice.js';
import { Column, Line } from '../Layout.js';
import LinkRow from '../LinkRow.js';
import LongList from '../LongList.js';
import Prompt from '../Prompt.js';
import Tag from '../Tag.js';
import Text from '../Text.js';
import Drawing from './Drawing.js';

const NAMES = Object.fromEntries(
  Object.values(GROWTH_MEASURES).map(({ key, short }) => [key, short]),
);

const Curve = ({ measure, measurements }) => {
  const baby = useShownBaby();
  const format = useFormat();
  const shown = { measure, baby, measurements };
  const chart = growthChart({
    ...shown,
    today: useToday(),
    units: format.units,
    width: useContentWidth(),
    height: 310,
  });
  const latest = measurements.at(-1);
  const amountOf = ({ value }) => format.amount(GROWTH_MEASURES[measure].quantity, value);

  const toRow = (measurement) => {
    const { entry, date, percentile } = measurement;
    const birthPage =
      measure === 'head'
        ? { to: 'NotebookRecord', params: { sort: 'birth' } }
        : { to: 'BabyProfile' };
    return (
      <LinkRow
        key={entry?.id ?? 'birth'}
        {...(entry ? { to: 'Entry', params: { id: entry.id } } : birthPage)}
        title={`${amountOf(measurement)}, ${formatFullDate(date)}`}
        detail={[formatPercentile(percentile), formatChange(measure, measurement, format)]
          .filter(Boolean)
          .join(' · ')}
      />
    );
  };

  return (
    <>
      <Card>
        <Column>
          <Line wrap style={{ justifyContent: 'space-between' }}>
            <Text variant="title">{amountOf(latest)}</Text>
            <Tag text={formatPercentile(latest.percentile)} />
          </Line>
          <Text
            variant="small"
            colour="muted"
          >{`${formatFullDate(latest.date)}, ${formatGrowthAge(baby, latest)}`}</Text>
        </Column>
        <Drawing drawing={chart} summary={describeGrowth(shown, format)} />
        <Text variant="caption" colour="muted">
          {describeStandard(baby).join(' ')}
        </Text>
      </Card>
      <LongList items={latestOf(measurements)} toRow={toRow} />
    </>
  );
};

const GrowthCurve = () => {
  const [measure, setMeasure] = useState('weight');
  const read = useSteadyLog('measurements', { babyId: useShownBaby().id, measure });

  return (
    <>
      <Choice bare label="Measure" options={NAMES} value={measure} onChange={setMeasure} />
      {read?.value.length === 0 && (
        <Prompt icon="chart-bell-curve-cumulative" text="Add a height or weight to see the curve" />
      )}
      {read?.value.length > 0 && <Curve measure={read.asked.measure} measurements={read.value} />}
      {read && <LogButtons types={[measure]} />}
    </>
  );
};

export default GrowthCurve;
