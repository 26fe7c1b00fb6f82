import { TextInput } from 'react-native';
import { TARGET, TYPE } from '../../constants/tokens.js';
import { makeStyles, useColours } from '../../context/ThemeContext.js';
import Text from '../Text.js';
import Labelled from './Labelled.js';
import Stepper from './Stepper.js';
import { useTypedNumber } from './useTypedNumber.js';

/** A number that is stepped with a thumb, or typed. `hint` follows the label. */
const NumberStepper = ({ label, hint, unit, step, error, onStep, ...number }) => (
  <Labelled label={hint ? `${label}, ${hint}` : label} error={error}>
    <Stepper step={step} names={[`${label} down`, `${label} up`]} onStep={onStep}>
      <TextInput
        aria-label={`${label} in ${unit}`}
        placeholder="–"
        placeholderTextColor={useColours().muted}
        maxFontSizeMultiplier={1.2}
        {...useTypedNumber(number)}
        style={useStyles().input}
      />
      <Text colour="muted" tight>
        {unit}
      </Text>
    </Stepper>
  </Labelled>
);

const useStyles = makeStyles((colours) => ({
  input: {
    width: 96,
    minHeight: TARGET,
    padding: 0,
    borderBottomWidth: 1,
    borderColor: colours.outline,
    color: colours.text,
    fontFamily: TYPE.figure.fontFamily,
    fontSize: TYPE.figure.fontSize,
    textAlign: 'center',
  },
}));

export default NumberStepper;
