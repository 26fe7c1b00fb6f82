import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/tokens.js';
import Icon from './Icon.js';
import IconDisc from './IconDisc.js';
import { Column } from './Layout.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** A row of a list. With `onPress` it leads somewhere. `start` and `end` stand at its sides. */
const Row = ({ icon, colour, title, titleColour, detail, start, end, children, ...props }) => {
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame {...props} style={styles.row}>
      {start}
      {icon && <IconDisc icon={icon} colour={colour} />}
      <Column grow>
        <Text variant="strong" colour={titleColour}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" colour="muted" numberOfLines={props.onPress && 4}>
            {detail}
          </Text>
        )}
        {children}
      </Column>
      {end ?? (props.onPress && <Icon name="chevron-right" colour="muted" />)}
    </Frame>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: 56,
    paddingVertical: SPACE.s,
  },
});

export default Row;
