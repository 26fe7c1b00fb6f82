import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useLog } from '../../hooks/useLog.js';
import Text from '../Text.js';

const LastSide = () => {
  const side = useLog('glance', { babyId: useShownBaby().id })?.latest.nursing?.lastSide;
  return (
    side && <Text variant="small" colour="muted" centred>{`Last feed ended on the ${side}`}</Text>
  );
};

export default LastSide;
