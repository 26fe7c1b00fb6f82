import { RECORD_TYPES } from '@cradlenote/core/recordTypes.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { RADIUS, SPACE, WIDEST } from '../../constants/tokens.js';
import { useColours } from '../../context/ThemeContext.js';
import { selectSettings } from '../../store/settings.js';
import Icon from '../Icon.js';
import Text from '../Text.js';
import Touchable from '../Touchable.js';

const GAP = 6;
const NARROWEST_TILE = 64;
const ROWS_WHEN_FOLDED = 2;

const Tile = ({ icon, text, fill, ink = 'onFill', width, ...touchable }) => (
  <Touchable {...touchable} style={[styles.tile, { width, backgroundColor: useColours()[fill] }]}>
    <Icon name={icon} colour={ink} />
    <Text variant="tag" colour={ink} tight>
      {text}
    </Text>
  </Touchable>
);

/** Two rows of the first record types. More unfolds the rest, and stays under the thumb. */
const RecordGrid = ({ onLongPress }) => {
  const navigation = useNavigation();
  const { typeOrder, visibleTypes } = useSelector(selectSettings);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const room = Math.min(useWindowDimensions().width, WIDEST) - 2 * SPACE.m + GAP;
  const columns = Math.floor(room / (NARROWEST_TILE + GAP));
  const width = Math.floor(room / columns) - GAP;
  const types = typeOrder.filter((type) => visibleTypes.includes(type));
  const places = columns * ROWS_WHEN_FOLDED;
  const folds = types.length > places;

  const choose = (act) => () => {
    setIsUnfolded(false);
    act();
  };

  return (
    <ScrollView contentContainerStyle={styles.grid} bounces={false}>
      {(folds && !isUnfolded ? types.slice(0, places - 1) : types).map((type) => {
        const { label, short, icon, colour, instant } = RECORD_TYPES[type];
        return (
          <Tile
            key={type}
            label={`Log ${label}`}
            accessibilityHint={instant ? 'Hold to log it now' : undefined}
            icon={icon}
            text={short}
            fill={colour}
            width={width}
            onPress={choose(() => navigation.navigate('Entry', { type }))}
            onLongPress={choose(() => onLongPress(type))}
          />
        );
      })}
      {folds && (
        <Tile
          label={isUnfolded ? 'Fewer record types' : 'More record types'}
          icon={isUnfolded ? 'chevron-down' : 'dots-horizontal'}
          text={isUnfolded ? 'Fewer' : 'More'}
          fill="track"
          ink="text"
          width={width}
          onPress={() => setIsUnfolded(!isUnfolded)}
        />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: { minHeight: 60, alignItems: 'center', gap: 2, borderRadius: RADIUS.control },
});

export default RecordGrid;
