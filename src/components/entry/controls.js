import { CHOICES, MEASURES } from '@cradlenote/core/entryFields.js';
import { otherSide } from '@cradlenote/core/timer.js';
import { bind } from '../../hooks/useRecordForm.js';
import Choice from '../form/Choice.js';
import DurationStepper from '../form/DurationStepper.js';
import NumberField from '../form/NumberField.js';
import EndControl from './EndControl.js';
import MeasureControl from './MeasureControl.js';
import MedicineControl from './MedicineControl.js';

const CHOICE_LABELS = {
  lastSide: 'Last side',
  stoolColour: 'Colour',
  stoolTexture: 'Texture',
  stoolAmount: 'Amount',
};

const SIDE_FIELDS = { left: 'sideLeftSec', right: 'sideRightSec' };

const ChoiceControl = ({ field, form }) => (
  <Choice optional label={CHOICE_LABELS[field]} options={CHOICES[field]} {...bind(form, field)} />
);

/** The side that is given its minutes last is taken to have come last. */
const SideControl = ({ field, form }) => {
  const { record } = form;
  const side = field === SIDE_FIELDS.left ? 'left' : 'right';
  const remaining = record[SIDE_FIELDS[otherSide(side)]] ? otherSide(side) : null;
  const withMinutes = record[field] ? record.lastSide : side;
  return (
    <DurationStepper
      label={CHOICES.lastSide[side]}
      unit="min"
      step={5}
      most={24 * 60}
      {...bind(form, field)}
      onChange={(seconds) =>
        form.change({ [field]: seconds, lastSide: seconds ? withMinutes : remaining })
      }
    />
  );
};

const DoseControl = ({ field, form }) => (
  <>
    <NumberField
      label="Dose"
      unit={CHOICES.doseUnit[form.record.doseUnit]}
      {...bind(form, field)}
    />
    <Choice optional bare label="Unit" options={CHOICES.doseUnit} {...bind(form, 'doseUnit')} />
  </>
);

const GapControl = ({ field, form }) => (
  <DurationStepper
    label="Minimum gap"
    hint="from the label or your doctor"
    unit="h"
    step={1}
    most={7 * 24}
    {...bind(form, field)}
  />
);

const each = (table, Control) =>
  Object.fromEntries(Object.keys(table).map((field) => [field, Control]));

/** The control of each field that a record type can name. Each takes `{ field, form }`. */
export const CONTROLS = {
  ...each(MEASURES, MeasureControl),
  ...each(CHOICE_LABELS, ChoiceControl),
  sideLeftSec: SideControl,
  sideRightSec: SideControl,
  endAt: EndControl,
  medicineName: MedicineControl,
  doseAmount: DoseControl,
  minGapMin: GapControl,
};
