import { Text as NativeText } from 'react-native';
import { TYPE } from '../constants/tokens.js';
import { makeStyles } from '../context/ThemeContext.js';

/** `variant` names a step of the type scale, and `colour` a role. A `tight` one has little room. */
const Text = ({ variant = 'body', colour = 'text', centred, tight, style, ...props }) => {
  const styles = useStyles();
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={tight ? 1.2 : 2}
      {...(tight && { numberOfLines: 1, adjustsFontSizeToFit: true })}
      {...props}
      style={[styles[variant], inks[colour], centred && styles.centred, style]}
    />
  );
};

const useStyles = makeStyles(() => ({ ...TYPE, centred: { textAlign: 'center' } }));

const useInks = makeStyles(({ wash, ...roles }) =>
  Object.fromEntries(Object.entries(roles).map(([role, color]) => [role, { color }])),
);

export default Text;
