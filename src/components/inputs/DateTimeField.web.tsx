import { formatGstDay, gstDateSchema, toInstant } from '@arba/domain';
import { useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/i18n';
import { usePalette } from '@/theme';
import type { DateTimeFieldProps } from './dateTimeProps';
import { Field, useInputStyles } from './Field';
import { TimeTextField } from './TimeTextField';

const BARE_INPUT: CSSProperties = {
  width: '100%',
  height: 46,
  padding: 0,
  border: 'none',
  background: 'none',
};

function DateInput({ value, onChange, ...field }: DateTimeFieldProps): ReactNode {
  const inputStyles = useInputStyles();
  const colorScheme = usePalette().isDark ? 'dark' : 'light';
  // The browser orders day and month by the system's region, so the hint spells the day out.
  const dayName = formatGstDay(toInstant(value), useTranslation().locale);
  // Holds a half-typed date, which the form never sees.
  const [draft, setDraft] = useState<string | null>(null);

  function updateDraft(text: string): void {
    setDraft(text);
    if (gstDateSchema.safeParse(text).success) onChange(text);
  }

  return (
    <Field {...field} hint={field.hint ?? dayName}>
      <View style={[inputStyles.box, Boolean(field.error) && inputStyles.invalid]}>
        <input
          type="date"
          aria-label={field.label}
          value={draft ?? value}
          onChange={(event) => updateDraft(event.target.value)}
          onBlur={() => setDraft(null)}
          style={{ ...BARE_INPUT, ...inputStyles.text, colorScheme }}
        />
      </View>
    </Field>
  );
}

/** A browser's time input follows the system's 12-hour setting, so the time is typed instead. */
export function DateTimeField(props: DateTimeFieldProps): ReactNode {
  return props.mode === 'date' ? <DateInput {...props} /> : <TimeTextField {...props} />;
}
