import TextField from './TextField.js';
import { useTypedNumber } from './useTypedNumber.js';

const NumberField = ({ value, onChange, toText, toValue, ...field }) => (
  <TextField {...field} {...useTypedNumber({ value, onChange, toText, toValue })} />
);

export default NumberField;
