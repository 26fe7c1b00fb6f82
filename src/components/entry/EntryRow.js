import { dateOf } from '@cradlenote/core/days.js';
import { describeEntry } from '@cradlenote/core/describeEntry.js';
import { formatDay } from '@cradlenote/core/format.js';
import { RECORD_TYPES } from '@cradlenote/core/recordTypes.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../Layout.js';
import Row from '../Row.js';
import Tag from '../Tag.js';
import Text from '../Text.js';

/** An entry in the list of `date`. One that began on another day says which. */
const EntryRow = ({ entry, date, author, format, isNew, overlaps }) => {
  const navigation = useNavigation();
  const { icon, colour } = RECORD_TYPES[entry.type];
  const { title, detail, fever } = describeEntry(entry, format);
  const [digits, half] = format.time(entry.startAt).split(' ');
  const began = dateOf(entry.startAt);
  const tags = [
    fever && { text: 'Fever', colour: 'health' },
    overlaps && { text: 'Overlaps', colour: 'milk' },
    isNew && { text: 'New' },
  ].filter(Boolean);

  return (
    <Row
      testID="entry"
      icon={icon}
      colour={colour}
      title={title}
      titleColour={fever ? 'health' : 'text'}
      detail={[author, detail, entry.note].filter(Boolean).join(' · ')}
      start={
        <Column style={styles.time}>
          <Text variant="label">{digits}</Text>
          {[half, began !== date && formatDay(began, 'd MMM')].filter(Boolean).map((text) => (
            <Text key={text} variant="caption" colour="muted">
              {text}
            </Text>
          ))}
        </Column>
      }
      end={
        tags.length > 0 ? (
          <Column gap="xs">
            {tags.map((tag) => (
              <Tag key={tag.text} {...tag} />
            ))}
          </Column>
        ) : null
      }
      onPress={() => navigation.navigate('Entry', { id: entry.id })}
    />
  );
};

const styles = StyleSheet.create({ time: { minWidth: 40 } });

export default memo(EntryRow);
