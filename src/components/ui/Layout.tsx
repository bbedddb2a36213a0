import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, type SpacingName } from '@/theme';

interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  grow?: boolean;
  wrap?: boolean;
}

export function Column({
  gap = 'sm',
  align,
  justify,
  grow,
  wrap,
  style,
  ...props
}: LayoutProps): ReactNode {
  const arrangement = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[arrangement, grow && styles.grow, wrap && styles.wrap, style]} />;
}

export function Row({ align = 'center', style, ...props }: LayoutProps): ReactNode {
  return <Column {...props} align={align} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
