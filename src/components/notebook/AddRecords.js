import { SORTS } from '@cradlenote/core/notebook/sorts.js';
import { useNavigation } from '@react-navigation/native';
import Button from '../Button.js';
import { Line, layout } from '../Layout.js';

/** A button for a new record of each of the `sorts`. */
const AddRecords = ({ sorts }) => {
  const navigation = useNavigation();
  return (
    <Line style={{ alignItems: 'stretch' }}>
      {sorts.map((sort) => (
        <Button
          key={sort}
          icon="plus"
          title={SORTS[sort].label}
          label={`Add ${SORTS[sort].label}`}
          style={layout.grow}
          onPress={() => navigation.navigate('NotebookRecord', { sort })}
        />
      ))}
    </Line>
  );
};

export default AddRecords;
