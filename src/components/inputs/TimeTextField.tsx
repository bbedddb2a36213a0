import { parseTime } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import type { InputProps } from './Field';
import { useReportInvalidDraft } from './FormField';
import { TextField } from './TextField';

/** A typed 24-hour time. `onChange` only ever receives a valid `GstTime`. */
export function TimeTextField({
  label,
  hint,
  error,
  value,
  onChange,
}: InputProps<string>): ReactNode {
  const { describeError } = useTranslation();
  const [draft, setDraft] = useState<string | null>(null);
  const [wasRejected, setWasRejected] = useState(false);
  const isInvalid = draft !== null && !parseTime(draft).ok;
  useReportInvalidDraft(isInvalid);

  function updateDraft(text: string): void {
    setDraft(text);
    setWasRejected(false);
    const time = parseTime(text);
    if (time.ok) onChange(time.value);
  }

  function closeDraft(): void {
    setWasRejected(isInvalid);
    if (!isInvalid) setDraft(null);
  }

  return (
    <TextField
      label={label}
      hint={hint}
      error={wasRejected ? describeError({ code: 'time_invalid' }) : error}
      value={draft ?? value}
      onChange={updateDraft}
      onBlur={closeDraft}
      inputMode="numeric"
      selectTextOnFocus
    />
  );
}
