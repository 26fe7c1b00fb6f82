import { dateOf } from '@cradlenote/core/days.js';
import { formatPeriod, plural } from '@cradlenote/core/format.js';
import { RECORD_TYPES } from '@cradlenote/core/recordTypes.js';
import Card from '../Card.js';
import Choice from '../form/Choice.js';
import LongList from '../LongList.js';
import { Failure } from '../Notice.js';
import Row from '../Row.js';
import Table from '../Table.js';
import Text from '../Text.js';

const countsOf = ({ entries, diaryDays, notebook }) => {
  const counts = new Map(Object.keys(RECORD_TYPES).map((type) => [type, 0]));
  for (const { type } of entries) counts.set(type, counts.get(type) + 1);
  return [
    ...[...counts].map(([type, count]) => [RECORD_TYPES[type].label, count]),
    ['Diary days', new Set(diaryDays.map(({ date }) => date)).size],
    ['Photos', new Set(diaryDays.flatMap(({ photoIds }) => photoIds)).size],
    ['Notebook records', notebook.length],
  ]
    .filter(([, count]) => count > 0)
    .map(([name, count]) => [name, count.toLocaleString('en')]);
};

const datesOf = ({ entries }) => {
  if (entries.length === 0) return '';
  const starts = entries.map(({ startAt }) => startAt);
  const first = dateOf(starts.reduce((a, b) => (a < b ? a : b)));
  return formatPeriod({ first, last: dateOf(starts.reduce((a, b) => (a > b ? a : b))) });
};

const toLineRow = ({ line, reason, text }, index) => (
  <Row key={index} title={`Line ${line}`} detail={reason ?? text} />
);

/** All that was found in one file, with whatever it needs the parent to settle. */
const SourcePreview = ({ source, reading, error, onAnswer }) => {
  if (error) {
    return (
      <Card title={source.name}>
        <Failure error={error} />
      </Card>
    );
  }
  const { questions, skipped, others, notices } = reading;
  const rows = countsOf(reading);
  const facts = [
    [reading.source, reading.child, datesOf(reading)].filter(Boolean).join(' · '),
    ...notices.filter(({ line }) => !line).map(({ text }) => text),
  ];
  return (
    <>
      <Card title={source.name}>
        <Text colour="muted">{facts.join('\n')}</Text>
        {questions.map(({ key, text, options, answer }) => (
          <Choice
            key={key}
            label={text}
            options={options}
            value={answer}
            onChange={(value) => onAnswer(source, { [key]: value })}
          />
        ))}
        {rows.length > 0 && <Table head={['Found', 'How many']} rows={rows} />}
      </Card>
      <LongList
        title={`${plural(skipped.length, 'line')} left out`}
        items={skipped}
        toRow={toLineRow}
      />
      <LongList title={`${others.length} kept as "Other"`} items={others} toRow={toLineRow} />
      <LongList title="Worth a look" items={notices.filter(({ line }) => line)} toRow={toLineRow} />
    </>
  );
};

export default SourcePreview;
