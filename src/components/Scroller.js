import { useEffect, useRef } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

const ROOM_FOR_LABEL = 36;

/** A scrolling column that brings the field being typed in to its top when the keyboard opens. */
const Scroller = ({ contentStyle, children, ...props }) => {
  const scroller = useRef(null);
  const content = useRef(null);

  useEffect(() => {
    const reveal = (x, y) => scroller.current?.scrollTo({ y: Math.max(0, y - ROOM_FOR_LABEL) });
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      // A field of another screen cannot be measured against this one, and is left alone.
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, reveal, () => {}),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scroller} tabIndex={0} keyboardShouldPersistTaps="handled" {...props}>
      <View ref={content} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
};

export default Scroller;
