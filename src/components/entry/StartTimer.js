import { useNavigation } from '@react-navigation/native';
import { useTimer } from '../../hooks/useTimer.js';
import Button from '../Button.js';
import { Column, Line } from '../Layout.js';
import LastSide from '../timer/LastSide.js';

const StartTimer = () => {
  const navigation = useNavigation();
  const { timer, run } = useTimer();
  const open = () => navigation.replace('NursingTimer');
  const look = { grow: true, colour: 'accent', icon: 'timer-outline' };

  if (timer) return <Button {...look} title="Back to the timer" onPress={open} />;
  return (
    <Column gap="xs">
      <LastSide />
      <Line>
        {['left', 'right'].map((side) => (
          <Button
            key={side}
            {...look}
            title={`Start ${side}`}
            label={`Start ${side} timer`}
            onPress={() => run(side).then(open)}
          />
        ))}
      </Line>
    </Column>
  );
};

export default StartTimer;
