import type { ReactNode } from 'react';
import { Column, Icon, Row, Text } from '@/components/ui';
import { useScreenReaderAlert } from '@/hooks/useScreenReaderAlert';
import { RADIUS, TEXT_VARIANTS, createStyles } from '@/theme';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The props of every input. `FormField` supplies `value`, `onChange` and `error` from a form. */
export interface InputProps<Value> extends FieldProps {
  value: Value;
  onChange: (value: Value) => void;
}

export function FieldError({ message }: { message: string }): ReactNode {
  useScreenReaderAlert(message);
  return (
    <Row role="alert" gap="xs">
      <Icon name="alert-circle" color="danger" size={14} />
      <Text variant="caption" color="danger">
        {message}
      </Text>
    </Row>
  );
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label" color="quiet">
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="quiet">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const useInputStyles = createStyles((palette) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: 12,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.inset,
  },
  invalid: { borderColor: palette.tones.danger.text },
  text: { fontSize: 16, fontFamily: TEXT_VARIANTS.body.fontFamily, color: palette.text },
}));
