import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { isTransientFailure, type ApiFailure } from '@/core/api';
import type { ApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton, type SkeletonShape } from './Skeleton';

interface FailureStateProps {
  failure: ApiFailure;
  onRetry?: () => void;
}

export function FailureState({ failure, onRetry }: FailureStateProps): ReactNode {
  const { t, describeError } = useTranslation();
  const router = useRouter();
  const message = describeError(failure);

  if (isTransientFailure(failure)) {
    const isOffline = failure.code === 'unreachable';
    return (
      <EmptyState
        icon={isOffline ? 'wifi-off' : 'alert-circle'}
        title={t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
        message={message}
      >
        {onRetry && <Button variant="outlined" label={t('common.retry')} onPress={onRetry} />}
      </EmptyState>
    );
  }
  const isForbidden = failure.code === 'forbidden';
  return (
    <EmptyState
      icon={isForbidden ? 'lock' : 'search'}
      title={t(isForbidden ? 'common.forbiddenTitle' : 'common.notFoundTitle')}
      message={message}
    >
      <Button variant="outlined" label={t('common.goHome')} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}

/** The query's data, unless the server has since refused it. Cached data stays usable offline. */
export function getUsableData<Data>({ data, error }: ApiQuery<Data>): Data | undefined {
  return error && !isTransientFailure(error) ? undefined : data;
}

interface QueryViewProps<Data> {
  query: ApiQuery<Data>;
  skeleton?: SkeletonShape;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, error, offline or no-permission state. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const data = getUsableData(query);
  if (data !== undefined) return children(data);
  return query.error ? (
    <FailureState failure={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton shape={skeleton} />
  );
}
