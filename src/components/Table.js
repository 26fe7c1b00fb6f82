import { StyleSheet } from 'react-native';
import { Column, Line } from './Layout.js';
import Text from './Text.js';

/** A few figures in columns. Each of the `rows` starts with its name. */
const Table = ({ head, rows }) => (
  <Column role="table" gap="xs">
    {[head, ...rows].map((row) => (
      <Line key={row[0]} role="row" gap="xs">
        {row.map((text, column) => (
          <Text
            key={head[column]}
            role={row === head ? 'columnheader' : 'cell'}
            variant={row === head ? 'caption' : ['small', 'label'][Math.sign(column)]}
            colour={row === head ? 'muted' : 'text'}
            style={column === 0 ? styles.name : styles.figure}
          >
            {text}
          </Text>
        ))}
      </Line>
    ))}
  </Column>
);

const styles = StyleSheet.create({ name: { flex: 1.3 }, figure: { flex: 1, textAlign: 'right' } });

export default Table;
