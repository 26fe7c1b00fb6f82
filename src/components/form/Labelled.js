import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import Icon from '../Icon.js';
import { Column, Line, layout } from '../Layout.js';
import Text from '../Text.js';

/** A control with its label above and its error below. */
const Labelled = ({ label, error, grow, children }) => {
  useAnnouncement(error);
  return (
    <Column gap="xs" grow={grow}>
      <Text variant="small" colour="muted">
        {label}
      </Text>
      {children}
      {error && (
        <Line gap="xs">
          <Icon name="alert-circle" colour="health" size={16} />
          <Text role="alert" variant="small" colour="health" style={layout.grow}>
            {error}
          </Text>
        </Line>
      )}
    </Column>
  );
};

export default Labelled;
