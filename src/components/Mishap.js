import { SPACE } from '../constants/tokens.js';
import Button from './Button.js';
import { Column, layout } from './Layout.js';
import Prompt from './Prompt.js';
import Wash from './Wash.js';

/** Stands in the place of a screen that could not be drawn. */
const Mishap = ({ text, onRetry, onBack }) => (
  <Wash>
    <Column grow style={[layout.page, { justifyContent: 'center', padding: SPACE.l }]}>
      <Prompt icon="emoticon-confused-outline" text={text}>
        <Button title="Try again" onPress={onRetry} />
        {onBack && <Button look="soft" title="Go back" onPress={onBack} />}
      </Prompt>
    </Column>
  </Wash>
);

export default Mishap;
