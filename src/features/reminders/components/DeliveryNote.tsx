import type { ReactNode } from 'react';
import { Banner, Button, Text } from '@/components/ui';
import { useServices } from '@/core/services';
import { usePermission } from '@/hooks/usePermission';
import { useTranslation } from '@/i18n';

/** Says how reminders reach this device, and offers the way to allow notifications. */
export function DeliveryNote(): ReactNode {
  const { t } = useTranslation();
  const { notifications, externalApps } = useServices();
  const { state, request } = usePermission('notifications');

  if (state === undefined || state === 'granted') {
    return (
      <Text variant="caption" color="quiet">
        {t(notifications ? 'reminders.delivery.phone' : 'reminders.delivery.browser')}
      </Text>
    );
  }
  const isDenied = state === 'denied';
  return (
    <Banner
      tone="warning"
      icon="bell-off"
      title={t('reminders.delivery.offTitle')}
      message={t('reminders.delivery.offMessage')}
    >
      <Button
        isCompact
        label={t(isDenied ? 'reminders.delivery.openSettings' : 'reminders.delivery.allow')}
        onPress={() => void (isDenied ? externalApps.openAppSettings?.() : request())}
      />
    </Banner>
  );
}
