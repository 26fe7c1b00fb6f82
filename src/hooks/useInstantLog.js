import { describeEntry } from '@cradlenote/core/describeEntry.js';
import { findCurrentSleeps } from '@cradlenote/core/glance.js';
import { instantEntry } from '@cradlenote/core/newEntry.js';
import { toInstant, toMs } from '@cradlenote/core/time.js';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useServices } from '../context/ServicesContext.js';
import { useShownBaby } from '../context/ShownBabyContext.js';
import { saveRecords } from '../store/records.js';
import { showDate, showToast } from '../store/view.js';
import { feelSaved } from '../utils/haptics.js';
import { newId } from '../utils/newId.js';
import { useAttempt } from './useAction.js';
import { useFormat } from './useFormat.js';

/** What one touch logs, without the sheet and with an Undo. */
export const useInstantLog = (glance) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const format = useFormat();
  const { clock } = useServices();
  const baby = useShownBaby();

  const save = (patches, text, undoing) =>
    attempt(async () => {
      await dispatch(saveRecords('entry', patches));
      feelSaved();
      dispatch(showDate(null));
      const undo = patches.map(({ id }) => ({ id, ...undoing }));
      dispatch(showToast({ text: `${baby.name}: ${text}`, undo }));
    });

  return {
    logNow: (type) => {
      const entry = instantEntry({ type, last: glance.latest[type], now: clock.now() });
      if (!entry) return navigation.navigate('Entry', { type });
      if (type === 'sleep' && findCurrentSleeps(glance, clock.now()).length > 0) {
        return dispatch(showToast({ text: `${baby.name} is already asleep` }));
      }
      const { title } = describeEntry(entry, format);
      return save([{ ...entry, id: newId(), babyId: baby.id }], title, { deleted: true });
    },

    /** Both parents may have logged the same nap, so it ends each of them. */
    wakeUp: () => {
      const ended = findCurrentSleeps(glance, clock.now()).map(({ id, startAt }) => ({
        id,
        endAt: toInstant(Math.max(clock.now(), toMs(startAt))),
      }));
      return save(ended, 'Awake', { endAt: null });
    },
  };
};
