import { useRouter } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import type { NotificationScheduler } from '@/core/notifications';
import { useServices } from '@/core/services';
import { useTranslation } from '@/i18n';
import { useDeviceReminders } from '../hooks/useDeviceReminders';
import { usePushMessages } from '../hooks/usePushMessages';

function SchedulerTasks({ scheduler }: { scheduler: NotificationScheduler }): null {
  const { t } = useTranslation();
  const router = useRouter();

  useEffect(() => {
    void scheduler.configureChannels({
      reminder: t('reminders.channels.reminder'),
      alarm: t('reminders.channels.alarm'),
      notice: t('reminders.channels.notice'),
      trip: t('reminders.channels.trip'),
    });
  }, [scheduler, t]);
  useEffect(() => scheduler.onOpen((path) => router.navigate(path)), [scheduler, router]);
  useDeviceReminders(scheduler);
  return null;
}

/** Receives push messages and, on a phone, schedules reminders and opens tapped notifications. */
export function NotificationTasks(): ReactNode {
  const { notifications } = useServices();
  usePushMessages();
  return notifications && <SchedulerTasks scheduler={notifications} />;
}
