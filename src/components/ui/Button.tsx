import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING, createStyles, usePalette } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text, getTextColor, type TextColor } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'solid' | 'outlined' | 'danger' | 'plain';

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  solid: 'onAccent',
  outlined: 'accent',
  danger: 'danger',
  plain: 'accent',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** A narrower button for rows and cards. */
  isCompact?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  /** Shares the width of a row with its neighbours. */
  grow?: boolean;
  /** For screen readers, where `label` alone does not say what is acted on. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  icon,
  isCompact,
  isBusy,
  disabled,
  grow,
  accessibilityLabel,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant], isCompact && styles.compact, grow && styles.grow]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={getTextColor(palette, color)} />}
      {icon && !isBusy && <Icon name={icon} color={color} size={18} />}
      <Text variant={isCompact ? 'label' : 'strong'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: MIN_TARGET_SIZE },
  grow: { flexGrow: 1, flexShrink: 1 },
  solid: { backgroundColor: palette.accent },
  outlined: { borderWidth: 1, borderColor: palette.tones.accent.text },
  danger: { backgroundColor: palette.tones.danger.fill },
  plain: {},
}));
