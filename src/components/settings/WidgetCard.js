import { WIDGET_TYPES } from '@cradlenote/core/settings.js';
import { useDispatch, useSelector } from 'react-redux';
import { RADIUS, SPACE } from '../../constants/tokens.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { makeStyles, useColours } from '../../context/ThemeContext.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useLog } from '../../hooks/useLog.js';
import { useNow } from '../../hooks/useNow.js';
import { changeSettings, selectSettings } from '../../store/settings.js';
import { widgetSnapshot } from '../../widget/snapshot.js';
import Card from '../Card.js';
import Choice from '../form/Choice.js';
import { Column, Line } from '../Layout.js';
import Text from '../Text.js';

const Preview = ({ title, facts, buttons }) => {
  const styles = useStyles();
  const colours = useColours();
  const words = [
    ...facts.map(({ label, value }) => `${label} ${value}`),
    ...buttons.map(({ label }) => `${label} button`),
  ];
  return (
    <Column
      accessible
      role="img"
      aria-label={`Widget preview: ${words.join(', ')}`}
      gap="s"
      style={styles.widget}
    >
      <Text variant="label" tight>
        {title}
      </Text>
      <Line gap="xs">
        {facts.map(({ label, value, caption, colour }) => (
          <Column key={label} grow>
            <Text variant="caption" colour="muted" tight>
              {label}
            </Text>
            <Text variant="label" colour={colour} tight>
              {value}
            </Text>
            <Text variant="caption" colour="muted" tight>
              {caption}
            </Text>
          </Column>
        ))}
      </Line>
      <Line gap="xs">
        {buttons.map(({ label, colour }) => (
          <Column key={label} grow style={[styles.button, { backgroundColor: colours[colour] }]}>
            <Text variant="tag" colour="onFill" centred tight>{`+ ${label}`}</Text>
          </Column>
        ))}
      </Line>
    </Column>
  );
};

const WidgetCard = () => {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const baby = useShownBaby();
  const shown = { baby, settings, format: useFormat(), now: useNow() };
  const glance = useLog('glance', { babyId: baby.id });
  return (
    <Card title="Widget">
      <Choice
        label="Widget type"
        options={WIDGET_TYPES}
        value={settings.widgetType}
        onChange={(widgetType) => dispatch(changeSettings({ widgetType }))}
      />
      {glance && <Preview {...widgetSnapshot({ ...shown, ...glance })} />}
      <Text variant="small" colour="muted">
        To add it, hold a finger on your home screen and choose Cradlenote among the widgets.
      </Text>
    </Card>
  );
};

const useStyles = makeStyles((colours) => ({
  widget: {
    padding: SPACE.m,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.sheet,
  },
  button: { paddingVertical: SPACE.s, borderRadius: RADIUS.control },
}));

export default WidgetCard;
