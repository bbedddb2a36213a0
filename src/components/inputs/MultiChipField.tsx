import type { ReactNode } from 'react';
import { Row } from '@/components/ui';
import { Chip } from './Chip';
import type { Option } from './ChipGroup';
import { Field, type InputProps } from './Field';

export interface MultiChipFieldProps<Value> extends InputProps<Value[]> {
  options: Option<Value>[];
  /** Once this many are selected, a new choice replaces the oldest. */
  maxCount?: number;
}

export function MultiChipField<Value>({
  options,
  value,
  onChange,
  maxCount = Infinity,
  ...field
}: MultiChipFieldProps<Value>): ReactNode {
  function toggleOption(option: Value): void {
    const others = value.filter((selected) => selected !== option);
    onChange(others.length < value.length ? others : [...value, option].slice(-maxCount));
  }

  return (
    <Field {...field}>
      <Row wrap role="group" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="checkbox"
            label={option.label}
            isSelected={value.includes(option.value)}
            onPress={() => toggleOption(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
