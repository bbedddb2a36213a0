// A browser keeps the focused field above its keyboard by itself.
export { Fragment as KeyboardProvider } from 'react';
export {
  ScrollView as FocusKeepingScrollView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from 'react-native';

export const SEARCH_LIST_PROPS = { keyboardShouldPersistTaps: 'handled' } as const;
