import { attributesOf } from '@cradlenote/core/charts/shapes.js';
import { useRef } from 'react';
import { Pressable } from 'react-native';
import { Path, Svg, Text } from 'react-native-svg';
import { FONTS } from '../../constants/tokens.js';
import { useColours } from '../../context/ThemeContext.js';

const drawShape = (shape, colours, key) => {
  const { id, fontWeight = 'regular', ...attributes } = attributesOf(shape, colours);
  return shape.tag === 'text' ? (
    <Text key={key} fontFamily={FONTS[fontWeight]} {...attributes}>
      {shape.text}
    </Text>
  ) : (
    <Path key={key} testID={id} {...attributes} />
  );
};

/** One of core's charts. `summary` says it in words, and `onTap` is given the `{ x, y }` of a tap. */
const Drawing = ({ drawing: { width, height, shapes }, summary, onTap }) => {
  const colours = useColours();
  const frame = useRef(null);
  const handlePress = ({ nativeEvent: { pageX, pageY } }) =>
    frame.current.measure((x, y, w, h, left, top) => onTap?.({ x: pageX - left, y: pageY - top }));

  return (
    <Pressable ref={frame} role="img" aria-label={summary} tabIndex={-1} onPress={handlePress}>
      <Svg width={width} height={height}>
        {shapes.map((shape, index) => drawShape(shape, colours, index))}
      </Svg>
    </Pressable>
  );
};

export default Drawing;
