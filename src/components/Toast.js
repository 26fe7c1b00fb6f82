import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { RADIUS, SHADOW, SPACE, TARGET } from '../constants/tokens.js';
import { makeStyles } from '../context/ThemeContext.js';
import { useAttempt } from '../hooks/useAction.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { saveRecords } from '../store/records.js';
import { showToast } from '../store/view.js';
import Button from './Button.js';
import { Line } from './Layout.js';
import Text from './Text.js';

const Toast = () => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const isFocused = useIsFocused();
  const toast = useSelector((state) => (isFocused ? state.view.toast : null));

  useAnnouncement(toast?.text);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => dispatch(showToast(null)), toast.until - Date.now());
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  const handleUndo = () => {
    dispatch(showToast(null));
    attempt(() => dispatch(saveRecords('entry', toast.undo)));
  };

  return (
    toast && (
      <Line role="status" style={styles.toast}>
        <Text variant="label" colour="onToast" style={styles.text}>
          {toast.text}
        </Text>
        {toast.undo && (
          <Button look="plain" colour="onToast" icon="undo" title="Undo" onPress={handleUndo} />
        )}
      </Line>
    )
  );
};

const useStyles = makeStyles((colours) => ({
  toast: {
    position: 'absolute',
    left: SPACE.l,
    right: SPACE.l,
    bottom: SPACE.s,
    minHeight: TARGET,
    borderRadius: RADIUS.control,
    backgroundColor: colours.toast,
    boxShadow: SHADOW,
    pointerEvents: 'box-none',
  },
  text: { flex: 1, paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
}));

export default Toast;
