import { useFormat } from '../../hooks/useFormat.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useToday } from '../../hooks/useNow.js';
import Button from '../Button.js';
import Card from '../Card.js';
import { Line } from '../Layout.js';
import Text from '../Text.js';
import PhotoStrip from './PhotoStrip.js';

/** What else was written for this day. `onSettle` is given the changes to make to the `draft`. */
const OtherVersion = ({ version, draft, onSettle }) => {
  const { text, photoIds, importId, updatedBy, updatedAt } = version;
  const author = useMembers().nameOf(updatedBy);
  const when = useFormat().moment(updatedAt, useToday());
  const both = {
    text: [draft.text, text].filter(Boolean).join('\n\n'),
    photoIds: [...new Set([...draft.photoIds, ...photoIds])],
  };
  return (
    <Card title="Another version">
      <Text
        variant="small"
        colour="muted"
      >{`${importId ? 'Imported' : 'Written'} by ${author} at ${when}`}</Text>
      {Boolean(text) && <Text selectable>{text}</Text>}
      <PhotoStrip photoIds={photoIds} />
      <Line wrap>
        <Button grow look="soft" title="Keep both" onPress={() => onSettle(both)} />
        <Button
          grow
          look="soft"
          title="Use this one"
          onPress={() => onSettle({ text, photoIds })}
        />
        <Button grow look="soft" colour="health" title="Dismiss" onPress={() => onSettle({})} />
      </Line>
    </Card>
  );
};

export default OtherVersion;
