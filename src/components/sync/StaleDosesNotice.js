import { useSelector } from 'react-redux';
import { useMembers } from '../../hooks/useMembers.js';
import Notice from '../Notice.js';

const StaleDosesNotice = () => {
  const { members } = useMembers();
  const isInSync = useSelector(({ outbox }) => outbox.connection === 'online' && !outbox.behind);
  if (isInSync || members.length < 2) return null;
  return <Notice text="This phone isn't in sync, so it may not know of your partner's doses." />;
};

export default StaleDosesNotice;
