import type { ReactNode } from 'react';
import { Row, Text, Touchable } from '@/components/ui';
import { MIN_TARGET_SIZE, RADIUS, SPACING, createStyles } from '@/theme';
import type { ChoiceProps } from './ChipGroup';

/** Switches between two or three views of one screen. */
export function SegmentedTabs<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="none" role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text variant="label" align="center" color={isSelected ? 'onAccent' : 'quiet'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  track: { padding: 2, borderRadius: RADIUS.pill, backgroundColor: palette.inset },
  tab: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: palette.accent },
}));
