import { StyleSheet, View } from 'react-native';
import { SPACE, WIDEST } from '../constants/tokens.js';

/** Children one under another. `gap` names a step of SPACE, and `grow` takes the room there is. */
export const Column = ({ gap, grow, centred, style, ...props }) => (
  <View {...props} style={[gaps[gap], grow && layout.grow, centred && layout.centred, style]} />
);

/** Children side by side. */
export const Line = ({ gap = 's', wrap, style, ...props }) => (
  <Column gap={gap} {...props} style={[layout.line, wrap && layout.wrap, style]} />
);

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([step, gap]) => [step, { gap }])),
);

export const layout = StyleSheet.create({
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  page: { width: '100%', maxWidth: WIDEST, alignSelf: 'center' },
});
