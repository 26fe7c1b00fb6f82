import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { RADIUS, SPACE } from '../../constants/tokens.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { useAttempt } from '../../hooks/useAction.js';
import { useLog } from '../../hooks/useLog.js';
import { retryPhoto } from '../../store/diary.js';
import IconButton from '../IconButton.js';
import { Line, layout } from '../Layout.js';
import Tag from '../Tag.js';
import Touchable from '../Touchable.js';
import Photo from './Photo.js';

const UPLOAD_TAGS = {
  pending: { text: 'pending', colour: 'milk' },
  failed: { text: 'tap to retry', colour: 'health' },
};

/** A day's thumbnails, two to a row. With `onRemove`, each has a button for that. */
const PhotoStrip = ({ photoIds, onRemove }) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const uploads = useLog('uploads', photoIds.length > 0 ? undefined : null);

  const toThumb = (id, index) => {
    const upload = uploads?.find((photo) => photo.id === id);
    const tag = UPLOAD_TAGS[upload?.uploadState];
    const label = `Photo ${index + 1}`;
    const handlePress = () =>
      tag === UPLOAD_TAGS.failed
        ? attempt(() => dispatch(retryPhoto(upload)))
        : navigation.navigate('PhotoViewer', { photoIds, index });
    return (
      <View key={id} style={styles.thumb}>
        <Touchable
          label={tag ? `${label}, ${tag.text}` : label}
          style={layout.grow}
          onPress={handlePress}
        >
          <Photo id={id} size="thumb" label={label} />
          <View style={styles.tag}>{tag && <Tag {...tag} />}</View>
        </Touchable>
        {onRemove && (
          <IconButton
            onDisc
            icon="close"
            label={`Remove photo ${index + 1}`}
            style={styles.remove}
            onPress={() => onRemove(id)}
          />
        )}
      </View>
    );
  };

  return (
    photoIds.length > 0 && (
      <Line wrap gap={null} style={styles.strip}>
        {photoIds.map(toThumb)}
      </Line>
    )
  );
};

const useStyles = makeStyles((colours) => ({
  strip: { justifyContent: 'space-between', rowGap: SPACE.s },
  thumb: {
    width: '49%',
    aspectRatio: 4 / 3,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: colours.track,
  },
  tag: { position: 'absolute', left: SPACE.xs, bottom: SPACE.xs },
  remove: { position: 'absolute', top: 2, right: 2 },
}));

export default PhotoStrip;
