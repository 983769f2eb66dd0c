// A browser makes room for its own keyboard.
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
  ScrollView as ShrinkingScrollView,
} from 'react-native';
