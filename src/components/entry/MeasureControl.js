import { MEASURES, isFever } from '@cradlenote/core/entryFields.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useLog } from '../../hooks/useLog.js';
import { bind } from '../../hooks/useRecordForm.js';
import MeasureField from '../form/MeasureField.js';
import { Line } from '../Layout.js';
import Tag from '../Tag.js';

// A measurement starts empty. These are only where its stepper first lands, with none before it.
const FIRST_STEP = { amountMl: 100, tempC: 37, weightKg: 4, heightCm: 55, headCm: 37 };

const MeasureControl = ({ field, form }) => {
  const format = useFormat();
  const { babyId, type, [field]: value } = form.record;
  const last = useLog('entriesOfType', { babyId, type, limit: 1 })?.[0]?.[field];
  const measure = MEASURES[field];
  const bound = bind(form, field);
  const lastTime = () =>
    value === last ? 'same as last time' : `last time ${format.amount(measure.quantity, last)}`;

  return (
    <>
      <MeasureField
        measure={measure}
        stepFrom={last ?? FIRST_STEP[field]}
        hint={form.isNew && last && lastTime()}
        {...bound}
      />
      {field === 'tempC' && !bound.error && isFever(value) && (
        <Line centred>
          <Tag text="Fever" colour="health" />
        </Line>
      )}
    </>
  );
};

export default MeasureControl;
