import { otherVersionsOf } from '@cradlenote/core/diary.js';
import { formatAge, formatDayTitle } from '@cradlenote/core/format.js';
import { memo } from 'react';
import { SPACE } from '../../constants/tokens.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import Card from '../Card.js';
import LinkRow from '../LinkRow.js';
import Notice from '../Notice.js';
import Text from '../Text.js';
import PhotoStrip from './PhotoStrip.js';

const DiaryCard = ({ day, today, author }) => (
  <Card testID="diary-day" style={{ paddingTop: SPACE.xs, gap: SPACE.s }}>
    <LinkRow
      to="DiaryEditor"
      params={{ date: day.date }}
      title={formatDayTitle(day.date, today)}
      detail={`${formatAge(useShownBaby().birthDate, day.date)} · ${author}`}
    />
    {Boolean(day.text) && <Text>{day.text}</Text>}
    <PhotoStrip photoIds={day.photoIds} />
    {otherVersionsOf(day).length > 0 && (
      <Notice text="This day has another version. Open it to read both." />
    )}
  </Card>
);

export default memo(DiaryCard);
