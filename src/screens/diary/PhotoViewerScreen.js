import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Card from '../../components/Card.js';
import Photo from '../../components/diary/Photo.js';
import { Column } from '../../components/Layout.js';
import Pager from '../../components/Pager.js';
import Screen from '../../components/Screen.js';

const PhotoViewerScreen = ({ navigation, route }) => {
  const { photoIds, index } = route.params;
  const { length } = photoIds;
  const title = `Photo ${index + 1} of ${length}`;
  const step = (way) => navigation.setParams({ index: (index + way + length) % length });
  const fling = (direction, way) =>
    Gesture.Fling()
      .runOnJS(true)
      .direction(direction)
      .onStart(() => step(way));

  const footer = length > 1 && (
    <Card list>
      <Pager unit="photo" title={`${index + 1} of ${length}`} onStep={step} />
    </Card>
  );
  return (
    <Screen fixed title="Photo" footer={footer}>
      <GestureDetector
        gesture={Gesture.Race(fling(Directions.LEFT, 1), fling(Directions.RIGHT, -1))}
      >
        <Column grow collapsable={false}>
          <Photo key={photoIds[index]} id={photoIds[index]} size="full" label={title} />
        </Column>
      </GestureDetector>
    </Screen>
  );
};

export default PhotoViewerScreen;
