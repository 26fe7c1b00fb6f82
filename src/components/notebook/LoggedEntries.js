import { dateOf } from '@cradlenote/core/days.js';
import { describeEntry } from '@cradlenote/core/describeEntry.js';
import { formatFullDate } from '@cradlenote/core/format.js';
import { RECORD_TYPES } from '@cradlenote/core/recordTypes.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useLog } from '../../hooks/useLog.js';
import LinkRow from '../LinkRow.js';
import LongList from '../LongList.js';

/** What was logged on Today under a `type`, shown in the notebook without being entered twice. */
const LoggedEntries = ({ babyId, type, limit }) => {
  const format = useFormat();
  const { label, icon, colour } = RECORD_TYPES[type];
  const toRow = (entry) => (
    <LinkRow
      key={entry.id}
      to="Entry"
      params={{ id: entry.id }}
      icon={icon}
      colour={colour}
      title={[describeEntry(entry, format).value, formatFullDate(dateOf(entry.startAt))]
        .filter(Boolean)
        .join(', ')}
      detail={entry.note}
    />
  );
  return (
    <LongList
      title={limit ? `${label}, latest` : label}
      items={useLog('entriesOfType', { babyId, type, limit }) ?? []}
      toRow={toRow}
    />
  );
};

export default LoggedEntries;
