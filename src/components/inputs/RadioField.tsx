import type { ReactNode } from 'react';
import { Column, Icon, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACING, createStyles } from '@/theme';
import type { ChoiceProps } from './ChipGroup';
import { Field } from './Field';

/** One choice among options that each need a line of explanation. */
export function RadioField<Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Field {...field}>
      <Column gap="xs" role="radiogroup" aria-label={field.label}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Icon
                name={isSelected ? 'check-circle' : 'circle'}
                color={isSelected ? 'accent' : 'quiet'}
              />
              <Column grow gap="none">
                <Text variant="strong">{option.label}</Text>
                {option.description ? (
                  <Text variant="caption" color="quiet">
                    {option.description}
                  </Text>
                ) : null}
              </Column>
            </Touchable>
          );
        })}
      </Column>
    </Field>
  );
}

const useStyles = createStyles((palette) => ({
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.tones.accent.text, backgroundColor: palette.tones.accent.fill },
}));
