import { useRouter } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, Screen, getUsableData } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { useStores } from '@/store/useStores';
import { getDestinationHref } from '../getDestinationHref';
import { InviteDetails } from './InviteDetails';
import { InviteStatus } from './InviteStatus';
import { OpenAppButton } from './OpenAppButton';

interface InviteReviewProps {
  code: string;
  onAgree: () => void;
}

/** Asks whether to accept the invite. Someone who already belongs there is taken straight in. */
export function InviteReview({ code, onAgree }: InviteReviewProps): ReactNode {
  const { t } = useTranslation();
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
  const agreeLabel = preview.playerName
    ? t('invites.preview.claim', { name: preview.playerName })
    : t(`invites.preview.accept.${preview.type}`);
  return (
    <Screen
      title={t('invites.preview.title')}
      parentHref="/"
      footer={
        <>
          <Button label={agreeLabel} onPress={onAgree} />
          <OpenAppButton code={code} />
        </>
      }
    >
      <InviteDetails preview={preview} />
    </Screen>
  );
}
