import { RADIUS, SPACE } from '../constants/tokens.js';
import { makeStyles, useColours } from '../context/ThemeContext.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { explain } from '../utils/explain.js';
import Icon from './Icon.js';
import { Column, Line, layout } from './Layout.js';
import Text from './Text.js';

const TONES = {
  plain: { icon: 'information-outline', colour: 'muted' },
  warning: { icon: 'alert', colour: 'milk' },
  error: { icon: 'alert-circle', colour: 'health' },
};

/** A few words set apart, with any buttons as its children. */
const Notice = ({ text, tone = 'plain', icon = TONES[tone].icon, children }) => {
  const { colour } = TONES[tone];
  const isPlain = tone === 'plain';
  useAnnouncement(!isPlain && text);
  const borderColor = useColours()[isPlain ? 'inset' : colour];
  return (
    <Column gap="s" style={[useStyles().notice, { borderColor }]}>
      <Line>
        <Icon name={icon} colour={colour} size={20} />
        <Text variant="small" role={isPlain ? undefined : 'alert'} style={layout.grow}>
          {text}
        </Text>
      </Line>
      {children}
    </Column>
  );
};

export const Failure = ({ error, children }) =>
  error && (
    <Notice tone="error" text={explain(error)}>
      {children}
    </Notice>
  );

const useStyles = makeStyles((colours) => ({
  notice: {
    padding: SPACE.m,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    backgroundColor: colours.inset,
  },
}));

export default Notice;
