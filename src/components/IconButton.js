import { RADIUS } from '../constants/tokens.js';
import { makeStyles } from '../context/ThemeContext.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const IconButton = ({ icon, colour, onDisc, style, ...props }) => {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, onDisc && styles.disc, style]}>
      <Icon name={icon} colour={colour} />
    </Touchable>
  );
};

const useStyles = makeStyles((colours) => ({
  button: { alignItems: 'center' },
  disc: { borderRadius: RADIUS.round, backgroundColor: colours.card },
}));

export default IconButton;
