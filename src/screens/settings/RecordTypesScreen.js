import { RECORD_TYPES } from '@cradlenote/core/recordTypes.js';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/Card.js';
import CheckRow from '../../components/CheckRow.js';
import IconButton from '../../components/IconButton.js';
import { Column, Line } from '../../components/Layout.js';
import Notice from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import { changeSettings, selectSettings } from '../../store/settings.js';

const RecordTypesScreen = () => {
  const dispatch = useDispatch();
  const { typeOrder, visibleTypes } = useSelector(selectSettings);
  const without = (types, type) => types.filter((other) => other !== type);

  const toggle = (type) => {
    const next = visibleTypes.includes(type)
      ? without(visibleTypes, type)
      : [...visibleTypes, type];
    if (next.length > 0) dispatch(changeSettings({ visibleTypes: next }));
  };

  const move = (type, place) => {
    const others = without(typeOrder, type);
    dispatch(
      changeSettings({ typeOrder: [...others.slice(0, place), type, ...others.slice(place)] }),
    );
  };

  return (
    <Screen title="Record types">
      <Notice text="Ticked types are the buttons on Today, in this order. Hiding one keeps its entries." />
      <Card list>
        {typeOrder.map((type, index) => {
          const { label } = RECORD_TYPES[type];
          return (
            <Line key={type} gap={null}>
              <Column grow>
                <CheckRow
                  title={label}
                  checked={visibleTypes.includes(type)}
                  onPress={() => toggle(type)}
                />
              </Column>
              <IconButton
                icon="arrow-up"
                label={`Move ${label} up`}
                disabled={index === 0}
                onPress={() => move(type, index - 1)}
              />
              <IconButton
                icon="arrow-collapse-up"
                label={`Move ${label} to the top`}
                disabled={index === 0}
                onPress={() => move(type, 0)}
              />
            </Line>
          );
        })}
      </Card>
    </Screen>
  );
};

export default RecordTypesScreen;
