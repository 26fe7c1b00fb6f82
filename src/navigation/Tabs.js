import { View } from 'react-native';
import Icon from '../components/Icon.js';
import { Line, layout } from '../components/Layout.js';
import Text from '../components/Text.js';
import Touchable from '../components/Touchable.js';
import { RADIUS, SPACE } from '../constants/tokens.js';
import { makeStyles } from '../context/ThemeContext.js';

const Tabs = ({ state, descriptors, navigation, insets }) => {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Line role="tablist" gap={null} style={layout.page}>
        {state.routes.map(({ key, name }, index) => {
          const isActive = index === state.index;
          const colour = isActive ? 'accent' : 'muted';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isActive}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <View style={[styles.pill, isActive && styles.active]}>
                <Icon name={descriptors[key].options.icon} colour={colour} />
              </View>
              <Text variant={isActive ? 'tag' : 'caption'} colour={colour} tight>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </Line>
    </View>
  );
};

const useStyles = makeStyles((colours) => ({
  bar: { backgroundColor: colours.sheet },
  tab: { flex: 1, minHeight: 58, alignItems: 'center' },
  pill: {
    paddingHorizontal: SPACE.m,
    paddingVertical: 3,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  active: { backgroundColor: colours.tint },
}));

export default Tabs;
