import type { InvitePreview } from '@arba/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ApiResult } from '@/core/api';
import type { ApiQuery } from '@/hooks/useApiQuery';
import { createQueryClient, unwrapResult } from '@/store/queryClient';

export type FetchInvitePreview = (code: string) => Promise<ApiResult<'previewInvite'>>;

/** Reads the preview of the invite `code` without the app's stores. Without a `code` it is idle. */
export function useVisitorInvite(
  code: string | undefined,
  fetchPreview: FetchInvitePreview,
): ApiQuery<InvitePreview> {
  const [queryClient] = useState(createQueryClient);
  return useQuery(
    { queryKey: [code], queryFn: code ? () => fetchPreview(code).then(unwrapResult) : skipToken },
    queryClient,
  );
}
