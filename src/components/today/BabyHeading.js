import { formatAge } from '@cradlenote/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useToday } from '../../hooks/useNow.js';
import Icon from '../Icon.js';
import { Line, layout } from '../Layout.js';
import Text from '../Text.js';
import Touchable from '../Touchable.js';

const BabyHeading = () => {
  const navigation = useNavigation();
  const { name, birthDate } = useShownBaby();
  const age = formatAge(birthDate, useToday());
  return (
    <Touchable
      label={`${name}, ${age}, switch baby`}
      style={layout.grow}
      onPress={() => navigation.navigate('Babies')}
    >
      <Line gap="xs">
        <Text variant="title" numberOfLines={1} style={layout.shrink}>
          {name}
        </Text>
        <Icon name="chevron-down" />
      </Line>
      <Text variant="small" colour="muted" numberOfLines={1}>
        {age}
      </Text>
    </Touchable>
  );
};

export default BabyHeading;
