import { useRouter } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { getUsableData } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useStores } from '@/store/useStores';
import { getDestinationHref } from '../getDestinationHref';
import { InvitePreviewView } from './InvitePreviewView';
import { InviteStatus } from './InviteStatus';

interface InviteReviewProps {
  code: string;
  onAgree: () => void;
}

/** Asks whether to accept the invite. Someone who already belongs there is taken straight in. */
export function InviteReview({ code, onAgree }: InviteReviewProps): ReactNode {
  const router = useRouter();
  const isSignedIn = useStore(useStores().auth, (state) => state.user !== null);
  const input = { params: { code } };
  const previewQuery = useApiQuery('previewInvite', input);
  const destinationQuery = useApiQuery('getInviteDestination', input, { enabled: isSignedIn });
  const preview = getUsableData(previewQuery);
  const destination = destinationQuery.isFetching ? undefined : getUsableData(destinationQuery);
  const memberHref =
    destination?.isMember && preview?.playerName === null ? getDestinationHref(destination) : null;

  useEffect(() => {
    if (memberHref) router.dismissTo(memberHref);
  }, [router, memberHref]);

  if (!preview || memberHref || (destinationQuery.isFetching && !destinationQuery.data)) {
    return <InviteStatus failure={previewQuery.error} onRetry={previewQuery.refetch} />;
  }
  return <InvitePreviewView code={code} preview={preview} onAgree={onAgree} parentHref="/" />;
}
