import { RECORD_TYPES } from '@cradlenote/core/recordTypes.js';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { showDate } from '../../store/view.js';
import Button from '../Button.js';
import { Line } from '../Layout.js';

/** Opens Quick Entry for now, from a screen other than Today. */
const LogButtons = ({ types }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const open = (type) => {
    dispatch(showDate(null));
    navigation.navigate('Entry', { type });
  };
  return (
    <Line>
      {types.map((type) => {
        const { label } = RECORD_TYPES[type];
        return (
          <Button
            key={type}
            grow
            icon="plus"
            title={label}
            label={`Add ${label}`}
            onPress={() => open(type)}
          />
        );
      })}
    </Line>
  );
};

export default LogButtons;
