import { describeNotice, planReminders, toGstTime, type PlannedReminder } from '@arba/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';
import type { DeviceNotification, NotificationScheduler } from '@/core/notifications';
import { useForegroundCount } from '@/hooks/useForegroundCount';
import { usePermission } from '@/hooks/usePermission';
import { useSignOutListener } from '@/hooks/useSignOutListener';
import { useTranslation, type Translator } from '@/i18n';
import { callApi } from '@/store/callApi';
import { getServerNow, toDeviceTimeMs } from '@/store/serverClock';
import { useStores } from '@/store/useStores';
import { useReminderSchedule } from './useReminderSchedule';

function toNotification(
  { t, locale }: Translator,
  { id, kind, session }: PlannedReminder,
): DeviceNotification {
  const params = { sessionId: session.id, startAt: session.start, clubName: session.clubName };
  const notification = { id, kind, ...describeNotice({ kind: 'reminder', params }, locale) };
  if (kind === 'reminder') return notification;
  return {
    ...notification,
    title: t('reminders.alarm.wakeUp', { time: toGstTime(session.start) }),
  };
}

/** Keeps the phone's pending notifications equal to the plan, and tells the server which they are. */
export function useDeviceReminders(scheduler: NotificationScheduler): void {
  const stores = useStores();
  const { preferences, connection, services } = stores;
  const translator = useTranslation();
  const schedule = useReminderSchedule();
  const permission = usePermission('notifications');
  const clockOffsetMs = useStore(preferences, (state) => state.clockOffsetMs);
  const isOnline = useStore(connection, (state) => state.isOnline);
  const foregroundCount = useForegroundCount();
  const reportedIds = useRef<string>(undefined);

  async function reportReminders(reminderIds: string[]): Promise<void> {
    if (!isOnline || reportedIds.current === reminderIds.join()) return;
    reportedIds.current = reminderIds.join();
    const input = { body: { reminderIds } };
    const result = await callApi(stores, 'reportDeviceReminders', input, services.createUuid());
    if (!result.ok) reportedIds.current = undefined;
  }

  function requestPermissionOnce(): void {
    if (preferences.getState().hasRequestedNotifications) return;
    preferences.setState({ hasRequestedNotifications: true });
    void permission.request();
  }

  const reconcileReminders = useEffectEvent(async () => {
    if (!schedule || !permission.state) return;
    const plan = planReminders(schedule, getServerNow(stores));
    if (plan.length > 0 && permission.state === 'undetermined') requestPermissionOnce();

    const reminders = permission.state === 'granted' ? plan : [];
    await scheduler.replaceSchedule(
      reminders.map((reminder) => ({
        ...toNotification(translator, reminder),
        fireAtMs: toDeviceTimeMs(stores, reminder.fireAt),
      })),
    );
    await reportReminders(reminders.map(({ id }) => id));
  });

  useEffect(() => {
    void reconcileReminders();
  }, [schedule, translator, clockOffsetMs, permission.state, foregroundCount, isOnline]);
  useSignOutListener(() => void scheduler.replaceSchedule([]));
}
