import { plural } from '@cradlenote/core/format.js';
import { useDispatch } from 'react-redux';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useAction } from '../../hooks/useAction.js';
import { exportArchive } from '../../store/transfer.js';
import Button from '../Button.js';
import { Failure } from '../Notice.js';

const lacking = (count) => ({
  title: `${plural(count, 'photo')} could not be fetched`,
  text: 'Try again when you are online and both phones have synced, or export the rest now.',
  yes: 'Export the rest',
});

const ArchiveButton = ({ baby, withPrivate, ...button }) => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { run, busy, error } = useAction(async () => {
    const { outcome: missing, share } = await dispatch(exportArchive({ baby, withPrivate }));
    if (missing === 0 || (await confirm(lacking(missing)))) await share();
  });
  return (
    <>
      <Failure error={error} />
      <Button icon="archive-outline" {...button} busy={busy} onPress={run} />
    </>
  );
};

export default ArchiveButton;
