import Icon from './Icon.js';
import Row from './Row.js';

const CheckRow = ({ checked, ...row }) => (
  <Row
    role="checkbox"
    aria-checked={checked}
    start={
      <Icon
        name={checked ? 'check-circle' : 'circle-outline'}
        colour={checked ? 'care' : 'outline'}
      />
    }
    end={false}
    {...row}
  />
);

export default CheckRow;
