import { FIGURES } from '@cradlenote/core/weekly/figures.js';
import { RADIUS, SPACE } from '../../constants/tokens.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { useFormat } from '../../hooks/useFormat.js';
import { Column, Line } from '../Layout.js';
import Text from '../Text.js';

const SHOWN = { nursing: 'nursingSec', milk: 'milkMl', sleep: 'sleepMs', poop: 'poop', pee: 'pee' };

const Totals = ({ totals }) => {
  const styles = useStyles();
  const { units } = useFormat();
  return (
    <Line gap="xs" wrap>
      {Object.entries(SHOWN).map(([name, total]) => {
        const { label, colour, number, unit } = FIGURES[name];
        return (
          <Column key={name} centred style={styles.total}>
            <Text testID={`total-${name}`} variant="heading" colour={colour}>
              {number(totals[total], units)}
              <Text variant="caption" colour={colour}>
                {unit(units) && ` ${unit(units)}`}
              </Text>
            </Text>
            <Text variant="caption" colour="muted">
              {label}
            </Text>
          </Column>
        );
      })}
    </Line>
  );
};

const useStyles = makeStyles((colours) => ({
  total: {
    flexGrow: 1,
    minWidth: 32,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colours.inset,
  },
}));

export default Totals;
