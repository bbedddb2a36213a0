import { getTripDeadline, type Session } from '@arba/domain';
import { useMemo, useSyncExternalStore } from 'react';
import { useServices } from '@/core/services';
import type { Trip, TripPlan } from '@/core/tripTracker';
import { useTranslation } from '@/i18n';
import { toDeviceTimeMs } from '@/store/serverClock';
import { useStores } from '@/store/useStores';
import { useDestination } from './useDestination';

export function useCurrentTrip(): Trip | null {
  const { tripTracker } = useServices();
  return useSyncExternalStore(tripTracker.subscribe, tripTracker.getTrip);
}

/** The plan of a trip to `session`; null when its club has no map point. */
export function useTripPlan(session: Session): TripPlan | null {
  const { t } = useTranslation();
  const destination = useDestination(session);
  const endsAtMs = toDeviceTimeMs(useStores(), getTripDeadline(session));
  const sessionId = session.id;
  const clubName = session.club.name;

  return useMemo(
    () =>
      destination && {
        sessionId,
        destination,
        endsAtMs,
        alert: {
          id: `trip/${sessionId}`,
          kind: 'trip',
          title: t('gameDay.trip.awayTitle'),
          body: t('gameDay.trip.awayMessage', { clubName }),
          path: `/sessions/${sessionId}/game-day`,
        },
        ongoingText: {
          title: t('gameDay.trip.ongoingTitle'),
          body: t('gameDay.trip.ongoingMessage'),
        },
      },
    [t, destination, endsAtMs, sessionId, clubName],
  );
}
