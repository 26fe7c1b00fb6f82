import { dateOf, startOfDate } from '@cradlenote/core/days.js';
import { formatRelativeDay } from '@cradlenote/core/format.js';
import { useState } from 'react';
import { FlatList } from 'react-native';
import Button from '../../components/Button.js';
import DiaryCard from '../../components/diary/DiaryCard.js';
import { usePicker } from '../../components/form/usePicker.js';
import { Line } from '../../components/Layout.js';
import Prompt from '../../components/Prompt.js';
import Screen, { cardColumn } from '../../components/Screen.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useLog, useSteadyLog } from '../../hooks/useLog.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useToday } from '../../hooks/useNow.js';
import { draftsOf } from '../../store/diary.js';

const FIRST_DAYS = 30;

const DiaryScreen = ({ navigation }) => {
  const baby = useShownBaby();
  const today = useToday();
  const { nameOf } = useMembers();
  const { open, picker } = usePicker();
  const [limit, setLimit] = useState(FIRST_DAYS);
  const days = useSteadyLog('diary', { babyId: baby.id, limit })?.value;
  const [draftDate] = Object.keys(useLog('state', draftsOf(baby.id)) ?? {});
  const write = (date) => navigation.navigate('DiaryEditor', { date });

  const footer = (
    <>
      {draftDate && (
        <Button
          look="soft"
          title={`Go on with your draft for ${formatRelativeDay(draftDate, today)}`}
          onPress={() => write(draftDate)}
        />
      )}
      <Line style={{ alignItems: 'stretch' }}>
        <Button
          look="soft"
          title="Another day"
          onPress={() => open('date', startOfDate(today), (moment) => write(dateOf(moment)))}
        />
        <Button grow icon="pencil" title="Write today" onPress={() => write(today)} />
      </Line>
      {picker}
    </>
  );

  return (
    <Screen fixed title="Diary" subtitle={baby.name} footer={footer}>
      <FlatList
        data={days}
        renderItem={({ item }) => (
          <DiaryCard day={item} today={today} author={nameOf(item.updatedBy)} />
        )}
        contentContainerStyle={cardColumn}
        initialNumToRender={4}
        windowSize={5}
        onEndReached={() => days?.length === limit && setLimit(2 * limit)}
        ListEmptyComponent={
          days && (
            <Prompt
              icon="book-heart-outline"
              text={`A few words and photos for each day of ${baby.name}'s life. Start with today.`}
            />
          )
        }
      />
    </Screen>
  );
};

export default DiaryScreen;
