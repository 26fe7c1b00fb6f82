import { CHOICES } from '@cradlenote/core/entryFields.js';
import { formatStopwatch, isRunning } from '@cradlenote/core/timer.js';
import { useWindowDimensions } from 'react-native';
import { RADIUS, SPACE } from '../../constants/tokens.js';
import { makeStyles } from '../../context/ThemeContext.js';
import Text from '../Text.js';
import Touchable from '../Touchable.js';

const hintFor = (timer, side) => {
  if (isRunning(timer)) return timer.side === side ? 'Running' : 'Tap to switch';
  return timer?.side === side ? 'Paused' : 'Tap to start';
};

const SideButton = ({ side, timer, seconds, onPress }) => {
  const styles = useStyles();
  const minHeight = useWindowDimensions().height / 4.2;
  const isOn = isRunning(timer) && timer.side === side;
  const ink = { colour: isOn ? 'onFill' : 'text', tight: true };
  return (
    <Touchable style={[styles.side, isOn && styles.on, { minHeight }]} onPress={onPress}>
      <Text variant="heading" {...ink}>
        {CHOICES.lastSide[side]}
      </Text>
      <Text variant="figure" {...ink}>
        {formatStopwatch(seconds)}
      </Text>
      <Text variant="small" {...ink}>
        {hintFor(timer, side)}
      </Text>
    </Touchable>
  );
};

const useStyles = makeStyles((colours) => ({
  side: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colours.card,
  },
  on: { backgroundColor: colours.accent },
}));

export default SideButton;
