import { dateOf, startOfDate } from '@cradlenote/core/days.js';
import { formatFullDate } from '@cradlenote/core/format.js';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';
import { Line } from '../Layout.js';
import Text from '../Text.js';
import Touchable from '../Touchable.js';
import { useFieldStyles } from './fieldStyles.js';
import Labelled from './Labelled.js';
import { usePicker } from './usePicker.js';

const ICONS = { date: 'calendar', time: 'clock-outline' };

/** A field that shows `text` and opens the device's picker at `moment`, or at now. */
const PickedField = ({ label, mode, moment, text, error, onPick, onClear }) => {
  const styles = useFieldStyles();
  const { clock } = useServices();
  const { open, picker } = usePicker();
  const shown = text ?? `Choose a ${mode}`;
  return (
    <Labelled label={label} error={error}>
      <View style={[styles.box, error && styles.invalid]}>
        <Touchable
          label={`${label}: ${shown}`}
          style={styles.inside}
          onPress={() => open(mode, moment ?? clock.now(), onPick)}
        >
          <Line>
            <Icon name={ICONS[mode]} colour="muted" size={20} />
            <Text colour={text ? 'text' : 'muted'}>{shown}</Text>
          </Line>
        </Touchable>
        {text && onClear && (
          <IconButton icon="close" colour="muted" label={`Clear ${label}`} onPress={onClear} />
        )}
      </View>
      {picker}
    </Labelled>
  );
};

export const DateField = ({ value, optional, onChange, ...field }) => (
  <PickedField
    {...field}
    mode="date"
    moment={value && startOfDate(value)}
    text={value && formatFullDate(value)}
    onPick={(moment) => onChange(dateOf(moment))}
    onClear={optional && (() => onChange(null))}
  />
);

export default PickedField;
