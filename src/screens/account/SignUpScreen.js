import { PASSWORD_LENGTH, checkSignUp } from '@cradlenote/core/validation/account.js';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Submit from '../../components/form/Submit.js';
import TextField, { EmailField, PasswordField } from '../../components/form/TextField.js';
import Screen from '../../components/Screen.js';
import { useServerForm } from '../../hooks/useServerForm.js';
import { signUp } from '../../store/session.js';

const SignUpScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const start = { displayName: '', email: route.params.email, password: '' };
  const form = useServerForm(checkSignUp, start, async (details) => {
    await dispatch(signUp(details));
    navigation.navigate('CheckMail', { email: details.email, purpose: 'confirm' });
  });

  return (
    <Screen title="Sign up">
      <Card>
        <TextField
          label="Your name"
          placeholder="As your partner will see it"
          autoComplete="given-name"
          {...form.field('displayName')}
        />
        <EmailField {...form.field('email')} />
        <PasswordField
          isNew
          placeholder={`At least ${PASSWORD_LENGTH.min} characters`}
          {...form.field('password')}
        />
        <Submit form={form} title="Create account" />
      </Card>
      <Button
        look="plain"
        title="What we do with your data"
        onPress={() => navigation.navigate('Privacy')}
      />
    </Screen>
  );
};

export default SignUpScreen;
