import { round } from '@cradlenote/core/numbers.js';
import NumberStepper from './NumberStepper.js';

/** Seconds shown as minutes, or minutes as hours. Nothing is null. */
const DurationStepper = ({ value, step, most, error, onChange, ...stepper }) => {
  const toValue = (shown) => (shown === 0 ? null : Math.round(shown * 60));
  const handleStep = (direction) =>
    onChange(toValue(Math.max(0, Math.round((value || 0) / 60) + direction * step)));
  return (
    <NumberStepper
      {...stepper}
      value={value}
      step={step}
      error={error && `Enter 0 to ${most.toLocaleString('en')} ${stepper.unit}`}
      toText={(stored) => String(round(stored / 60, 1))}
      toValue={toValue}
      onChange={onChange}
      onStep={handleStep}
    />
  );
};

export default DurationStepper;
