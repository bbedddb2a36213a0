import { MAX_OPENING_PERIODS, WEEKDAYS, type WeeklyHours } from '@arba/domain';
import type { ReactNode } from 'react';
import { SwitchField } from '@/components/inputs';
import { Button, Card, Column } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { WeeklyHoursField } from './WeeklyHoursField';

const TYPICAL_TIMES = { from: '06:00', to: '00:00' };

interface OpeningHoursFieldProps {
  value: WeeklyHours[];
  onChange: (value: WeeklyHours[]) => void;
}

export function OpeningHoursField({ value, onChange }: OpeningHoursFieldProps): ReactNode {
  const { t } = useTranslation();

  function addPeriod(): void {
    const weekdays = WEEKDAYS.filter((day) => !value.some((hours) => hours.weekdays.includes(day)));
    onChange([...value, { ...TYPICAL_TIMES, weekdays }]);
  }

  return (
    <Column>
      <SwitchField
        label={t('clubs.alwaysOpen')}
        hint={t('clubs.alwaysOpenHint')}
        value={value.length === 0}
        onChange={(isAlwaysOpen) => (isAlwaysOpen ? onChange([]) : addPeriod())}
      />
      {value.map((hours, index) => (
        <Card key={index}>
          <WeeklyHoursField
            value={hours}
            onChange={(changed) =>
              onChange(value.map((other) => (other === hours ? changed : other)))
            }
          />
          {value.length > 1 && (
            <Button
              isCompact
              variant="danger"
              label={t('clubs.removeHours')}
              onPress={() => onChange(value.filter((other) => other !== hours))}
            />
          )}
        </Card>
      ))}
      {value.length > 0 && value.length < MAX_OPENING_PERIODS && (
        <Button variant="plain" icon="plus" label={t('clubs.addHours')} onPress={addPeriod} />
      )}
    </Column>
  );
}
