import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { COLUMN_WIDTH, SPACING } from '@/theme';
import { FLOATING_BUTTON_SIZE } from './FloatingButton';
import type { ScreenFrameProps } from './ScreenFrame';

/** The padding and width that a screen's scrolling content shares with its frame. */
export function getScrollContentStyle({
  isWide,
  floatingButton,
}: ScreenFrameProps): StyleProp<ViewStyle> {
  return [
    styles.content,
    !isWide && styles.column,
    Boolean(floatingButton) && styles.aboveFloatingButton,
  ];
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  aboveFloatingButton: { paddingBottom: FLOATING_BUTTON_SIZE + SPACING.xl },
});
