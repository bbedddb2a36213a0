import type { Href } from 'expo-router';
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

export interface InviteStatusViewProps {
  /** Null while the request is under way. */
  failure: ApiFailure | null;
  onRetry: () => void;
  onEnterAnother: () => void;
  parentHref?: Href;
}

function StatusContent({ failure, onRetry, onEnterAnother }: InviteStatusViewProps): ReactNode {
  const translator = useTranslation();
  if (!failure) return <Skeleton />;
  if (isTransientFailure(failure)) return <FailureState failure={failure} onRetry={onRetry} />;
  return (
    <EmptyState icon="link" {...describeRefusal(translator, failure)}>
      <Button
        variant="outlined"
        label={translator.t('invites.failure.enterAnother')}
        onPress={onEnterAnother}
      />
    </EmptyState>
  );
}

/** The screen of an invite that is loading, or that cannot be used. */
export function InviteStatusView(props: InviteStatusViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('invites.failure.title')} parentHref={props.parentHref}>
      <StatusContent {...props} />
    </Screen>
  );
}
