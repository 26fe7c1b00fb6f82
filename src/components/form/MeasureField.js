import { MEASURES } from '@cradlenote/core/entryFields.js';
import { kilogramsMeant, rangeMessage, stepMeasure } from '@cradlenote/core/measureInput.js';
import { toShownText, toStored, unitOf } from '@cradlenote/core/units.js';
import { useFormat } from '../../hooks/useFormat.js';
import Button from '../Button.js';
import NumberField from './NumberField.js';
import NumberStepper from './NumberStepper.js';
import PoundsField from './PoundsField.js';

/** A stored measure in this device's unit. Given a value to `stepFrom`, it is a stepper. */
const MeasureField = ({ measure, value, stepFrom, hint, error, onChange }) => {
  const format = useFormat();
  const { units } = format;
  const { label, quantity } = measure;
  const { symbol, step } = unitOf(quantity, units);
  const field = { label, value, onChange, error: error && rangeMessage(measure, format) };
  if (symbol === 'lb' && measure.max <= MEASURES.weightKg.max) return <PoundsField {...field} />;

  const typed = {
    unit: symbol,
    toText: (stored) => toShownText(quantity, stored, units),
    toValue: (shown) => toStored(quantity, shown, units),
  };
  const handleStep = (direction) =>
    onChange(stepMeasure(measure, value || stepFrom, value ? direction : 0, units));
  const meant = kilogramsMeant(measure, value, units);
  return (
    <>
      {stepFrom ? (
        <NumberStepper {...field} {...typed} hint={hint} step={step} onStep={handleStep} />
      ) : (
        <NumberField {...field} {...typed} />
      )}
      {meant && (
        <Button
          look="soft"
          title={`Use ${format.amount(quantity, meant)}`}
          onPress={() => onChange(meant)}
        />
      )}
    </>
  );
};

export default MeasureField;
