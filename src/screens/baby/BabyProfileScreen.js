import { useDispatch } from 'react-redux';
import BabyFields from '../../components/baby/BabyFields.js';
import SaveBar from '../../components/form/SaveBar.js';
import Screen from '../../components/Screen.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useToday } from '../../hooks/useNow.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { deleteBaby } from '../../store/online.js';
import { saveRecords } from '../../store/records.js';

const BabyProfileScreen = () => {
  const dispatch = useDispatch();
  const baby = useShownBaby();
  const form = useRecordForm('baby', baby, { context: { today: useToday() } });
  const leave = useLeaveGuard(form.changed.length > 0);
  const deletion = useMembers().isOwner && {
    title: `Delete ${baby.name}'s whole log?`,
    text: "Every entry, diary day and photo goes, from your partner's phone too. This cannot be undone. To keep a copy, export it from Settings first.",
  };

  const footer = (
    <SaveBar
      isValid={form.isValid}
      deletion={deletion}
      onSave={() => dispatch(saveRecords('baby', [form.patch])).then(leave)}
      onDelete={() => dispatch(deleteBaby(baby.id))}
    />
  );
  return (
    <Screen title="Baby profile" footer={footer}>
      <BabyFields form={form} />
    </Screen>
  );
};

export default BabyProfileScreen;
