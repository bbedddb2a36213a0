import type { ReactNode } from 'react';
import { RADIUS, SPACING, createStyles } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const FLOATING_BUTTON_SIZE = 56;

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  /** Shows the label beside the plus, as an empty list does. */
  isExtended?: boolean;
}

export function FloatingButton({ label, onPress, isExtended }: FloatingButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="plus" color="onAccent" size={24} />
      {isExtended && (
        <Text variant="strong" color="onAccent">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  button: {
    minHeight: FLOATING_BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accent,
    boxShadow: `0 4px 12px ${palette.scrim}`,
  },
}));
