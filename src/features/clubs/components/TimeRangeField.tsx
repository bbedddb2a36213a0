import type { WeeklyHours } from '@arba/domain';
import type { ReactNode } from 'react';
import { DateTimeField } from '@/components/inputs';
import { Column, Row } from '@/components/ui';
import { useTranslation } from '@/i18n';

type TimeRange = Pick<WeeklyHours, 'from' | 'to'>;

interface TimeRangeFieldProps {
  value: TimeRange;
  onChange: (value: TimeRange) => void;
}

export function TimeRangeField({ value: { from, to }, onChange }: TimeRangeFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      <Column grow>
        <DateTimeField
          mode="time"
          label={t('clubs.from')}
          value={from}
          onChange={(time) => onChange({ from: time, to })}
        />
      </Column>
      <Column grow>
        <DateTimeField
          mode="time"
          label={t('clubs.to')}
          hint={to <= from ? t('clubs.nextDay') : undefined}
          value={to}
          onChange={(time) => onChange({ from, to: time })}
        />
      </Column>
    </Row>
  );
}
