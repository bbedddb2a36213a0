import {
  ALARM_WINDOW_HOURS,
  planReminders,
  type GstTime,
  type RemindedSession,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { DateTimeField, SwitchField, type InputProps } from '@/components/inputs';
import { Banner, Button, Card, Section } from '@/components/ui';
import { useServices } from '@/core/services';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';

const INITIAL_ALARM_TIME = '05:00';

/** What can keep the alarm from ringing on this device. */
function AlarmLimits(): ReactNode {
  const { t } = useTranslation();
  const { notifications, externalApps } = useServices();
  const { openExactAlarmSettings } = externalApps;

  if (!notifications) return <Banner tone="warning" message={t('reminders.alarm.browser')} />;
  return (
    <>
      <Banner
        tone="neutral"
        icon="volume-2"
        message={t(Platform.OS === 'ios' ? 'reminders.alarm.ios' : 'reminders.alarm.android')}
      />
      {openExactAlarmSettings && (
        <Banner tone="neutral" icon="clock" message={t('reminders.alarm.exact')}>
          <Button
            isCompact
            variant="outlined"
            label={t('reminders.alarm.openExact')}
            onPress={openExactAlarmSettings}
          />
        </Banner>
      )}
    </>
  );
}

interface AlarmFieldProps extends InputProps<GstTime | null> {
  sessions: RemindedSession[];
}

export function AlarmField({ label, value, onChange, sessions }: AlarmFieldProps): ReactNode {
  const { t } = useTranslation();
  const [nextAlarm] = planReminders({ sessions, offsetHours: [], alarmTime: value }, useNow());
  const timeHint = nextAlarm
    ? t('reminders.alarm.next', { fireAt: nextAlarm.fireAt })
    : t('reminders.alarm.noneDue');
  return (
    <Section title={label}>
      <Card gap="md">
        <SwitchField
          label={t('reminders.alarm.label')}
          hint={t('reminders.alarm.hint', { hours: ALARM_WINDOW_HOURS })}
          value={value !== null}
          onChange={(isOn) => onChange(isOn ? INITIAL_ALARM_TIME : null)}
        />
        {value !== null && (
          <>
            <DateTimeField
              mode="time"
              label={t('reminders.alarm.time')}
              hint={timeHint}
              value={value}
              onChange={onChange}
            />
            <AlarmLimits />
          </>
        )}
      </Card>
    </Section>
  );
}
