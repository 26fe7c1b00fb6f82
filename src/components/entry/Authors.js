import { useFormat } from '../../hooks/useFormat.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useToday } from '../../hooks/useNow.js';
import Notice from '../Notice.js';
import Text from '../Text.js';

const Authors = ({ record }) => {
  const { nameOf } = useMembers();
  const when = useFormat().moment(record.updatedAt, useToday());
  const editor = nameOf(record.updatedBy);
  if (record.deleted) {
    return (
      <Notice tone="warning" text={`${editor} deleted this at ${when}. Save brings it back.`} />
    );
  }
  const wasEdited = Object.keys(record.fieldStamps).length > 0;
  return (
    <Text variant="small" colour="muted">
      {`${record.importId ? 'Imported' : 'Logged'} by ${nameOf(record.createdBy)}`}
      {wasEdited && `, edited by ${editor} at ${when}`}
    </Text>
  );
};

export default Authors;
