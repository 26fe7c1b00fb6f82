import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../constants/tokens.js';
import { makeStyles } from '../context/ThemeContext.js';
import IconButton from './IconButton.js';
import IconDisc from './IconDisc.js';
import { Column, Line, layout } from './Layout.js';
import Scroller from './Scroller.js';
import Text from './Text.js';

/** The frame of a bottom sheet. It rides on the keyboard, so its `footer` is never covered. */
const Sheet = ({ title, subtitle, icon, colour, footer, children }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const handleClose = () => navigation.goBack();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.stage}>
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={handleClose} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[
          layout.page,
          styles.sheet,
          { marginTop: top + SPACE.l, paddingBottom: bottom + SPACE.m },
        ]}
      >
        <Line gap="m" style={styles.header}>
          {icon && <IconDisc icon={icon} colour={colour} />}
          <Column grow>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {subtitle && (
              <Text variant="small" colour="muted" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </Column>
          <IconButton icon="close" label="Close" onPress={handleClose} />
        </Line>
        <Scroller contentStyle={styles.content}>{children}</Scroller>
        {footer && <View style={styles.content}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = makeStyles((colours) => ({
  stage: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colours.sheet,
  },
  header: { paddingLeft: SPACE.l, paddingRight: SPACE.xs, paddingTop: SPACE.m },
  content: { gap: SPACE.m, paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
}));

export default Sheet;
