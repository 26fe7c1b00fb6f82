import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import { describeSync } from '../../components/sync/describeSync.js';
import RefusedItem from '../../components/sync/RefusedItem.js';
import SyncTrouble from '../../components/sync/SyncTrouble.js';
import { useAction } from '../../hooks/useAction.js';
import { useLog } from '../../hooks/useLog.js';
import { selectOutbox, syncNow } from '../../store/outbox.js';

const SyncScreen = () => {
  const dispatch = useDispatch();
  const outbox = useSelector(selectOutbox);
  const { text, icon, colour } = describeSync(outbox);
  const { run, busy } = useAction(() => dispatch(syncNow()));
  const detail =
    outbox.pending > 0
      ? 'What you logged is safe on this phone, and is sent as soon as it can be.'
      : 'Everything that you logged on this phone is on the server.';

  return (
    <Screen title="Sync" footer={<Button title="Sync now" busy={busy} onPress={run} />}>
      <Card list>
        <Row icon={icon} colour={colour} title={text} detail={detail} />
      </Card>
      <SyncTrouble />
      {useLog('refused')?.map((item) => (
        <RefusedItem key={item.id} item={item} />
      ))}
    </Screen>
  );
};

export default SyncScreen;
