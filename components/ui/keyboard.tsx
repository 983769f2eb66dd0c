import { useRef, type RefObject } from 'react';
import { ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';
import { space } from '@/constants/theme';

export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

/** For inside an avoiding view. iOS would let the focused field slip out of sight as it shrinks. */
export function ShrinkingScrollView(props: ScrollViewProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;

  function showFocusedField(room: number) {
    const field = TextInput.State.currentlyFocusedInput();
    field?.measureLayout(content.current, (_left, top, _width, height) => {
      const roomAbove = Math.max(0, room - height - space.lg);
      scroller.current?.scrollTo({ y: Math.max(0, top - roomAbove), animated: false });
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scroller}
      innerViewRef={content}
      onLayout={(event) => {
        props.onLayout?.(event);
        showFocusedField(event.nativeEvent.layout.height);
      }}
    />
  );
}
