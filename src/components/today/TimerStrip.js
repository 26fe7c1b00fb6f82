import { SECOND } from '@cradlenote/core/time.js';
import { describeTimer, seemsForgotten } from '@cradlenote/core/timer.js';
import { useNavigation } from '@react-navigation/native';
import { useNow } from '../../hooks/useNow.js';
import Button from '../Button.js';
import ForgottenTimer from '../timer/ForgottenTimer.js';

const TimerStrip = ({ timer }) => {
  const navigation = useNavigation();
  const now = useNow(SECOND);
  return seemsForgotten(timer, now) ? (
    <ForgottenTimer startAt={timer.startAt} />
  ) : (
    <Button
      look="soft"
      colour="accent"
      icon="timer-outline"
      title={describeTimer(timer, now)}
      onPress={() => navigation.navigate('NursingTimer')}
    />
  );
};

export default TimerStrip;
