import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../constants/tokens.js';
import IconButton from './IconButton.js';
import { Column, Line, layout } from './Layout.js';
import Scroller from './Scroller.js';
import Text from './Text.js';
import Toast from './Toast.js';
import Wash from './Wash.js';

const Heading = ({ title, subtitle }) => (
  <Column grow>
    <Text role="heading" variant="title" numberOfLines={2}>
      {title}
    </Text>
    {subtitle && (
      <Text variant="small" colour="muted" numberOfLines={1}>
        {subtitle}
      </Text>
    )}
  </Column>
);

/**
 * The frame of a screen: the wash, a header, a scrolling column of cards and a `footer` under the
 * thumb. A `dock` runs edge to edge below that. With `fixed`, the content does its own scrolling.
 */
const Screen = ({ title, subtitle, heading, action, footer, dock, fixed, isFirst, children }) => {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const isTab = navigation.getState().type === 'tab';
  return (
    <Wash>
      <KeyboardAvoidingView behavior="padding" style={layout.grow}>
        <Column grow style={[layout.page, !isTab && { marginBottom: bottom }]}>
          <Line gap="m" style={styles.header}>
            {!isTab && !isFirst && (
              <IconButton onDisc icon="arrow-left" label="Back" onPress={navigation.goBack} />
            )}
            {heading ?? <Heading title={title} subtitle={subtitle} />}
            {action}
          </Line>
          <View style={layout.grow}>
            {fixed ? children : <Scroller contentStyle={cardColumn}>{children}</Scroller>}
            <Toast />
          </View>
          {footer && <View style={styles.footer}>{footer}</View>}
          {dock}
        </Column>
      </KeyboardAvoidingView>
    </Wash>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs },
  cards: { gap: SPACE.m, paddingHorizontal: SPACE.l, paddingBottom: SPACE.l },
  footer: { gap: SPACE.s, paddingHorizontal: SPACE.l, paddingTop: SPACE.s, paddingBottom: SPACE.m },
});

export const cardColumn = styles.cards;

export default Screen;
