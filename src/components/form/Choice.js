import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/tokens.js';
import { makeStyles } from '../../context/ThemeContext.js';
import Text from '../Text.js';
import Touchable from '../Touchable.js';
import Labelled from './Labelled.js';

/**
 * One of a few `options`, given as labels by value. In an `optional` one, a second tap clears the
 * choice. A `bare` one shows no label.
 */
const Choice = ({ label, options, value, optional, bare, error, onChange }) => {
  const styles = useStyles();
  const group = (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {Object.entries(options).map(([key, text]) => (
        <Touchable
          key={key}
          role="radio"
          aria-checked={key === value}
          style={[styles.option, key === value && styles.chosen]}
          onPress={() => onChange(optional && key === value ? null : key)}
        >
          <Text variant="label" colour={key === value ? 'onFill' : 'text'} centred>
            {text}
          </Text>
        </Touchable>
      ))}
    </View>
  );
  return bare ? (
    group
  ) : (
    <Labelled label={label} error={error}>
      {group}
    </Labelled>
  );
};

const useStyles = makeStyles((colours) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.inset,
  },
  chosen: { borderColor: colours.primary, backgroundColor: colours.primary },
}));

export default Choice;
