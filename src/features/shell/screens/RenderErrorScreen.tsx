import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { FailureState, Screen } from '@/components/ui';
import { useTranslation } from '@/i18n';

/** Replaces a screen that threw while rendering. On a phone, an uncaught error closes the app. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} parentHref="/">
      <FailureState failure={{ status: 500, code: 'server_error' }} onRetry={retry} />
    </Screen>
  );
}
