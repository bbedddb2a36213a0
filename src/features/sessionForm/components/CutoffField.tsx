import {
  addMinutesTo,
  getDefaultCutoff,
  getMinutesBetween,
  isPastCutoff,
  toGstDate,
  toGstTime,
  toInstant,
  type Instant,
  type Rules,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { DateTimeField, FieldError, FieldRow, type InputProps } from '@/components/inputs';
import { Column, Text } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatDuration, useTranslation, type Translator } from '@/i18n';

function formatHint(translator: Translator, cutoff: Instant, start: Instant, now: Instant): string {
  const leadMin = getMinutesBetween(cutoff, start);
  if (isPastCutoff({ cutoff }, now)) return translator.t('sessionForm.cutoffInPast');
  if (leadMin === 0) return translator.t('sessionForm.cutoffAtStart');
  return translator.t('sessionForm.cutoffLead', { duration: formatDuration(translator, leadMin) });
}

interface CutoffFieldProps extends Pick<InputProps<number | null>, 'value' | 'onChange'> {
  start: Instant;
  rules: Rules;
}

/** `value` is the minutes from the cut-off to `start`; null shows the default of `rules`. */
export function CutoffField({ value, onChange, start, rules }: CutoffFieldProps): ReactNode {
  const translator = useTranslation();
  const now = useNow();
  const cutoff =
    value === null ? getDefaultCutoff(start, rules.cutoffHours, now) : addMinutesTo(start, -value);
  const setCutoff = (instant: Instant): void => onChange(getMinutesBetween(instant, start));
  return (
    <Column gap="xs">
      <FieldRow>
        <DateTimeField
          mode="date"
          label={translator.t('sessionForm.cutoffDay')}
          value={toGstDate(cutoff)}
          onChange={(date) => setCutoff(toInstant(date, toGstTime(cutoff)))}
        />
        <DateTimeField
          mode="time"
          label={translator.t('sessionForm.cutoffTime')}
          value={toGstTime(cutoff)}
          onChange={(time) => setCutoff(toInstant(toGstDate(cutoff), time))}
        />
      </FieldRow>
      {value !== null && value < 0 ? (
        <FieldError message={translator.describeError({ code: 'cutoff_after_start' })} />
      ) : (
        <Text variant="caption" color="quiet">
          {formatHint(translator, cutoff, start, now)}
        </Text>
      )}
    </Column>
  );
}
