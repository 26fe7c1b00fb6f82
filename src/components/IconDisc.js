import { View } from 'react-native';
import { RADIUS } from '../constants/tokens.js';
import { makeStyles } from '../context/ThemeContext.js';
import Icon from './Icon.js';

const IconDisc = ({ icon, colour = 'primary' }) => (
  <View style={useStyles().disc}>
    <Icon name={icon} colour={colour} size={22} />
  </View>
);

const useStyles = makeStyles((colours) => ({
  disc: {
    width: 38,
    height: 38,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.inset,
  },
}));

export default IconDisc;
