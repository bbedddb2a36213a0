import type { ReactNode } from 'react';
import { Row } from '@/components/ui';
import { Chip } from './Chip';
import { Field, type InputProps } from './Field';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface ChoiceProps<Value> extends InputProps<Value> {
  options: Option<Value>[];
}

/** One choice among a few, without a visible label: for filters. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

export function ChipField<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <Field {...props}>
      <ChipGroup {...props} />
    </Field>
  );
}
