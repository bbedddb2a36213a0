import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { callApi } from '@/store/callApi';
import { useStores } from '@/store/useStores';
import { useUnreadNotices } from './useUnreadNotices';

/** A player who looks at the session has seen their promotion, whether or not they open the Inbox. */
export function useMarkPromotionSeen(sessionId: string): void {
  const stores = useStores();
  const noticeId = useUnreadNotices().data?.find(
    (notice) => notice.kind === 'promoted' && notice.sessionId === sessionId,
  )?.id;

  useFocusEffect(
    useCallback(() => {
      function markIfVisible(): void {
        if (!noticeId || AppState.currentState !== 'active') return;
        void callApi(
          stores,
          'markNoticeRead',
          { params: { id: noticeId } },
          stores.services.createUuid(),
        );
      }
      markIfVisible();
      const appStateSubscription = AppState.addEventListener('change', markIfVisible);
      return () => appStateSubscription.remove();
    }, [stores, noticeId]),
  );
}
