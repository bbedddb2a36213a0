import { WEEKDAYS, type WeeklyHours } from '@arba/domain';
import type { ReactNode } from 'react';
import { Column } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { formatWeekday } from '../clubText';
import { MultiChipField } from './MultiChipField';
import { TimeRangeField } from './TimeRangeField';

interface WeeklyHoursFieldProps {
  value: WeeklyHours;
  onChange: (value: WeeklyHours) => void;
}

export function WeeklyHoursField({ value, onChange }: WeeklyHoursFieldProps): ReactNode {
  const translator = useTranslation();
  const { t, describeError } = translator;
  return (
    <Column gap="md">
      <MultiChipField<number>
        label={t('clubs.days')}
        error={
          value.weekdays.length === 0 ? describeError({ code: 'weekday_required' }) : undefined
        }
        options={WEEKDAYS.map((day) => ({ value: day, label: formatWeekday(translator, day) }))}
        value={value.weekdays}
        onChange={(weekdays) => onChange({ ...value, weekdays })}
      />
      <TimeRangeField value={value} onChange={(times) => onChange({ ...value, ...times })} />
    </Column>
  );
}
