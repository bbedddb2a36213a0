import type { WeeklyHours } from '@arba/domain';
import type { ReactNode } from 'react';
import { WeekdaysField } from '@/components/inputs';
import { Column } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { TimeRangeField } from './TimeRangeField';

interface WeeklyHoursFieldProps {
  value: WeeklyHours;
  onChange: (value: WeeklyHours) => void;
}

export function WeeklyHoursField({ value, onChange }: WeeklyHoursFieldProps): ReactNode {
  const { t, describeError } = useTranslation();
  return (
    <Column gap="md">
      <WeekdaysField
        label={t('clubs.days')}
        error={
          value.weekdays.length === 0 ? describeError({ code: 'weekday_required' }) : undefined
        }
        value={value.weekdays}
        onChange={(weekdays) => onChange({ ...value, weekdays })}
      />
      <TimeRangeField value={value} onChange={(times) => onChange({ ...value, ...times })} />
    </Column>
  );
}
