import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import { useFormat } from '../../hooks/useFormat.js';

/** Uses the imperative API: the library's component reopens its dialog on every parent render. */
const AndroidPicker = ({ mode, value, onPick, onCancel }) => {
  const { hour12 } = useFormat();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: !hour12,
      onValueChange: (event, date) => onPick(date),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
};

const IosPicker = ({ mode, value, onPick, onCancel }) => {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <ConfirmDialog
      title={`Pick a ${mode}`}
      yes="OK"
      colour="primary"
      onAnswer={(isConfirmed) => (isConfirmed ? onPick(selectedDate) : onCancel())}
    >
      <NativePicker
        display="spinner"
        mode={mode}
        value={selectedDate}
        style={{ alignSelf: 'center' }}
        onValueChange={(event, date) => setSelectedDate(date)}
      />
    </ConfirmDialog>
  );
};

export default Platform.OS === 'ios' ? IosPicker : AndroidPicker;
