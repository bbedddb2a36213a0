import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING, createStyles, type SpacingName } from '@/theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  gap?: SpacingName;
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
}

export function Card({ children, gap = 'sm', onPress }: CardProps): ReactNode {
  const style = [useStyles().card, { gap: SPACING[gap] }];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  card: {
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
