import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useColours } from '../context/ThemeContext.js';

const Icon = ({ name, colour = 'text', size = 24 }) => (
  <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColours()[colour]} />
);

export default Icon;
