import { formatAge, formatAgo } from '@cradlenote/core/format.js';
import { SECOND, toMs } from '@cradlenote/core/time.js';
import { describeTimer } from '@cradlenote/core/timer.js';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import Sheet from '../../components/Sheet.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useLog } from '../../hooks/useLog.js';
import { useNow, useToday } from '../../hooks/useNow.js';
import { changeSettings } from '../../store/settings.js';
import { timerOf } from '../../store/timer.js';

const BabyRow = ({ baby, onPress }) => {
  const now = useNow(SECOND);
  const isShown = useShownBaby().id === baby.id;
  const timer = useLog('state', timerOf(baby.id));
  const lastFeed = useLog('glance', { babyId: baby.id })?.lastFeed;
  const fed = lastFeed && `fed ${formatAgo(now - toMs(lastFeed.startAt))}`;
  const facts = [formatAge(baby.birthDate, useToday()), timer ? describeTimer(timer, now) : fed];
  return (
    <Row
      role="radio"
      aria-checked={isShown}
      icon="baby-face-outline"
      colour="accent"
      title={baby.name}
      detail={facts.filter(Boolean).join(' · ')}
      end={isShown && <Icon name="check" colour="primary" />}
      onPress={onPress}
    />
  );
};

const BabiesScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const show = (babyId) => {
    navigation.goBack();
    dispatch(changeSettings({ babyId }));
  };
  const footer = (
    <Button
      look="soft"
      icon="plus"
      title="Add or join another baby"
      onPress={() => navigation.replace('AddBaby')}
    />
  );
  return (
    <Sheet title="Babies" footer={footer}>
      <View role="radiogroup" aria-label="Babies">
        {useLog('babies')?.map((baby) => (
          <BabyRow key={baby.id} baby={baby} onPress={() => show(baby.id)} />
        ))}
      </View>
    </Sheet>
  );
};

export default BabiesScreen;
