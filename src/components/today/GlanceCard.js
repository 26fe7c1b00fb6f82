import { glanceFacts } from '@cradlenote/core/glance.js';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACE } from '../../constants/tokens.js';
import { useContentWidth } from '../../hooks/useContentWidth.js';
import { useFormat } from '../../hooks/useFormat.js';
import Card from '../Card.js';
import { Column } from '../Layout.js';
import Text from '../Text.js';

const NARROW = 310;

const GlanceCard = ({ glance, now }) => {
  const intervalMin = useSelector((state) => state.settings.reminderIntervalMin);
  const facts = glanceFacts({ ...glance, intervalMin, format: useFormat(), now });
  const variant = useContentWidth() < NARROW ? 'label' : 'strong';
  return (
    <Card testID="glance" style={styles.card}>
      {facts.map(({ label, value, isUrgent }) => (
        <Column key={label} accessible>
          <Text variant="caption" colour={isUrgent ? 'health' : 'muted'}>
            {label}
          </Text>
          <Text variant={variant} colour={isUrgent ? 'health' : 'text'}>
            {value}
          </Text>
        </Column>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACE.xs,
    paddingVertical: SPACE.s,
  },
});

export default GlanceCard;
