import { Dialog, Portal } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/tokens.js';
import { makeStyles } from '../context/ThemeContext.js';
import Button from './Button.js';
import { Column, Line } from './Layout.js';
import Text from './Text.js';

const ConfirmDialog = ({
  title,
  text,
  yes,
  no = 'Cancel',
  colour = 'health',
  children,
  onAnswer,
}) => {
  const styles = useStyles();
  return (
    <Portal>
      <Dialog visible onDismiss={() => onAnswer(false)} style={styles.dialog}>
        <Column role="alertdialog" aria-label={title} gap="m" style={styles.content}>
          <Text variant="heading">{title}</Text>
          {text && <Text colour="muted">{text}</Text>}
          {children}
          <Line wrap>
            <Button grow look="soft" title={no} onPress={() => onAnswer(false)} />
            <Button grow colour={colour} title={yes} onPress={() => onAnswer(true)} />
          </Line>
        </Column>
      </Dialog>
    </Portal>
  );
};

const useStyles = makeStyles((colours) => ({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    borderRadius: RADIUS.sheet,
    backgroundColor: colours.sheet,
  },
  content: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.xl },
}));

export default ConfirmDialog;
