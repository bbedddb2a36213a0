export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
export { FocusKeepingScrollView } from './FocusKeepingScrollView';

/** For a list under a search field. Android has no keyboard inset, so a drag closes the keyboard. */
export const SEARCH_LIST_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  automaticallyAdjustKeyboardInsets: true,
} as const;

/** A phone activates the focused control from a hardware keyboard by itself. */
export const getSpaceKeyProps: (onPress: () => void) => object = () => ({});
