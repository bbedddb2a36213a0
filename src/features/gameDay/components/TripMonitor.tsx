import { isExpectedAtClub, isInTripWindow, type Session, type TripEvent } from '@arba/domain';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useServices } from '@/core/services';
import { useAccount } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { usePermission } from '@/hooks/usePermission';
import { useSession } from '@/hooks/useSession';
import { useSignOutListener } from '@/hooks/useSignOutListener';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';
import { useCurrentTrip, useTripPlan } from '../hooks/useTrip';

/** Resumes the trip after a restart, and updates it when the session moves. */
function TripPlanSync({ session }: { session: Session }): null {
  const { tripTracker } = useServices();
  const plan = useTripPlan(session);
  useEffect(() => {
    void (plan ? tripTracker.startTrip(plan) : tripTracker.stopTrip());
  }, [tripTracker, plan]);
  return null;
}

/** Stops the trip on a check-in, a drop, a cancellation, a loss of access or its deadline. */
function TripSessionSync({ sessionId }: { sessionId: string }): ReactNode {
  const { tripTracker } = useServices();
  const { id: userId } = useAccount();
  const { data: session, error } = useSession(sessionId);
  const now = useNow();
  const isOver =
    error?.code === 'not_found' ||
    (session !== undefined && !(isExpectedAtClub(session, userId) && isInTripWindow(session, now)));

  useEffect(() => {
    if (isOver) void tripTracker.stopTrip();
  }, [tripTracker, isOver]);
  return session && !isOver && <TripPlanSync session={session} />;
}

/** Keeps the current trip in sync with its session, and reports its events on any screen. */
export function TripMonitor(): ReactNode {
  const { t } = useTranslation();
  const { tripTracker } = useServices();
  const { showToast, showSuccess } = useToast();
  const trip = useCurrentTrip();
  const isShownByDevice = usePermission('notifications').state === 'granted';

  const reportEvent = useEffectEvent((event?: TripEvent) => {
    if (event === 'arrived') showSuccess(t('gameDay.trip.arrived'));
    if (event === 'headingAway' && trip && !isShownByDevice) {
      showToast({ tone: 'warning', message: trip.alert.body });
    }
  });
  useEffect(() => tripTracker.subscribe((event) => reportEvent(event)), [tripTracker]);
  useSignOutListener(() => void tripTracker.stopTrip());
  return trip && <TripSessionSync key={trip.sessionId} sessionId={trip.sessionId} />;
}
