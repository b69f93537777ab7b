// A browser handles its own keyboard and needs no gesture root. Plain views keep a megabyte out of its launch.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as GestureHandlerRootView,
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';
