import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState, FailureState, Screen, Skeleton } from '@/components/ui';
import { isTransientFailure, type ApiFailure } from '@/core/api';
import { useTranslation, type Translator } from '@/i18n';

function describeRefusal(
  { t, describeError }: Translator,
  failure: ApiFailure,
): { title: string; message: string } {
  switch (failure.code) {
    case 'invite_invalid':
      return { title: describeError(failure), message: t('invites.failure.invalidMessage') };
    case 'not_found':
      return {
        title: t('invites.failure.unknownTitle'),
        message: t('invites.failure.unknownMessage'),
      };
    default:
      return { title: t('invites.failure.refusedTitle'), message: describeError(failure) };
  }
}

interface InviteStatusProps {
  /** Null while the request is under way. */
  failure: ApiFailure | null;
  onRetry: () => void;
}

function StatusContent({ failure, onRetry }: InviteStatusProps): ReactNode {
  const translator = useTranslation();
  const router = useRouter();
  if (!failure) return <Skeleton />;
  if (isTransientFailure(failure)) return <FailureState failure={failure} onRetry={onRetry} />;
  return (
    <EmptyState icon="link" {...describeRefusal(translator, failure)}>
      <Button
        variant="outlined"
        label={translator.t('invites.failure.enterAnother')}
        onPress={() => router.dismissTo('/join')}
      />
    </EmptyState>
  );
}

/** The screen of an invite that is loading, or that cannot be used. */
export function InviteStatus(props: InviteStatusProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('invites.failure.title')} parentHref="/">
      <StatusContent {...props} />
    </Screen>
  );
}
