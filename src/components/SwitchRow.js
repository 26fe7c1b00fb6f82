import { Switch } from 'react-native-paper';
import Row from './Row.js';

/** The whole row toggles. A screen reader meets only the switch. */
const SwitchRow = ({ value, onChange, ...row }) => (
  <Row
    {...row}
    role="none"
    accessible={false}
    tabIndex={-1}
    onPress={() => onChange(!value)}
    end={<Switch aria-label={row.title} value={value} onValueChange={onChange} />}
  />
);

export default SwitchRow;
