import { RADIUS, SPACE } from '../constants/tokens.js';
import { useColours } from '../context/ThemeContext.js';
import Text from './Text.js';

const SHAPE = {
  paddingHorizontal: SPACE.s,
  paddingVertical: 2,
  borderRadius: RADIUS.control,
  overflow: 'hidden',
};

const Tag = ({ text, colour = 'primary' }) => (
  <Text variant="tag" colour="onFill" style={[SHAPE, { backgroundColor: useColours()[colour] }]}>
    {text}
  </Text>
);

export default Tag;
