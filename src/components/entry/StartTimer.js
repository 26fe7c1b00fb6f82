import { useNavigation } from '@react-navigation/native';
import { useTimer } from '../../hooks/useTimer.js';
import Button from '../Button.js';
import { Column, Line } from '../Layout.js';
import LastSide from '../timer/LastSide.js';

const BUTTON_PROPS = { grow: true, colour: 'accent', icon: 'timer-outline' };

/** Starts the timer from the fields changed in `form`. `onClose` closes the sheet unprompted. */
const StartTimer = ({ form, onClose }) => {
  const navigation = useNavigation();
  const { timer, run } = useTimer();

  const handleStart = async (side) => {
    const draft = Object.fromEntries(form.changed.map((field) => [field, form.record[field]]));
    await run(side, draft);
    onClose();
    navigation.navigate('NursingTimer');
  };

  if (timer) {
    const handleResume = () => navigation.replace('NursingTimer');
    return <Button {...BUTTON_PROPS} title="Back to the timer" onPress={handleResume} />;
  }
  return (
    <Column gap="xs">
      <LastSide />
      <Line>
        {['left', 'right'].map((side) => (
          <Button
            key={side}
            {...BUTTON_PROPS}
            title={`Start ${side}`}
            label={`Start ${side} timer`}
            disabled={!form.isValid}
            onPress={() => handleStart(side)}
          />
        ))}
      </Line>
    </Column>
  );
};

export default StartTimer;
