import { formatFullDate } from '@cradlenote/core/format.js';
import { describeRecord } from '@cradlenote/core/notebook/describeRecord.js';
import { SORTS } from '@cradlenote/core/notebook/sorts.js';
import { useFormat } from '../../hooks/useFormat.js';
import LinkRow from '../LinkRow.js';
import LongList from '../LongList.js';

/** The one list of notebook records. */
const RecordList = ({ title, records }) => {
  const format = useFormat();
  const toRow = (record) => {
    const { icon, colour } = SORTS[record.sort];
    const { label, title: name, date, detail } = describeRecord(record, format);
    const facts = [name !== label && label, date && formatFullDate(date), detail]
      .filter(Boolean)
      .join(' · ');
    const lines = [facts, record.questions, record.note].filter(Boolean);
    return (
      <LinkRow
        key={record.id}
        to="NotebookRecord"
        params={{ id: record.id }}
        icon={icon}
        colour={colour}
        title={name}
        detail={lines.join('\n')}
      />
    );
  };
  return <LongList title={title} items={records} toRow={toRow} />;
};

export default RecordList;
