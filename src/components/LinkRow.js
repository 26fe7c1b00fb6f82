import { useNavigation } from '@react-navigation/native';
import Row from './Row.js';

/** A row that leads `to` a route. */
const LinkRow = ({ to, params, ...row }) => {
  const navigation = useNavigation();
  return <Row {...row} onPress={() => navigation.navigate(to, params)} />;
};

export default LinkRow;
