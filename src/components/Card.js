import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { RADIUS, SHADOW, SPACE } from '../constants/tokens.js';
import { makeStyles } from '../context/ThemeContext.js';
import Text from './Text.js';

/** A white card. One that is a `list` rules a line between its rows. */
const Card = ({ title, list, children, style, ...props }) => {
  const styles = useStyles();
  const ruled = () =>
    Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <View style={styles.rule} />}
        {row}
      </Fragment>
    ));
  return (
    <View {...props} style={[styles.card, !list && styles.spaced, style]}>
      {title && (
        <Text role="heading" aria-level={2} variant="heading" style={list && styles.listTitle}>
          {title}
        </Text>
      )}
      {list ? ruled() : children}
    </View>
  );
};

const useStyles = makeStyles((colours) => ({
  card: {
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colours.cardEdge,
    backgroundColor: colours.card,
    boxShadow: SHADOW,
  },
  spaced: { paddingVertical: SPACE.m, gap: SPACE.m },
  listTitle: { paddingTop: SPACE.m, paddingBottom: SPACE.xs },
  rule: { height: 1, backgroundColor: colours.divider },
}));

export default Card;
