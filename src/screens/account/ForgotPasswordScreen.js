import { checkEmail } from '@cradlenote/core/validation/account.js';
import { useDispatch } from 'react-redux';
import Card from '../../components/Card.js';
import Submit from '../../components/form/Submit.js';
import { EmailField } from '../../components/form/TextField.js';
import Screen from '../../components/Screen.js';
import Text from '../../components/Text.js';
import { useServerForm } from '../../hooks/useServerForm.js';
import { askForReset } from '../../store/session.js';

const ForgotPasswordScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const form = useServerForm(checkEmail, route.params, async ({ email }) => {
    await dispatch(askForReset({ email }));
    navigation.navigate('CheckMail', { email, purpose: 'reset' });
  });

  return (
    <Screen title="Forgot password">
      <Card>
        <Text>We will send you a link with which to choose a new one.</Text>
        <EmailField {...form.field('email')} />
        <Submit form={form} title="Send the link" />
      </Card>
    </Screen>
  );
};

export default ForgotPasswordScreen;
