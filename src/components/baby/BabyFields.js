import { BIRTH_MEASURES, SEXES } from '@cradlenote/core/validation/baby.js';
import { bind, bindText } from '../../hooks/useRecordForm.js';
import Card from '../Card.js';
import Choice from '../form/Choice.js';
import MeasureField from '../form/MeasureField.js';
import { DateField } from '../form/PickedField.js';
import TextField from '../form/TextField.js';

const BabyFields = ({ form }) => (
  <>
    <Card>
      <TextField label="Name" autoCapitalize="words" {...bindText(form, 'name')} />
      <DateField label="Birth date" {...bind(form, 'birthDate')} />
      <Choice label="Sex" options={SEXES} {...bind(form, 'sex')} />
    </Card>
    <Card title="Optional, for the growth curve">
      {Object.entries(BIRTH_MEASURES).map(([field, measure]) => (
        <MeasureField key={field} measure={measure} {...bind(form, field)} />
      ))}
      <DateField optional label="Due date, if born early" {...bind(form, 'dueDate')} />
    </Card>
  </>
);

export default BabyFields;
