import type { ReactNode } from 'react';
import { FailureState, Screen, Skeleton } from '@/components/ui';
import { useTranslation } from '@/i18n';

/** Shown while the app's chunk downloads, or after the download has failed. */
export function LoadingScreen({ hasFailed }: { hasFailed: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      {hasFailed ? (
        // A reload also recovers when a new release has replaced the chunk.
        <FailureState
          failure={{ status: 0, code: 'unreachable' }}
          onRetry={() => location.reload()}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
