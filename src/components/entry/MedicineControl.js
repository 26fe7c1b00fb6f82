import { formatDose } from '@cradlenote/core/describeEntry.js';
import { changeMedicine, findMedicineCode, suggestMedicines } from '@cradlenote/core/medicines.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useFormat } from '../../hooks/useFormat.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useToday } from '../../hooks/useNow.js';
import { bindText } from '../../hooks/useRecordForm.js';
import { searchMedicines } from '../../store/online.js';
import TextField from '../form/TextField.js';
import Row from '../Row.js';
import Text from '../Text.js';
import { useOtherDoses } from './useOtherDoses.js';

const PAUSE_MS = 80;
const MOST_SUGGESTIONS = 4;

/** What the server's list has for `typed`, or null if it cannot be asked. */
const useSearch = (typed) => {
  const dispatch = useDispatch();
  const [found, setFound] = useState([]);
  useEffect(() => {
    if (!typed) return undefined;
    let isCurrent = true;
    const show = (list) => isCurrent && setFound(Array.isArray(list) ? list : null);
    const timer = setTimeout(() => dispatch(searchMedicines(typed)).then(show, show), PAUSE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [dispatch, typed]);
  return typed ? found : [];
};

const MedicineControl = ({ field, form }) => {
  const format = useFormat();
  const today = useToday();
  const { nameOf } = useMembers();
  const doses = useOtherDoses(form.record);
  const [isChosen, setIsChosen] = useState(!form.isNew);
  const bound = bindText(form, field);
  const found = useSearch(isChosen || bound.error ? '' : bound.value);
  const suggestions = isChosen ? [] : suggestMedicines(bound.value, doses, found ?? []);

  const change = (medicine, wasPicked) => {
    setIsChosen(wasPicked);
    form.change(changeMedicine(form.record, medicine, doses));
    if (wasPicked) Keyboard.dismiss();
  };

  // A name that is typed in full gets its code without a tap on the suggestion.
  const matchedCode = form.record.medicineCode ? null : findMedicineCode(bound.value, found ?? []);
  const applyCode = useEffectEvent((medicineCode) =>
    form.change(changeMedicine(form.record, { medicineName: bound.value, medicineCode }, doses)),
  );
  useEffect(() => {
    if (matchedCode) applyCode(matchedCode);
  }, [matchedCode]);

  const lastGiven = (dose) =>
    [`Last at ${format.moment(dose.startAt, today)}`, formatDose(dose), nameOf(dose.createdBy)]
      .filter(Boolean)
      .join(' · ');

  return (
    <View>
      <TextField
        label="Name"
        placeholder="Search, or type any name"
        autoCorrect={false}
        {...bound}
        onChangeText={(text) => change({ medicineName: text.trim() ? text : null }, false)}
      />
      {suggestions.slice(0, MOST_SUGGESTIONS).map((medicine) => (
        <Row
          key={medicine.medicineName}
          icon={medicine.startAt ? 'history' : 'magnify'}
          title={medicine.medicineName}
          detail={medicine.startAt && lastGiven(medicine)}
          onPress={() => change(medicine, true)}
        />
      ))}
      {found === null && (
        <Text variant="small" colour="muted">
          Search needs a connection. The name is saved as you type it.
        </Text>
      )}
    </View>
  );
};

export default MedicineControl;
