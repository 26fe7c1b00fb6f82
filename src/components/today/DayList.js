import { overlappingSleepIds } from '@cradlenote/core/spans.js';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useFormat } from '../../hooks/useFormat.js';
import { useHandover } from '../../hooks/useHandover.js';
import { useMembers } from '../../hooks/useMembers.js';
import Button from '../Button.js';
import Card from '../Card.js';
import EntryRow from '../entry/EntryRow.js';
import Prompt from '../Prompt.js';

// The first render of a date has only the rows that fit on screen. A deferred render adds the rest.
const INITIAL_ROW_COUNT = 6;

const DayList = ({ date, entries, isNewLog, now }) => {
  const navigation = useNavigation();
  const format = useFormat();
  const { nameOf } = useMembers();
  const isNew = useHandover(entries);
  const overlapping = overlappingSleepIds(entries, now);
  const rowCount = useDeferredValue(date, null) === date ? entries.length : INITIAL_ROW_COUNT;

  if (entries.length === 0) {
    return (
      <Prompt icon="gesture-tap" text="Tap a button below to log the first event">
        {isNewLog && (
          <Button
            look="soft"
            icon="import"
            title="Bring your history from another app"
            onPress={() => navigation.navigate('Import')}
          />
        )}
      </Prompt>
    );
  }
  return (
    <Card list>
      {entries
        .slice(-rowCount)
        .reverse()
        .map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            date={date}
            format={format}
            author={nameOf(entry.createdBy)}
            isNew={isNew(entry)}
            overlaps={overlapping.has(entry.id)}
          />
        ))}
    </Card>
  );
};

export default DayList;
