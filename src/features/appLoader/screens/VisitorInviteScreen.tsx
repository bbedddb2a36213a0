import type { InvitePreview } from '@arba/domain';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { InvitePreviewView } from '@/features/invites/components/InvitePreviewView';
import { InviteStatusView } from '@/features/invites/components/InviteStatusView';
import { visitorAgreement } from '@/features/invites/visitorAgreement';
import type { ApiQuery } from '@/hooks/useApiQuery';

interface VisitorInviteScreenProps {
  code: string;
  previewQuery: ApiQuery<InvitePreview>;
  onAgree: () => void;
}

/** Shows an invite before the app has loaded. `OpenInviteScreen` continues from the agreement. */
export function VisitorInviteScreen({
  code,
  previewQuery,
  onAgree,
}: VisitorInviteScreenProps): ReactNode {
  const { data: preview, error, refetch } = previewQuery;
  const hasAgreed = useStore(visitorAgreement, (agreement) => agreement.code === code);

  function agreeToInvite(): void {
    visitorAgreement.setState({ code });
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
