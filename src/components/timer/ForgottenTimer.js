import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useAttempt } from '../../hooks/useAction.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { useTimer } from '../../hooks/useTimer.js';
import Button from '../Button.js';
import { Line } from '../Layout.js';
import Notice from '../Notice.js';

const ForgottenTimer = ({ startAt }) => {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const { keep, finish, discard } = useTimer();
  const started = useFormat().moment(startAt, useToday());

  const correct = async () => {
    const entry = await finish();
    navigation.navigate('Tabs', undefined, { pop: true });
    if (entry) navigation.navigate('Entry', { id: entry.id });
  };
  const handleDiscard = async () =>
    (await confirm({ title: 'Discard this feed?', yes: 'Discard' })) && discard();

  return (
    <Notice tone="warning" text={`Did you forget the timer? It started at ${started}.`}>
      <Line wrap>
        <Button grow title="Yes, fix the minutes" onPress={() => attempt(correct)} />
        <Button grow look="soft" title="No" onPress={keep} />
        <Button grow look="soft" colour="health" title="Discard" onPress={handleDiscard} />
      </Line>
    </Notice>
  );
};

export default ForgottenTimer;
