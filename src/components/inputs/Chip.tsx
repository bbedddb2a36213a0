import type { ReactNode } from 'react';
import { Icon, Text, Touchable } from '@/components/ui';
import { MIN_TARGET_SIZE, RADIUS, SPACING, createStyles } from '@/theme';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `checkbox` where several chips can be selected at once. */
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isSelected, onPress, role = 'radio' }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {isSelected && <Icon name="check" color="accent" size={14} />}
      <Text variant="label" color={isSelected ? 'accent' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  chip: {
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
  selected: { borderColor: palette.tones.accent.text, backgroundColor: palette.tones.accent.fill },
}));
