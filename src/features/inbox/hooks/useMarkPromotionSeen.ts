import { useEffect } from 'react';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { callApi } from '@/store/callApi';
import { useStores } from '@/store/useStores';
import { useUnreadNotices } from './useUnreadNotices';

/** A player who looks at the session has seen their promotion, whether or not they open the Inbox. */
export function useMarkPromotionSeen(sessionId: string): void {
  const stores = useStores();
  const isVisible = useIsScreenVisible();
  const noticeId = useUnreadNotices().data?.find(
    (notice) => notice.kind === 'promoted' && notice.sessionId === sessionId,
  )?.id;

  useEffect(() => {
    if (!noticeId || !isVisible) return;
    const input = { params: { id: noticeId } };
    void callApi(stores, 'markNoticeRead', input, stores.services.createUuid());
  }, [stores, noticeId, isVisible]);
}
