import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import Button from '../Button.js';
import Card from '../Card.js';
import TextField from '../form/TextField.js';
import Text from '../Text.js';

const pickFiles = async () => {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return assets?.map(({ name, uri }) => ({ name, uri }));
};

/** `onPick` is given a function that gives the sources, or nothing if the parent backs out. */
const SourcePicker = ({ busy, onPick }) => {
  const [text, setText] = useState('');
  return (
    <>
      <Card title="From files">
        <Text colour="muted">
          Cradlenote reads the exports of PiyoLog, Huckleberry, Baby Tracker, Glow, Nara and Baby
          Buddy, and its own. You see what it found before anything is added.
        </Text>
        <Button
          icon="file-outline"
          title="Choose files"
          busy={busy}
          onPress={() => onPick(pickFiles)}
        />
      </Card>
      <Card title="From text">
        <TextField
          label="Paste an export"
          lines={4}
          autoCorrect={false}
          value={text}
          onChangeText={setText}
        />
        <Button
          look="soft"
          title="Read the text"
          disabled={!text.trim()}
          onPress={() => onPick(() => [{ name: 'Pasted text', text }])}
        />
      </Card>
    </>
  );
};

export default SourcePicker;
