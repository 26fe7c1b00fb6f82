import { ActivityIndicator } from 'react-native';
import { RADIUS, SPACE } from '../constants/tokens.js';
import { makeStyles, useColours } from '../context/ThemeContext.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** `look` is filled for a screen's main action, soft for others, and plain for a link. */
const Button = ({ title, icon, look = 'filled', colour, busy, grow, style, ...props }) => {
  const styles = useStyles();
  const colours = useColours();
  const usualInk = look === 'filled' ? 'onFill' : (colour ?? 'link');
  const ink = props.disabled ? 'outline' : usualInk;
  const fill = look === 'filled' && { backgroundColor: colours[colour ?? 'primary'] };
  return (
    <Touchable
      aria-busy={busy}
      {...props}
      style={[
        styles.button,
        styles[look],
        fill,
        grow && styles.grow,
        props.disabled && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colours[ink]} />}
      {icon && !busy && <Icon name={icon} colour={ink} size={20} />}
      <Text variant="strong" colour={ink} centred style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
};

const useStyles = makeStyles((colours) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  filled: { minHeight: 52 },
  soft: { backgroundColor: colours.inset, borderWidth: 1, borderColor: colours.divider },
  disabled: { opacity: 1, backgroundColor: colours.track },
  grow: { flexGrow: 1, flexShrink: 1 },
  title: { flexShrink: 1 },
}));

export default Button;
