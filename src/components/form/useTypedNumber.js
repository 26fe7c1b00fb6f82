import { parseTypedNumber } from '@cradlenote/core/numbers.js';
import { useState } from 'react';

/** A typed number: null for no text, and NaN, which no check accepts, for any other text. */
export const readTyped = (text) => (text.trim() ? (parseTypedNumber(text) ?? NaN) : null);

/** The props of a text input for a number. The text stays as typed until the value changes. */
export const useTypedNumber = ({ value, onChange, toText = String, toValue = Number }) => {
  const [typed, setTyped] = useState(null);
  const shown = value === null ? '' : toText(value);
  return {
    inputMode: 'decimal',
    selectTextOnFocus: true,
    value: typed && Object.is(typed.value, value) ? typed.text : shown,
    onChangeText: (text) => {
      const number = readTyped(text);
      const next = number === null ? null : toValue(number);
      setTyped({ text, value: next });
      onChange(next);
    },
  };
};
