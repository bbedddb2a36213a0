import { getClubPoint, getDirectionsPoint, type MapPoint, type Session } from '@arba/domain';
import { useMemo } from 'react';
import { useSessionGuide } from './useSessionGuide';

/** The point that distances are measured to: the club's, or failing that its entrance pin. */
export function useDestination(session: Session): MapPoint | null {
  const { club } = session;
  const entrancePin = useSessionGuide(session)?.entrancePin;
  return useMemo(
    () => getClubPoint(club) ?? getDirectionsPoint(club, entrancePin),
    [club, entrancePin],
  );
}
