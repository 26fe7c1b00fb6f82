import { checkProfile } from '@cradlenote/core/validation/account.js';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/Card.js';
import Submit from '../../components/form/Submit.js';
import TextField from '../../components/form/TextField.js';
import Screen from '../../components/Screen.js';
import LinkRow from '../../components/LinkRow.js';
import SignOutButton from '../../components/settings/SignOutButton.js';
import { useServerForm } from '../../hooks/useServerForm.js';
import { rename } from '../../store/online.js';
import { selectUser } from '../../store/session.js';
import { showToast } from '../../store/view.js';

const AccountScreen = () => {
  const dispatch = useDispatch();
  const { displayName, email } = useSelector(selectUser);
  const form = useServerForm(checkProfile, { displayName }, async (profile) => {
    await dispatch(rename(profile));
    dispatch(showToast({ text: 'Name changed' }));
  });

  return (
    <Screen title="Account" subtitle={email}>
      <Card>
        <TextField label="Your name" {...form.field('displayName')} />
        <Submit
          form={form}
          title="Change name"
          disabled={form.values.displayName === displayName}
        />
      </Card>
      <Card list>
        <LinkRow to="ChangePassword" icon="key-outline" title="Change password" />
        <LinkRow
          to="PrivatePages"
          icon="mother-heart"
          colour="accent"
          title="Mother's pages"
          detail="Private to this account"
        />
        <LinkRow
          to="DeleteAccount"
          icon="account-remove-outline"
          colour="health"
          title="Delete account"
        />
      </Card>
      <SignOutButton />
    </Screen>
  );
};

export default AccountScreen;
