import { isTimeZone } from '@cradlenote/core/imports/zone.js';
import { useState } from 'react';
import Button from '../Button.js';
import Card from '../Card.js';
import TextField from '../form/TextField.js';
import Row from '../Row.js';

/** Most exports give the time on the clock, and not where that clock was. */
const ZoneCard = ({ timeZone, onChange }) => {
  const [typed, setTyped] = useState(null);
  if (typed === null) {
    return (
      <Card list>
        <Row
          icon="earth"
          title={timeZone}
          detail="Time zone, where the file gives none"
          onPress={() => setTyped(timeZone)}
        />
      </Card>
    );
  }
  const name = typed.trim().replaceAll(' ', '_');
  const error = isTimeZone(name)
    ? undefined
    : 'Enter a zone such as Europe/London, America/New_York or UTC';
  const handleUse = () => {
    setTyped(null);
    onChange(name);
  };
  return (
    <Card>
      <TextField
        label="Time zone"
        autoCorrect={false}
        value={typed}
        error={error}
        onChangeText={setTyped}
      />
      <Button look="soft" title="Use this zone" disabled={Boolean(error)} onPress={handleUse} />
    </Card>
  );
};

export default ZoneCard;
