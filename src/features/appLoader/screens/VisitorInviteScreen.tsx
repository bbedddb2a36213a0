import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { ApiResult } from '@/core/api';
import { InvitePreviewView } from '@/features/invites/components/InvitePreviewView';
import { InviteStatusView } from '@/features/invites/components/InviteStatusView';
import { inviteAgreement } from '@/features/invites/inviteAgreement';
import { createQueryClient, unwrapResult } from '@/store/queryClient';

export type FetchInvitePreview = (code: string) => Promise<ApiResult<'previewInvite'>>;

interface VisitorInviteScreenProps {
  code: string;
  fetchPreview: FetchInvitePreview;
  onAgree: () => void;
}

/** Shows an invite before the app has loaded. `OpenInviteScreen` continues from the agreement. */
export function VisitorInviteScreen({
  code,
  fetchPreview,
  onAgree,
}: VisitorInviteScreenProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const {
    data: preview,
    error,
    refetch,
  } = useQuery(
    { queryKey: [code], queryFn: async () => unwrapResult(await fetchPreview(code)) },
    queryClient,
  );
  const hasAgreed = useStore(inviteAgreement, (agreement) => agreement.code === code);

  function agreeToInvite(): void {
    inviteAgreement.setState({ code });
    onAgree();
  }

  if (!preview) {
    return (
      <InviteStatusView
        failure={error}
        onRetry={refetch}
        onEnterAnother={() => location.replace('/join')}
      />
    );
  }
  return (
    <InvitePreviewView code={code} preview={preview} isBusy={hasAgreed} onAgree={agreeToInvite} />
  );
}
