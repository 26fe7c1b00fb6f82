import {
  SHORTEST_NURSING_SEC,
  elapsedSeconds,
  formatStopwatch,
  isRunning,
  seemsForgotten,
} from '@cradlenote/core/timer.js';
import { useKeepAwake } from 'expo-keep-awake';
import { ScrollView } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button.js';
import { Column, Line, layout } from '../../components/Layout.js';
import { Failure } from '../../components/Notice.js';
import Screen, { cardColumn } from '../../components/Screen.js';
import Text from '../../components/Text.js';
import ForgottenTimer from '../../components/timer/ForgottenTimer.js';
import LastSide from '../../components/timer/LastSide.js';
import SideButton from '../../components/timer/SideButton.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useNow } from '../../hooks/useNow.js';
import { useTimer } from '../../hooks/useTimer.js';
import { showDate, showToast } from '../../store/view.js';
import { feelSaved, feelStep } from '../../utils/haptics.js';

const TICK_MS = 250;

const NursingTimerScreen = ({ navigation }) => {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const dispatch = useDispatch();
  const format = useFormat();
  const now = useNow(TICK_MS);
  const { timer, run, pause, finish } = useTimer();
  const seconds = elapsedSeconds(timer, now);
  const isPaused = Boolean(timer) && !isRunning(timer);

  const finishing = useAction(async () => {
    if (await finish()) feelSaved();
    else
      dispatch(showToast({ text: `Under ${SHORTEST_NURSING_SEC} seconds, so nothing was logged` }));
    dispatch(showDate(null));
    navigation.goBack();
  });

  const handleSide = (side) => {
    feelStep();
    run(side);
  };

  const footer = (
    <>
      <Failure error={finishing.error} />
      <Line>
        {['left', 'right'].map((side) => (
          <SideButton
            key={side}
            side={side}
            timer={timer}
            seconds={seconds[side]}
            onPress={() => handleSide(side)}
          />
        ))}
      </Line>
      <Line style={{ alignItems: 'stretch' }}>
        <Button
          look="soft"
          style={layout.grow}
          title={isPaused ? 'Resume' : 'Pause'}
          disabled={!timer}
          onPress={isPaused ? () => run(timer.side) : pause}
        />
        <Button style={layout.grow} title="Finish" disabled={!timer} onPress={finishing.run} />
      </Line>
    </>
  );

  return (
    <Screen fixed title="Nursing" subtitle={useShownBaby().name} footer={footer}>
      <ScrollView contentContainerStyle={[cardColumn, { flexGrow: 1 }]}>
        {seemsForgotten(timer, now) && <ForgottenTimer startAt={timer.startAt} />}
        <Column centred style={{ flexGrow: 1 }}>
          <Text colour="muted">
            {timer ? `Started ${format.time(timer.startAt)}` : 'Tap a side to start'}
          </Text>
          <Text role="timer" variant="stopwatch" tight>
            {formatStopwatch(seconds.total)}
          </Text>
          <LastSide />
        </Column>
      </ScrollView>
    </Screen>
  );
};

export default NursingTimerScreen;
