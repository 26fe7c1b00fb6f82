import { plural } from '@cradlenote/core/format.js';
import { useDispatch } from 'react-redux';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useAction } from '../../hooks/useAction.js';
import { signOut } from '../../store/session.js';
import Button from '../Button.js';
import { Failure } from '../Notice.js';

const QUESTION = {
  title: 'Sign out?',
  text: 'Your log is sent to the server and leaves this phone. A running timer or a diary draft is not kept.',
  yes: 'Sign out',
};

const warning = (unsent) => ({
  title: `${plural(unsent, 'change')} not sent yet`,
  text: 'Signing out now loses what only this phone has. Stay signed in until it has synced.',
  yes: 'Discard and sign out',
  no: 'Stay signed in',
});

const SignOutButton = () => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { run, busy, error } = useAction(async () => {
    const unsent = (await confirm(QUESTION)) && (await dispatch(signOut()));
    if (unsent && (await confirm(warning(unsent)))) await dispatch(signOut({ discard: true }));
  });
  return (
    <>
      <Failure error={error} />
      <Button
        look="soft"
        colour="health"
        icon="logout"
        title="Sign out"
        busy={busy}
        onPress={run}
      />
    </>
  );
};

export default SignOutButton;
