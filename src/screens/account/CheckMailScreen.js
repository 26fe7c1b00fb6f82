import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button.js';
import { Failure } from '../../components/Notice.js';
import Prompt from '../../components/Prompt.js';
import Screen from '../../components/Screen.js';
import { useAction } from '../../hooks/useAction.js';
import { askForReset, resendConfirmation, selectUser } from '../../store/session.js';
import { showToast } from '../../store/view.js';

const PURPOSES = {
  confirm: {
    send: resendConfirmation,
    toText: (email) => `We sent a link to ${email}. Open it to confirm your address, then sign in.`,
  },
  reset: {
    send: askForReset,
    toText: (email) =>
      `If ${email} has an account, we sent it a link. Open it to choose a new password, then sign in.`,
  },
};

const CheckMailScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const signInRoute = useSelector(selectUser) ? 'SignInAgain' : 'SignIn';
  const { email, purpose } = route.params;
  const { send, toText } = PURPOSES[purpose];
  const again = useAction(async () => {
    await dispatch(send({ email }));
    dispatch(showToast({ text: 'Sent again. Look in your spam folder too' }));
  });

  return (
    <Screen title="Check your mail">
      <Prompt icon="email-check-outline" text={toText(email)}>
        <Failure error={again.error} />
        <Button title="Go to sign in" onPress={() => navigation.popTo(signInRoute, { email })} />
        <Button look="plain" title="Send it again" busy={again.busy} onPress={again.run} />
      </Prompt>
    </Screen>
  );
};

export default CheckMailScreen;
