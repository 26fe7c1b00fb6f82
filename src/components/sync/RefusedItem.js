import { describeEntry } from '@cradlenote/core/describeEntry.js';
import { formatFullDate } from '@cradlenote/core/format.js';
import { describeRecord } from '@cradlenote/core/notebook/describeRecord.js';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useAttempt } from '../../hooks/useAction.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { discardItem } from '../../store/outbox.js';
import Button from '../Button.js';
import Card from '../Card.js';
import { Line } from '../Layout.js';
import Text from '../Text.js';

const FAST_CLOCK =
  "This phone's clock is fast, so this time is still in the future. It is sent when that time comes, or you can correct it.";

const DISCARD = { title: 'Discard this change?', text: 'Only this phone has it.', yes: 'Discard' };

/** Each kind's name in a list, and the route that edits it. */
const KINDS = {
  baby: ({ name }) => [name, 'BabyProfile'],
  diaryDay: ({ date }) => [`Diary, ${formatFullDate(date)}`, 'DiaryEditor'],
  notebookRecord: (record, format) => [describeRecord(record, format).title, 'NotebookRecord'],
  entry: (entry, format, today) => [
    `${describeEntry(entry, format).title}, at ${format.moment(entry.startAt, today)}`,
    'Entry',
  ],
};

/** A change that the server would not take, to mend or to discard. */
const RefusedItem = ({ item: { kind, id, record, refusal } }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [title, route] = KINDS[kind](record, useFormat(), useToday());
  const isOfShownBaby = [null, useShownBaby()?.id].includes(kind === 'baby' ? id : record.babyId);
  const discard = async () => (await confirm(DISCARD)) && dispatch(discardItem({ kind, id }));

  return (
    <Card title={title}>
      <Text colour="muted">{refusal.code === 'clock_ahead' ? FAST_CLOCK : refusal.message}</Text>
      {!isOfShownBaby && <Text colour="muted">To edit it, switch to its baby on Today.</Text>}
      <Line>
        <Button grow look="soft" colour="health" title="Discard" onPress={() => attempt(discard)} />
        {isOfShownBaby && (
          <Button
            grow
            look="soft"
            title="Edit"
            onPress={() => navigation.navigate(route, { id, date: record.date })}
          />
        )}
      </Line>
    </Card>
  );
};

export default RefusedItem;
