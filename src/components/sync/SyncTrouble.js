import { plural } from '@cradlenote/core/format.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';
import Button from '../Button.js';
import Notice from '../Notice.js';

const selectTrouble = ({ outbox: { connection, waiting, refused } }) => {
  if (connection === 'signedOut') {
    const text =
      'Your sign-in has ended. What you log is kept on this phone until you sign in again.';
    return { text, action: 'Sign in again', route: 'SignInAgain' };
  }
  if (connection === 'storageFailed') {
    return {
      text: "This phone can't store new entries, so its log may be behind. Free some space.",
    };
  }
  if (waiting) {
    return {
      text: "The server was restored from a backup. Sharing resumes once the owner's phone has signed in. Nothing is lost.",
    };
  }
  const text = `${plural(refused, 'change')} could not be sent.`;
  return refused > 0 ? { text, action: 'See why', route: 'Sync' } : {};
};

/** Whatever stands in the way of sync, other than being offline. */
const SyncTrouble = () => {
  const navigation = useNavigation();
  const here = useRoute().name;
  const { text, action, route = here } = useSelector(selectTrouble, shallowEqual);
  return (
    text && (
      <Notice tone="warning" text={text}>
        {route !== here && <Button title={action} onPress={() => navigation.navigate(route)} />}
      </Notice>
    )
  );
};

export default SyncTrouble;
