import { getTripOpening, hasStarted, isInTripWindow, type Session } from '@arba/domain';
import type { ReactNode } from 'react';
import { SwitchField } from '@/components/inputs';
import { Banner, Button, Column, Text } from '@/components/ui';
import { useServices } from '@/core/services';
import type { TripPlan } from '@/core/tripTracker';
import { useNow } from '@/hooks/useNow';
import { usePermission } from '@/hooks/usePermission';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';
import { useCurrentTrip, useTripPlan } from '../hooks/useTrip';

export function TripModeField({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const { tripTracker, notifications, externalApps } = useServices();
  const { showToast } = useToast();
  const locationPermission = usePermission('locator');
  const notificationPermission = usePermission('notifications');
  const now = useNow();
  const plan = useTripPlan(session);
  const trip = useCurrentTrip();
  const isOn = trip?.sessionId === session.id;
  const isDenied = locationPermission.state === 'denied';

  function getUnavailableReason(): string | undefined {
    if (isDenied) return t('gameDay.trip.denied');
    if (!plan) return t('gameDay.trip.noPoint');
    if (isInTripWindow(session, now)) return undefined;
    if (hasStarted(session, now)) return t('gameDay.trip.expired');
    return t('gameDay.trip.notOpen', { opensAt: getTripOpening(session) });
  }

  function getHint(): string {
    if (!isOn) return t('gameDay.trip.offHint');
    if (!notifications) return t('gameDay.trip.browserHint');
    const canNotify = notificationPermission.state === 'granted';
    return t(canNotify ? 'gameDay.trip.onHint' : 'gameDay.trip.noNotificationsHint');
  }

  async function startTrip(tripPlan: TripPlan): Promise<void> {
    const isAllowed = await locationPermission.request();
    if (isAllowed) await notificationPermission.request();
    const isStarted = isAllowed && (await tripTracker.startTrip(tripPlan));
    if (!isStarted) showToast({ tone: 'warning', message: t('gameDay.trip.failed') });
  }

  const unavailableReason = getUnavailableReason();
  return (
    <Column gap="xs">
      <SwitchField
        label={t('gameDay.trip.label')}
        hint={unavailableReason ? undefined : getHint()}
        value={isOn}
        disabled={!isOn && unavailableReason !== undefined}
        onChange={(shouldStart) =>
          void (shouldStart && plan ? startTrip(plan) : tripTracker.stopTrip())
        }
      />
      {unavailableReason !== undefined && (
        <Text variant="caption" color="quiet">
          {unavailableReason}
        </Text>
      )}
      {isDenied && externalApps.openAppSettings && (
        <Button
          isCompact
          variant="plain"
          label={t('gameDay.trip.openSettings')}
          onPress={externalApps.openAppSettings}
        />
      )}
      {isOn && trip.progress?.hasAlerted && (
        <Banner tone="warning" title={trip.alert.title} message={trip.alert.body} />
      )}
    </Column>
  );
}
