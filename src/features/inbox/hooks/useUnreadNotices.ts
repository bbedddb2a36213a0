import { LIMITS, type UnreadNotice } from '@arba/domain';
import { usePagedQuery, type ApiQuery } from '@/hooks/useApiQuery';

/** The newest unread notices: one full page, which is more than the tab's badge can count. */
export function useUnreadNotices(): ApiQuery<UnreadNotice[]> {
  return usePagedQuery('listUnreadNotices', { query: { limit: LIMITS.pageSize } });
}
