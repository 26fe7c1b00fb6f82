import { checkInviteCode } from '@cradlenote/core/validation/account.js';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import BabyFields from '../../components/baby/BabyFields.js';
import Card from '../../components/Card.js';
import Choice from '../../components/form/Choice.js';
import SaveBar from '../../components/form/SaveBar.js';
import Submit from '../../components/form/Submit.js';
import TextField from '../../components/form/TextField.js';
import IconButton from '../../components/IconButton.js';
import Screen from '../../components/Screen.js';
import SyncTrouble from '../../components/sync/SyncTrouble.js';
import Text from '../../components/Text.js';
import { useToday } from '../../hooks/useNow.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useServerForm } from '../../hooks/useServerForm.js';
import { joinWithCode } from '../../store/online.js';
import { saveRecords } from '../../store/records.js';
import { changeSettings } from '../../store/settings.js';
import { newId } from '../../utils/newId.js';

const WAYS = { create: 'New baby', join: 'Join with code' };

/** Showing the new baby closes this screen, since the navigator follows the shown baby. */
const BabySetupScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const [way, setWay] = useState('create');
  const [id] = useState(newId);
  const baby = useRecordForm('baby', { id }, { context: { today: useToday() } });
  const invite = useServerForm(checkInviteCode, { code: '' }, (code) =>
    dispatch(joinWithCode(code)),
  );
  const isFirst = route.name === 'BabySetup';

  const handleSave = async () => {
    await dispatch(saveRecords('baby', [baby.patch]));
    dispatch(changeSettings({ babyId: id }));
  };

  return (
    <Screen
      title={isFirst ? 'Your baby' : 'Another baby'}
      isFirst={isFirst}
      action={
        isFirst && (
          <IconButton
            onDisc
            icon="account-outline"
            label="Account"
            onPress={() => navigation.navigate('Account')}
          />
        )
      }
      footer={
        way === 'create' ? (
          <SaveBar isValid={baby.isValid} onSave={handleSave} />
        ) : (
          <Submit form={invite} title="Join" />
        )
      }
    >
      <SyncTrouble />
      <Choice bare label="How to begin" options={WAYS} value={way} onChange={setWay} />
      {way === 'create' ? (
        <BabyFields form={baby} />
      ) : (
        <Card>
          <Text>Your partner makes the code on their phone, under Settings and then Sharing.</Text>
          <TextField
            label="Invite code"
            autoCapitalize="characters"
            autoCorrect={false}
            {...invite.field('code')}
          />
        </Card>
      )}
    </Screen>
  );
};

export default BabySetupScreen;
