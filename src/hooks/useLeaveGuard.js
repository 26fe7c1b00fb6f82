import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../context/ConfirmContext.js';

const QUESTION = { title: 'Discard your changes?', yes: 'Discard', no: 'Keep editing' };

/** Asks before a screen with unsaved work is left. Gives `leave()`, which does not ask. */
export const useLeaveGuard = (hasWork, onDiscard) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isDone = useRef(false);

  usePreventRemove(hasWork, async ({ data }) => {
    if (!isDone.current) {
      if (!(await confirm(QUESTION))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    if (isDone.current) return;
    isDone.current = true;
    navigation.goBack();
  };
};
