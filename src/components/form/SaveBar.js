import { useConfirm } from '../../context/ConfirmContext.js';
import { useAction } from '../../hooks/useAction.js';
import Button from '../Button.js';
import { Line } from '../Layout.js';
import { Failure } from '../Notice.js';

/** Save, with a failure shown above it. `deletion` is the question that Delete asks first. */
const SaveBar = ({ title = 'Save', isValid, deletion, onSave, onDelete }) => {
  const confirm = useConfirm();
  const { run, error } = useAction((action) => action());
  const handleDelete = async () => (await confirm({ yes: 'Delete', ...deletion })) && onDelete();
  return (
    <>
      <Failure error={error} />
      <Line style={{ alignItems: 'stretch' }}>
        {deletion && (
          <Button
            look="soft"
            colour="health"
            icon="trash-can-outline"
            title="Delete"
            onPress={() => run(handleDelete)}
          />
        )}
        <Button grow title={title} disabled={!isValid} onPress={() => run(onSave)} />
      </Line>
    </>
  );
};

export default SaveBar;
