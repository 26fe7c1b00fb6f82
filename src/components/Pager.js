import IconButton from './IconButton.js';
import { Column, Line, layout } from './Layout.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** Steps through days, weeks or months. `onStep` is given −1 or 1. */
const Pager = ({ title, unit, isFirst, isLast, onStep, onOpen }) => {
  const text = (
    <Text variant="strong" centred tight>
      {title}
    </Text>
  );
  return (
    <Line gap={null}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${unit}`}
        disabled={isFirst}
        onPress={() => onStep(-1)}
      />
      {onOpen ? (
        <Touchable label={`${title}, open the calendar`} style={layout.grow} onPress={onOpen}>
          {text}
        </Touchable>
      ) : (
        <Column grow>{text}</Column>
      )}
      <IconButton
        icon="chevron-right"
        label={`Next ${unit}`}
        disabled={isLast}
        onPress={() => onStep(1)}
      />
    </Line>
  );
};

export default Pager;
