import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import { Failure } from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import SwitchRow from '../../components/SwitchRow.js';
import Text from '../../components/Text.js';
import ArchiveButton from '../../components/transfer/ArchiveButton.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useAction } from '../../hooks/useAction.js';
import { exportCsv } from '../../store/transfer.js';

const ExportScreen = () => {
  const dispatch = useDispatch();
  const baby = useShownBaby();
  const [withPrivate, setWithPrivate] = useState(true);
  const csv = useAction(async () => (await dispatch(exportCsv({ baby }))).share());

  return (
    <Screen title="Export" subtitle={baby.name}>
      <Card title="Spreadsheet">
        <Text colour="muted">Every entry as a row of a CSV file, in metric units.</Text>
        <Failure error={csv.error} />
        <Button icon="table" title="Export CSV" busy={csv.busy} onPress={csv.run} />
      </Card>
      <Card title="Complete archive">
        <Text colour="muted">
          Entries, diary, photos and notebook in one file. Any computer opens it, and any Cradlenote
          account can import it.
        </Text>
        <SwitchRow
          icon="lock-outline"
          title="Include my private pages"
          detail="Turn this off if the file is for someone else"
          value={withPrivate}
          onChange={setWithPrivate}
        />
        <ArchiveButton baby={baby} withPrivate={withPrivate} title="Export archive" />
      </Card>
    </Screen>
  );
};

export default ExportScreen;
