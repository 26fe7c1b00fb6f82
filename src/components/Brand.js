import { Image } from 'react-native';
import mark from '../../assets/splash.png';
import { SPACE } from '../constants/tokens.js';
import { Column } from './Layout.js';
import Text from './Text.js';

const Brand = ({ line = 'One baby log for two tired parents' }) => (
  <Column centred gap="xs" style={{ paddingVertical: SPACE.s }}>
    <Image aria-hidden source={mark} style={{ width: 88, height: 88 }} />
    <Text variant="figure">Cradlenote</Text>
    <Text colour="muted" centred>
      {line}
    </Text>
  </Column>
);

export default Brand;
