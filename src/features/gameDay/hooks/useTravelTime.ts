import { estimateTravelMin, getDistanceM, type Session } from '@arba/domain';
import { useStore } from 'zustand';
import { usePermission } from '@/hooks/usePermission';
import { useStores } from '@/store/useStores';
import { useDestination } from './useDestination';
import { useLocationFix } from './useLocationFix';

export interface TravelTime {
  /** The player's own minutes to this club, which replace the estimate. */
  ownMin: number | undefined;
  setOwnMin: (minutes: number | undefined) => void;
  estimate: { minutes: number; distanceM: number } | undefined;
  isLocating: boolean;
  /** Present when an estimate needs only the location permission. */
  requestLocation?: () => void;
}

export function useTravelTime(session: Session): TravelTime {
  const { preferences } = useStores();
  const { clubId } = session;
  const ownMin = useStore(preferences, (state) => state.travelMinByClubId[clubId]);
  const destination = useDestination(session);
  const permission = usePermission('locator');
  const canLocate = destination !== null && permission.state === 'granted';
  const fix = useLocationFix(canLocate);

  function setOwnMin(minutes: number | undefined): void {
    preferences.setState(({ travelMinByClubId }) => ({
      travelMinByClubId: { ...travelMinByClubId, [clubId]: minutes },
    }));
  }

  return {
    ownMin,
    setOwnMin,
    estimate:
      canLocate && fix
        ? {
            minutes: estimateTravelMin(fix, destination),
            distanceM: getDistanceM(fix, destination),
          }
        : undefined,
    isLocating: canLocate && fix === undefined,
    requestLocation:
      destination && permission.state === 'undetermined' ? permission.request : undefined,
  };
}
