import { RADIUS } from '../../constants/tokens.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { feelStep } from '../../utils/haptics.js';
import { Line } from '../Layout.js';
import Text from '../Text.js';
import Touchable from '../Touchable.js';

/** Two large buttons around a value. `names` are theirs, and `onStep` is given −1 or 1. */
const Stepper = ({ step, names, onStep, children }) => {
  const styles = useStyles();
  const button = (direction, sign, name) => (
    <Touchable
      label={name}
      style={styles.button}
      onPress={() => {
        feelStep();
        onStep(direction);
      }}
    >
      <Text variant="heading" colour="link" centred tight>{`${sign}${step}`}</Text>
    </Touchable>
  );
  return (
    <Line>
      {button(-1, '−', names[0])}
      <Line grow centred gap="xs">
        {children}
      </Line>
      {button(1, '+', names[1])}
    </Line>
  );
};

const useStyles = makeStyles((colours) => ({
  button: {
    width: '21%',
    minHeight: 56,
    borderRadius: RADIUS.control,
    backgroundColor: colours.track,
  },
}));

export default Stepper;
