import { formatDose } from '@cradlenote/core/describeEntry.js';
import { formatDuration } from '@cradlenote/core/format.js';
import { findRecentOtherDose, nearestDose } from '@cradlenote/core/medicines.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useToday } from '../../hooks/useNow.js';
import Notice from '../Notice.js';
import StaleDosesNotice from '../sync/StaleDosesNotice.js';
import { useOtherDoses } from './useOtherDoses.js';

/** Shows the doses around `entry`. It renders in the sheet's footer, so it cannot scroll away. */
const LastDose = ({ entry }) => {
  const format = useFormat();
  const today = useToday();
  const { nameOf } = useMembers();
  const doses = useOtherDoses(entry);
  const { dose, apartMs, gapMs, tooSoon } = nearestDose(entry, doses) ?? {};
  const otherDose = findRecentOtherDose(entry, doses);

  const formatTimeAndAuthor = ({ startAt, createdBy }) =>
    `at ${format.moment(startAt, today)} by ${nameOf(createdBy)}`;

  const describeNearestDose = () => {
    const isEarlier = dose.startAt <= entry.startAt;
    const parts = [
      `${isEarlier ? 'Last' : 'Also'} given ${formatTimeAndAuthor(dose)}`,
      formatDose(dose),
      `${formatDuration(apartMs)} ${isEarlier ? 'before' : 'after'} this.`,
    ];
    return parts.filter(Boolean).join(', ');
  };

  const sentences = [
    tooSoon && `Too soon: your minimum gap is ${formatDuration(gapMs)}.`,
    dose && describeNearestDose(),
    otherDose &&
      `${otherDose.medicineName ?? 'A medicine with no name'} was given ${formatTimeAndAuthor(otherDose)}.`,
  ].filter(Boolean);

  return (
    <>
      {sentences.length > 0 && (
        <Notice tone={tooSoon ? 'error' : 'plain'} text={sentences.join(' ')} />
      )}
      <StaleDosesNotice />
    </>
  );
};

export default LastDose;
