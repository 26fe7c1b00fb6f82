import { SPACE } from '../constants/tokens.js';
import Card from './Card.js';
import Icon from './Icon.js';
import { Column } from './Layout.js';
import Text from './Text.js';

/** A card that stands where there is nothing yet, and says what to do next. */
const Prompt = ({ icon, text, children }) => (
  <Card>
    <Column centred gap="s" style={{ paddingVertical: SPACE.s }}>
      <Icon name={icon} colour="accent" size={44} />
      <Text centred>{text}</Text>
    </Column>
    {children}
  </Card>
);

export default Prompt;
