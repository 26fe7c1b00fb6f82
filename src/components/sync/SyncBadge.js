import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { RADIUS, SPACE } from '../../constants/tokens.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { selectOutbox } from '../../store/outbox.js';
import Icon from '../Icon.js';
import { Line } from '../Layout.js';
import Text from '../Text.js';
import Touchable from '../Touchable.js';
import { describeSync } from './describeSync.js';

const SyncBadge = () => {
  const navigation = useNavigation();
  const { text, icon, colour } = describeSync(useSelector(selectOutbox));
  return (
    <Touchable
      testID="sync-badge"
      label={`Sync: ${text}`}
      onPress={() => navigation.navigate('Sync')}
    >
      <Line gap="xs" style={useStyles().badge}>
        <Icon name={icon} colour={colour} size={16} />
        <Text variant="tag" tight>
          {text}
        </Text>
      </Line>
    </Touchable>
  );
};

const useStyles = makeStyles((colours) => ({
  badge: {
    paddingHorizontal: SPACE.m,
    paddingVertical: 6,
    borderRadius: RADIUS.round,
    backgroundColor: colours.card,
  },
}));

export default SyncBadge;
