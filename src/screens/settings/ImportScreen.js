import { plural } from '@cradlenote/core/format.js';
import { useState } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button.js';
import Notice, { Failure } from '../../components/Notice.js';
import Prompt from '../../components/Prompt.js';
import Screen from '../../components/Screen.js';
import PastImports from '../../components/transfer/PastImports.js';
import SourcePicker from '../../components/transfer/SourcePicker.js';
import SourcePreview from '../../components/transfer/SourcePreview.js';
import ZoneCard from '../../components/transfer/ZoneCard.js';
import { useServices } from '../../context/ServicesContext.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useAction } from '../../hooks/useAction.js';
import { previewImport, startImport } from '../../store/transfer.js';
import { showToast } from '../../store/view.js';

const buttonFor = ({ readings, count }) => {
  const isAsking = readings.some(({ questions }) => questions.some(({ answer }) => !answer));
  if (isAsking) return { title: 'Answer the questions above', disabled: true };
  return count > 0
    ? { title: `Import ${plural(count, 'new record')}` }
    : { title: 'Nothing new to import', disabled: true };
};

const ImportScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const { locale } = useServices();
  const { id: babyId, name } = useShownBaby();
  const [preview, setPreview] = useState(null);
  const [progress, setProgress] = useState(0);
  const sources = preview?.outcomes.map(({ source }) => source);

  const reading = useAction(
    async (getSources, timeZone = preview?.target.timeZone ?? locale.timeZone()) => {
      const picked = await getSources();
      if (picked) setPreview(await dispatch(previewImport(picked, { babyId, timeZone })));
    },
  );

  const importing = useAction(async () => {
    const count = await dispatch(startImport(preview, setProgress));
    dispatch(showToast({ text: `Imported ${plural(count, 'record')}` }));
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Today' });
  });

  const handleAnswer = (answered, answer) =>
    reading.run(() =>
      sources.map((source) =>
        source === answered ? { ...source, answers: { ...source.answers, ...answer } } : source,
      ),
    );

  const footer = preview && (
    <>
      <Failure error={importing.error} />
      {importing.busy && (
        <View>
          <ProgressBar aria-label="Importing" progress={progress} />
        </View>
      )}
      <Button
        {...buttonFor(preview)}
        busy={reading.busy || importing.busy}
        onPress={() => reading.busy || importing.run()}
      />
    </>
  );

  return (
    <Screen title="Import" subtitle={`Into ${name}'s log`} footer={footer}>
      <Failure error={reading.error} />
      {!preview && <SourcePicker busy={reading.busy} onPick={reading.run} />}
      {!preview && <PastImports babyId={babyId} />}
      {preview && !importing.busy && (
        <>
          <ZoneCard
            timeZone={preview.target.timeZone}
            onChange={(timeZone) => reading.run(() => sources, timeZone)}
          />
          {preview.plan.entry.duplicateCount > 0 && (
            <Notice
              text={`${plural(preview.plan.entry.duplicateCount, 'entry', 'entries')} left out: the log already has the same kind of event in the same minute.`}
            />
          )}
          {preview.outcomes.map((outcome, index) => (
            <SourcePreview key={index} {...outcome} onAnswer={handleAnswer} />
          ))}
          <Button look="plain" title="Choose other files" onPress={() => setPreview(null)} />
        </>
      )}
      {importing.busy && (
        <Prompt icon="import" text={`Importing, ${Math.round(progress * 100)}%`} />
      )}
    </Screen>
  );
};

export default ImportScreen;
