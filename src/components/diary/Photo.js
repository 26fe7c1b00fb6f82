import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useLog } from '../../hooks/useLog.js';
import { findPhoto } from '../../store/diary.js';
import Icon from '../Icon.js';
import { Column, layout } from '../Layout.js';
import Text from '../Text.js';

/** Undefined while it is looked for. A missing photo is looked for again whenever sync has news. */
const usePhotoUri = (id, size) => {
  const dispatch = useDispatch();
  const babyId = useShownBaby().id;
  const [uri, setUri] = useState(undefined);
  const cursor = useLog('state', uri === null ? { babyId, key: 'cursor' } : null);
  const connection = useSelector(({ outbox }) => uri === null && outbox.connection);
  useEffect(() => {
    dispatch(findPhoto({ babyId, id }, size)).then(setUri, () => setUri(null));
  }, [dispatch, babyId, id, size, cursor, connection]);
  return uri;
};

/** Fills its parent with a photo, in the size `thumb` or `full`. */
const Photo = ({ id, size, label }) => {
  const uri = usePhotoUri(id, size);
  if (uri) {
    // The file is on this phone already, so a second copy in the image cache is of no use.
    return (
      <Image
        accessibilityLabel={label}
        source={{ uri }}
        cachePolicy="memory"
        contentFit={size === 'full' ? 'contain' : 'cover'}
        style={layout.grow}
      />
    );
  }
  return (
    <Column grow centred>
      <Icon name={uri === null ? 'cloud-download-outline' : 'image-outline'} colour="muted" />
      {uri === null && (
        <Text variant="caption" colour="muted" centred>
          Not here yet
        </Text>
      )}
    </Column>
  );
};

export default Photo;
