import { checkSignIn } from '@cradlenote/core/validation/account.js';
import { useDispatch, useSelector } from 'react-redux';
import Brand from '../../components/Brand.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import { EmailField, PasswordField } from '../../components/form/TextField.js';
import { Failure } from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import { useServerForm } from '../../hooks/useServerForm.js';
import { selectUser, signIn } from '../../store/session.js';

/** A `user` whose sign-in has ended is still on this phone, and can only come back as themselves. */
const SignInForm = ({ navigation, user, email }) => {
  const dispatch = useDispatch();
  const form = useServerForm(checkSignIn, { email, password: '' }, async (credentials) => {
    await dispatch(signIn(credentials));
    if (user) navigation.goBack();
  });
  const go = (route, params) => () =>
    navigation.navigate(route, { email: form.values.email, ...params });

  return (
    <Screen
      title="Sign in"
      isFirst={!user}
      footer={<Button look="soft" title="New here? Sign up" onPress={go('SignUp')} />}
    >
      <Brand />
      <Card>
        <EmailField readOnly={Boolean(user)} {...form.field('email')} />
        <PasswordField {...form.field('password')} />
        <Failure error={form.error}>
          {form.error?.code === 'unconfirmed' && (
            <Button
              look="soft"
              title="I need a new link"
              onPress={go('CheckMail', { purpose: 'confirm' })}
            />
          )}
        </Failure>
        <Button title="Sign in" busy={form.busy} onPress={form.submit} />
        <Button look="plain" title="Forgot password?" onPress={go('ForgotPassword')} />
      </Card>
    </Screen>
  );
};

const SignInScreen = ({ navigation, route }) => {
  const user = useSelector(selectUser);
  const email = user?.email ?? route.params?.email ?? '';
  return <SignInForm key={email} navigation={navigation} user={user} email={email} />;
};

export default SignInScreen;
