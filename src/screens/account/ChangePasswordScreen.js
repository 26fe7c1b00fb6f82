import { checkPasswordChange } from '@cradlenote/core/validation/account.js';
import { useDispatch } from 'react-redux';
import Card from '../../components/Card.js';
import Submit from '../../components/form/Submit.js';
import { PasswordField } from '../../components/form/TextField.js';
import Notice from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import { useServerForm } from '../../hooks/useServerForm.js';
import { changePassword } from '../../store/online.js';
import { showToast } from '../../store/view.js';

const EMPTY = { password: '', newPassword: '' };

const ChangePasswordScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const form = useServerForm(checkPasswordChange, EMPTY, async (passwords) => {
    await dispatch(changePassword(passwords));
    dispatch(showToast({ text: 'Password changed' }));
    navigation.goBack();
  });

  return (
    <Screen title="Change password">
      <Card>
        <PasswordField label="Current password" {...form.field('password')} />
        <PasswordField isNew label="New password" {...form.field('newPassword')} />
        <Notice text="Your other phones will ask for the new password, and keep their logs meanwhile." />
        <Submit form={form} title="Save password" />
      </Card>
    </Screen>
  );
};

export default ChangePasswordScreen;
