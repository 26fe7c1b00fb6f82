import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../constants/tokens.js';

/** Anything that is tapped: large enough for a thumb, and dimmed under it. */
const Touchable = ({ label, role = 'button', disabled, style, onPress, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    {...props}
    style={({ pressed }) => [
      styles.target,
      disabled && styles.disabled,
      style,
      pressed && styles.pressed,
    ]}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center', userSelect: 'none' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
