import { useRef, type ReactNode } from 'react';
import { ScrollView, TextInput, type ScrollViewProps } from 'react-native';
import { SPACING } from '@/theme';

/** Space under the focused field, for its hint or error. */
const FIELD_CLEARANCE = SPACING.xxl;

/** A scroll view that keeps the focused field visible while the keyboard makes it shorter. */
export function FocusKeepingScrollView(props: ScrollViewProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);

  function revealFocusedField(): void {
    const viewport = scrollView.current?.getNativeScrollRef();
    const field = TextInput.State.currentlyFocusedInput();
    if (!field || !viewport?.contains(field)) return;
    const fieldBottom = field.getBoundingClientRect().bottom + FIELD_CLEARANCE;
    const overflow = fieldBottom - viewport.getBoundingClientRect().bottom;
    if (overflow > 0) scrollView.current?.scrollTo({ y: viewport.scrollTop + overflow });
  }

  return <ScrollView {...props} ref={scrollView} onLayout={revealFocusedField} />;
}
