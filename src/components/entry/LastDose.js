import { formatDose } from '@cradlenote/core/describeEntry.js';
import { formatDuration } from '@cradlenote/core/format.js';
import { nearestDose } from '@cradlenote/core/medicines.js';
import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useToday } from '../../hooks/useNow.js';
import Notice from '../Notice.js';
import { useOtherDoses } from './useOtherDoses.js';

const MAYBE_MORE = "This phone isn't in sync, so it may not know of your partner's doses.";

/** When this medicine was last given. It stands by Save, where it cannot be scrolled away. */
const LastDose = ({ entry }) => {
  const format = useFormat();
  const today = useToday();
  const { members, nameOf } = useMembers();
  const isInSync = useSelector(({ outbox }) => outbox.connection === 'online' && !outbox.behind);
  const { dose, apartMs, gapMs, tooSoon } = nearestDose(entry, useOtherDoses(entry)) ?? {};

  const given = () => {
    const isEarlier = dose.startAt <= entry.startAt;
    const parts = [
      `${isEarlier ? 'Last' : 'Also'} given at ${format.moment(dose.startAt, today)} by ${nameOf(dose.createdBy)}`,
      formatDose(dose),
      `${formatDuration(apartMs)} ${isEarlier ? 'before' : 'after'} this.`,
    ];
    return parts.filter(Boolean).join(', ');
  };
  const sentences = [
    tooSoon && `Too soon: your minimum gap is ${formatDuration(gapMs)}.`,
    dose && given(),
    !isInSync && members.length > 1 && MAYBE_MORE,
  ].filter(Boolean);

  return (
    sentences.length > 0 && <Notice tone={tooSoon ? 'error' : 'plain'} text={sentences.join(' ')} />
  );
};

export default LastDose;
