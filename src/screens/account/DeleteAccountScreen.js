import { checkPassword } from '@cradlenote/core/validation/account.js';
import { useDispatch } from 'react-redux';
import Card from '../../components/Card.js';
import Submit from '../../components/form/Submit.js';
import { PasswordField } from '../../components/form/TextField.js';
import Screen from '../../components/Screen.js';
import Text from '../../components/Text.js';
import ArchiveButton from '../../components/transfer/ArchiveButton.js';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useLog } from '../../hooks/useLog.js';
import { useServerForm } from '../../hooks/useServerForm.js';
import { deleteAccount } from '../../store/session.js';

const QUESTION = { title: 'Delete your account?', text: 'This cannot be undone.', yes: 'Delete' };

const DeleteAccountScreen = () => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const babies = useLog('babies') ?? [];
  const form = useServerForm(checkPassword, { password: '' }, async (proof) => {
    if (await confirm(QUESTION)) await dispatch(deleteAccount(proof));
  });

  return (
    <Screen title="Delete account">
      <Card title="Take a copy first">
        <Text colour="muted">
          An archive holds the whole log and your private pages, and can be imported into a new
          account.
        </Text>
        {babies.map((baby) => (
          <ArchiveButton
            key={baby.id}
            look="soft"
            baby={baby}
            withPrivate
            title={`Export ${baby.name}'s log`}
          />
        ))}
        {babies.length === 0 && (
          <ArchiveButton look="soft" baby={null} withPrivate title="Export my pages" />
        )}
      </Card>
      <Card title="Then delete">
        <Text colour="muted">
          A log that you share passes to your partner. Any other log is erased from the server with
          its photos, and so are your private pages, name and address.
        </Text>
        <PasswordField {...form.field('password')} />
        <Submit form={form} colour="health" title="Delete my account" />
      </Card>
    </Screen>
  );
};

export default DeleteAccountScreen;
