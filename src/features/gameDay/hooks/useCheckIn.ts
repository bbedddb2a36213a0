import { getClubPoint, getDistanceM, isInsideGeofence, type Session } from '@arba/domain';
import { useState } from 'react';
import { useEnqueueAction } from '@/hooks/useOutbox';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';
import { getServerNow } from '@/store/serverClock';
import { useStores } from '@/store/useStores';
import { formatDistance } from '../formatDistance';

interface CheckInAction {
  checkIn: () => Promise<void>;
  isLocating: boolean;
}

/** Checks in by geofence, or manually when the club has no coordinates or the device gives no fix. */
export function useCheckIn({ id, club }: Pick<Session, 'id' | 'club'>): CheckInAction {
  const stores = useStores();
  const translator = useTranslation();
  const { showToast } = useToast();
  const enqueueAction = useEnqueueAction(id);
  const [isLocating, setIsLocating] = useState(false);

  async function checkIn(): Promise<void> {
    // The time spent waiting for a fix must not count towards a late fee.
    const tappedAt = getServerNow(stores);
    const clubPoint = getClubPoint(club);
    setIsLocating(true);
    const fix = clubPoint && (await stores.services.locator.readFix());
    setIsLocating(false);

    if (clubPoint && fix && !isInsideGeofence(fix, clubPoint)) {
      const distance = formatDistance(translator, getDistanceM(fix, clubPoint));
      const message = translator.t('travel.outsideGeofence', { distance, clubName: club.name });
      showToast({ tone: 'warning', message });
    } else {
      enqueueAction({ type: 'checkIn', method: fix ? 'geofence' : 'manual' }, tappedAt);
    }
  }
  return { checkIn, isLocating };
}
