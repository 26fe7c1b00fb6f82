import { dateOf } from '@cradlenote/core/days.js';
import { estimateEnd } from '@cradlenote/core/newEntry.js';
import { useNavigation } from '@react-navigation/native';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useFormat } from '../../hooks/useFormat.js';
import Button from '../Button.js';
import IconDisc from '../IconDisc.js';
import { Line, layout } from '../Layout.js';
import Text from '../Text.js';

const SleepStrip = ({ sleep, wasLeftOpen, now, onWakeUp }) => {
  const navigation = useNavigation();
  const format = useFormat();
  const { name } = useShownBaby();
  const handleSetEnd = () =>
    navigation.navigate('Entry', { id: sleep.id, changes: { endAt: estimateEnd(sleep, now) } });

  return (
    <Line>
      <IconDisc icon="sleep" colour="sleep" />
      <Text variant={wasLeftOpen ? 'label' : 'strong'} style={layout.grow}>
        {wasLeftOpen
          ? `When did ${name} wake? A sleep is open since ${format.moment(sleep.startAt, dateOf(now))}`
          : `sleeping since ${format.time(sleep.startAt)}`}
      </Text>
      <Button
        colour="sleep"
        title={wasLeftOpen ? 'Set the end' : 'Wake up'}
        onPress={wasLeftOpen ? handleSetEnd : onWakeUp}
      />
    </Line>
  );
};

export default SleepStrip;
