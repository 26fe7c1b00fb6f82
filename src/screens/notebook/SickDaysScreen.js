import { dateOf, dayRange } from '@cradlenote/core/days.js';
import { describeEntry } from '@cradlenote/core/describeEntry.js';
import { formatAgo, formatDayTitle, formatDuration, plural } from '@cradlenote/core/format.js';
import { ILLNESS_TYPES, sickDays, sickDaysRange } from '@cradlenote/core/notebook/sickDays.js';
import { RECORD_TYPES } from '@cradlenote/core/recordTypes.js';
import { toMs } from '@cradlenote/core/time.js';
import { Fragment, useState } from 'react';
import { SPACE } from '../../constants/tokens.js';
import Card from '../../components/Card.js';
import EntryRow from '../../components/entry/EntryRow.js';
import LogButtons from '../../components/entry/LogButtons.js';
import Choice from '../../components/form/Choice.js';
import LongList from '../../components/LongList.js';
import Prompt from '../../components/Prompt.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import StaleDosesNotice from '../../components/sync/StaleDosesNotice.js';
import Table from '../../components/Table.js';
import Tag from '../../components/Tag.js';
import Text from '../../components/Text.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useLog } from '../../hooks/useLog.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useNow } from '../../hooks/useNow.js';

const FILTERS = { all: 'With feeds and nappies', illness: 'Illness only' };

const Overview = ({ lastTemperature, medicines, periods, now }) => {
  const format = useFormat();
  const buildTableRow = (name, formatCell) => [
    name,
    ...periods.map((period) => (period.entryCount > 0 ? formatCell(period) : '–')),
  ];
  const toRow = (entry, extraDetail, warning) => {
    const { icon, colour } = RECORD_TYPES[entry.type];
    const { title, value, fever } = describeEntry(entry, format);
    const detail = [
      format.moment(entry.startAt, dateOf(now)),
      formatAgo(now - toMs(entry.startAt)),
      extraDetail,
    ];
    const tagText = fever ? 'Fever' : warning;
    const end = tagText && <Tag text={tagText} colour="health" />;
    return (
      <Row
        key={entry.id}
        icon={icon}
        colour={colour}
        title={value || title}
        detail={detail.filter(Boolean).join(' · ')}
        end={end}
      />
    );
  };

  return (
    <>
      {(lastTemperature || medicines.length > 0) && (
        <Card list title="Latest">
          {lastTemperature && toRow(lastTemperature)}
          {medicines.map(({ last, inLastDay, previous }) =>
            toRow(
              last,
              `${plural(inLastDay, 'dose')} in 24 h`,
              previous?.tooSoon && `${formatDuration(previous.apartMs)} apart`,
            ),
          )}
        </Card>
      )}
      <Card>
        <Table
          head={['Hours ago', '0 to 24', '24 to 48', '48 to 72']}
          rows={[
            buildTableRow('Highest', ({ highestC }) =>
              highestC ? format.amount('temperature', highestC) : '–',
            ),
            buildTableRow('Feeds', ({ feeds }) => feeds),
            buildTableRow('Milk', ({ milkMl }) => format.amount('volume', milkMl)),
            buildTableRow('Wet nappies', ({ pee }) => pee),
            buildTableRow('Poop', ({ poop }) => poop),
            buildTableRow('Vomiting', ({ vomits }) => vomits),
          ]}
        />
      </Card>
    </>
  );
};

const TimeLine = ({ timeLine, now }) => {
  const format = useFormat();
  const { nameOf } = useMembers();
  const [filter, setFilter] = useState('all');
  const entries = timeLine.filter(({ type }) => filter === 'all' || ILLNESS_TYPES.includes(type));

  const toRow = (entry, index) => {
    const date = dateOf(entry.startAt);
    return (
      <Fragment key={entry.id}>
        {(index === 0 || date !== dateOf(entries[index - 1].startAt)) && (
          <Text variant="label" colour="muted" style={{ paddingTop: SPACE.m }}>
            {formatDayTitle(date, dateOf(now))}
          </Text>
        )}
        <EntryRow entry={entry} date={date} format={format} author={nameOf(entry.createdBy)} />
      </Fragment>
    );
  };

  return (
    <>
      <Choice bare label="Show" options={FILTERS} value={filter} onChange={setFilter} />
      <LongList items={entries} toRow={toRow} />
      {entries.length === 0 && (
        <Prompt
          icon="thermometer"
          text="Temperatures, medicine and symptoms of the last 72 hours will show here."
        />
      )}
    </>
  );
};

const SickDaysScreen = () => {
  const baby = useShownBaby();
  const now = useNow();
  const { from, to } = sickDaysRange(now);
  const entries = useLog('entries', { babyId: baby.id, ...dayRange(dateOf(from), dateOf(to)) });
  const illness = entries && { ...sickDays(entries, now), now };
  return (
    <Screen
      title="Sick days"
      subtitle={`${baby.name}, the last 72 hours`}
      footer={<LogButtons types={['temperature', 'medicine']} />}
    >
      <StaleDosesNotice />
      {illness && <Overview {...illness} />}
      {illness && <TimeLine {...illness} />}
    </Screen>
  );
};

export default SickDaysScreen;
