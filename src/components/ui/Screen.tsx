import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SPACING } from '@/theme';
import { KeyboardAwareScrollView } from './keyboard';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { getScrollContentStyle } from './scrollContent';

/** Space between the keyboard and the focused field, for the footer and the field's error. */
const KEYBOARD_CLEARANCE = 120;

/** A screen whose content scrolls and keeps the focused field above the keyboard. */
export function Screen({ children, ...frame }: ScreenFrameProps): ReactNode {
  return (
    <ScreenFrame {...frame}>
      <KeyboardAwareScrollView
        // Lets a browser's keyboard scroll a screen whose content has no control.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[getScrollContentStyle(frame), styles.content]}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
