import type { KeyboardEvent } from 'react';

// A browser keeps the focused field above its keyboard by itself.
export { Fragment as KeyboardProvider } from 'react';
export {
  ScrollView as FocusKeepingScrollView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from 'react-native';

export const SEARCH_LIST_PROPS = { keyboardShouldPersistTaps: 'handled' } as const;

/** For roles other than `button`, which react-native-web activates only with Enter. */
export function getSpaceKeyProps(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ' || event.target !== event.currentTarget) return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}
