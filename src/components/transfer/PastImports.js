import { plural } from '@cradlenote/core/format.js';
import { useDispatch } from 'react-redux';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useLog } from '../../hooks/useLog.js';
import { useToday } from '../../hooks/useNow.js';
import { importsOf, takeImportBack } from '../../store/transfer.js';
import Button from '../Button.js';
import LongList from '../LongList.js';
import { Failure } from '../Notice.js';
import Row from '../Row.js';

const QUESTION = {
  title: 'Undo this import?',
  text: 'Its records go from every phone, with any edits to them. What you logged yourselves stays.',
  yes: 'Undo import',
};

const PastImports = ({ babyId }) => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const format = useFormat();
  const today = useToday();
  const { run, busy, error } = useAction(async (importId) => {
    if (await confirm(QUESTION)) await dispatch(takeImportBack({ babyId, importId }));
  });
  const toRow = ({ importId, sources, count, at }) => (
    <Row
      key={importId}
      title={sources.join(', ')}
      detail={`${plural(count, 'record')}, at ${format.moment(at, today)}`}
      end={
        <Button
          look="soft"
          colour="health"
          title="Undo"
          busy={busy}
          onPress={() => run(importId)}
        />
      }
    />
  );
  return (
    <>
      <LongList
        title="Imported on this phone"
        items={useLog('state', importsOf(babyId)) ?? []}
        toRow={toRow}
      />
      <Failure error={error} />
    </>
  );
};

export default PastImports;
