import { diaryDayId, otherVersionsOf, versionKey } from '@cradlenote/core/diary.js';
import { formatAge, formatDayTitle } from '@cradlenote/core/format.js';
import { DIARY_LIMITS, checkWriting } from '@cradlenote/core/validation/diaryDay.js';
import { countCharacters } from '@cradlenote/core/validation/shapes.js';
import Card from '../../components/Card.js';
import AddPhotos from '../../components/diary/AddPhotos.js';
import OtherVersion from '../../components/diary/OtherVersion.js';
import PhotoStrip from '../../components/diary/PhotoStrip.js';
import SaveBar from '../../components/form/SaveBar.js';
import TextField from '../../components/form/TextField.js';
import Notice from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import Text from '../../components/Text.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useDiaryDraft } from '../../hooks/useDiaryDraft.js';
import { useLog } from '../../hooks/useLog.js';
import { useToday } from '../../hooks/useNow.js';
import { draftsOf } from '../../store/diary.js';

const DELETION = {
  title: 'Delete this day?',
  text: 'Its words and photos go from every phone that shares the log.',
};

const Editor = ({ baby, date, stored, keptDraft }) => {
  const { draft, change, save, remove } = useDiaryDraft(
    { babyId: baby.id, date },
    stored,
    keptDraft,
  );
  const { text, photoIds, seen } = draft;
  const { fields } = checkWriting(draft);
  const isValid = !fields && (Boolean(text.trim()) || photoIds.length > 0);
  const counts = [countCharacters(text), DIARY_LIMITS.characters].map((count) =>
    count.toLocaleString('en'),
  );
  // The stored day itself is among these if the partner saved it while this editor was open.
  const unseen = (stored ? [stored, ...otherVersionsOf(stored)] : []).filter(
    (version) => ![...seen, versionKey(draft)].includes(versionKey(version)),
  );

  const handleAdd = (id) =>
    change((last) => ({
      photoIds: [...last.photoIds, id],
      newPhotoIds: [...last.newPhotoIds, id],
    }));

  return (
    <Screen
      title={formatDayTitle(date, useToday())}
      subtitle={`${baby.name}, ${formatAge(baby.birthDate, date).toLowerCase()}`}
      footer={
        <SaveBar isValid={isValid} deletion={stored && DELETION} onSave={save} onDelete={remove} />
      }
    >
      <Card>
        <TextField
          label="What happened?"
          lines={7}
          value={text}
          error={fields?.text?.message}
          onChangeText={(next) => change(() => ({ text: next }))}
        />
        <Text variant="caption" colour="muted">{`${counts.join(' of ')} characters`}</Text>
        <PhotoStrip
          photoIds={photoIds}
          onRemove={(id) => change(() => ({ photoIds: photoIds.filter((other) => other !== id) }))}
        />
        {fields?.photoIds && (
          <Notice
            tone="error"
            text={`A day holds ${DIARY_LIMITS.photos} photos. Remove the rest.`}
          />
        )}
        <AddPhotos room={DIARY_LIMITS.photos - photoIds.length} onAdd={handleAdd} />
      </Card>
      {unseen.map((version) => (
        <OtherVersion
          key={versionKey(version)}
          version={version}
          draft={draft}
          onSettle={(changes) =>
            change(() => ({ ...changes, seen: [...seen, versionKey(version)] }))
          }
        />
      ))}
    </Screen>
  );
};

const DiaryEditorScreen = ({ route }) => {
  const { date } = route.params;
  const baby = useShownBaby();
  const day = useLog('record', { kind: 'diaryDay', id: diaryDayId(baby.id, date) });
  const drafts = useLog('state', draftsOf(baby.id));
  if (day === undefined || drafts === undefined) return null;
  return (
    <Editor
      key={date}
      baby={baby}
      date={date}
      stored={day?.deleted ? null : day}
      keptDraft={drafts?.[date]}
    />
  );
};

export default DiaryEditorScreen;
