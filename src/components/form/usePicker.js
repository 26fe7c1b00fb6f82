import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';

/** The device's own picker. `open(mode, moment, onPick)` shows it where `picker` is drawn. */
export const usePicker = () => {
  const { DateTimePicker } = useServices();
  const [asked, setAsked] = useState(null);
  const close = () => setAsked(null);

  return {
    open: (mode, moment, onPick) => {
      Keyboard.dismiss();
      setAsked({ mode, value: new Date(moment), onPick });
    },
    picker: asked && (
      <DateTimePicker
        mode={asked.mode}
        value={asked.value}
        onCancel={close}
        onPick={(picked) => {
          close();
          asked.onPick(picked.getTime());
        }}
      />
    ),
  };
};
