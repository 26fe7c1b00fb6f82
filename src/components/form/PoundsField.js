import { fromPoundsAndOunces, toPoundsAndOunces } from '@cradlenote/core/units.js';
import { useState } from 'react';
import { Line } from '../Layout.js';
import Labelled from './Labelled.js';
import TextField from './TextField.js';
import { readTyped } from './useTypedNumber.js';

const PARTS = { pounds: { label: 'Pounds', unit: 'lb' }, ounces: { label: 'Ounces', unit: 'oz' } };

/** A baby's weight, as the scales of those who use pounds show it. */
const PoundsField = ({ label, value, error, onChange }) => {
  const [typed, setTyped] = useState(null);
  const shown = value ? toPoundsAndOunces(value) : { pounds: '', ounces: '' };
  const texts = typed && Object.is(typed.value, value) ? typed.texts : shown;

  const handleChange = (changed) => {
    const next = { ...texts, ...changed };
    const [pounds, ounces] = [next.pounds, next.ounces].map((text) => readTyped(String(text)));
    const kg =
      pounds === null && ounces === null ? null : fromPoundsAndOunces(pounds ?? 0, ounces ?? 0);
    setTyped({ texts: next, value: kg });
    onChange(kg);
  };

  return (
    <Labelled label={label} error={error}>
      <Line>
        {Object.entries(PARTS).map(([part, field]) => (
          <TextField
            key={part}
            grow
            {...field}
            inputMode="decimal"
            value={String(texts[part])}
            onChangeText={(text) => handleChange({ [part]: text })}
          />
        ))}
      </Line>
    </Labelled>
  );
};

export default PoundsField;
