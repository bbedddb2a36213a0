import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Icon, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACING, createStyles } from '@/theme';
import type { InputProps } from './Field';

/** The whole row is the switch, so that its target is large enough for a thumb. */
export function SwitchField({
  label,
  hint,
  value,
  onChange,
  disabled,
}: InputProps<boolean> & { disabled?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column grow gap="none">
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="caption" color="quiet">
            {hint}
          </Text>
        ) : null}
      </Column>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]}>
          {value && <Icon name="check" color="accent" size={14} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.inset,
  },
  trackOn: { alignItems: 'flex-end', borderColor: palette.accent, backgroundColor: palette.accent },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.outline,
  },
  thumbOn: { backgroundColor: palette.onAccent },
}));
