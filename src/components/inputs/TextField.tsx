import { LIMITS } from '@arba/domain';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTranslation } from '@/i18n';
import { MAX_FONT_SCALE, usePalette } from '@/theme';
import { Field, useInputStyles, type InputProps } from './Field';

export interface TextFieldProps
  extends InputProps<string>, Omit<TextInputProps, 'value' | 'onChange' | 'style'> {
  ref?: Ref<TextInput>;
}

/** A text input whose `label` is for screen readers only, such as a chat's composer. */
export function TextBox({
  label,
  error,
  onChange,
  ...inputProps
}: Omit<TextFieldProps, 'hint'>): ReactNode {
  const inputStyles = useInputStyles();
  const palette = usePalette();
  const { isRtl } = useTranslation();
  return (
    <TextInput
      {...inputProps}
      aria-label={label}
      aria-invalid={Boolean(error)}
      // Phones ignore aria-invalid.
      accessibilityHint={error}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onChangeText={onChange}
      placeholderTextColor={palette.quiet}
      keyboardAppearance={palette.isDark ? 'dark' : 'light'}
      style={[
        inputStyles.box,
        inputStyles.text,
        isRtl ? styles.rtl : styles.ltr,
        inputProps.multiline && styles.multiline,
        Boolean(error) && inputStyles.invalid,
      ]}
    />
  );
}

export function TextField({ hint, ...props }: TextFieldProps): ReactNode {
  return (
    <Field label={props.label} hint={hint} error={props.error}>
      <TextBox {...props} />
    </Field>
  );
}

/** For dirhams; validate its text with `amountTextSchema`. */
export function AmountField(props: TextFieldProps): ReactNode {
  return <TextField inputMode="decimal" autoCorrect={false} selectTextOnFocus {...props} />;
}

/** For searching by name. */
export function SearchField(props: TextFieldProps): ReactNode {
  return (
    <TextField inputMode="search" autoCorrect={false} maxLength={LIMITS.nameLength} {...props} />
  );
}

const styles = StyleSheet.create({
  // Unlike Text, a TextInput does not mirror its alignment.
  ltr: { textAlign: 'left' },
  rtl: { textAlign: 'right' },
  multiline: { minHeight: 112, paddingVertical: 12, verticalAlign: 'top' },
});
