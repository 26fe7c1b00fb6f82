import { QUANTITIES } from '@cradlenote/core/units.js';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/Card.js';
import Choice from '../../components/form/Choice.js';
import { Column, Line, layout } from '../../components/Layout.js';
import LinkRow from '../../components/LinkRow.js';
import Screen from '../../components/Screen.js';
import ReminderCard from '../../components/settings/ReminderCard.js';
import SignOutButton from '../../components/settings/SignOutButton.js';
import WidgetCard from '../../components/settings/WidgetCard.js';
import Text from '../../components/Text.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useMembers } from '../../hooks/useMembers.js';
import { selectUser } from '../../store/session.js';
import { changeSettings, selectSettings } from '../../store/settings.js';

const THEMES = { light: 'Light', dark: 'Dark', system: 'System' };

const symbolsOf = (units) =>
  Object.fromEntries(Object.entries(units).map(([key, { symbol }]) => [key, symbol]));

const SettingsScreen = () => {
  const dispatch = useDispatch();
  const { theme, units } = useSelector(selectSettings);
  const { members } = useMembers();
  const change = (changes) => dispatch(changeSettings(changes));
  const sharedBy =
    members.length > 1
      ? members.map(({ displayName }) => displayName).join(' and ')
      : 'Invite your partner';

  return (
    <Screen title="Settings">
      <Card list>
        <LinkRow
          to="BabyProfile"
          icon="baby-face-outline"
          colour="accent"
          title="Baby profile"
          detail={useShownBaby().name}
        />
        <LinkRow to="Sharing" icon="account-multiple-outline" title="Sharing" detail={sharedBy} />
      </Card>
      <ReminderCard />
      <Card title="On this phone">
        <Choice
          label="Theme"
          options={THEMES}
          value={theme}
          onChange={(next) => change({ theme: next })}
        />
        {Object.entries(QUANTITIES).map(([quantity, { label, units: choices }]) => (
          <Line key={quantity}>
            <Text style={layout.grow}>{label}</Text>
            <Column grow>
              <Choice
                bare
                label={label}
                options={symbolsOf(choices)}
                value={units[quantity]}
                onChange={(unit) => change({ units: { ...units, [quantity]: unit } })}
              />
            </Column>
          </Line>
        ))}
        <LinkRow
          to="RecordTypes"
          icon="view-grid-outline"
          title="Record types"
          detail="Show, hide and reorder the buttons"
        />
      </Card>
      <WidgetCard />
      <Card list>
        <LinkRow
          to="Import"
          icon="import"
          colour="care"
          title="Import"
          detail="Bring your history from another app"
        />
        <LinkRow
          to="Export"
          icon="export"
          colour="care"
          title="Export"
          detail="A spreadsheet, or the whole log"
        />
        <LinkRow
          to="Account"
          icon="account-outline"
          title="Account"
          detail={useSelector(selectUser).email}
        />
        <LinkRow to="Privacy" icon="shield-lock-outline" colour="sleep" title="Privacy" />
        <LinkRow to="About" icon="information-outline" colour="sleep" title="About" />
      </Card>
      <SignOutButton />
    </Screen>
  );
};

export default SettingsScreen;
