import type { ReactNode } from 'react';
import { FailureState, Screen } from '@/components/ui';
import { useTranslation } from '@/i18n';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} parentHref="/">
      <FailureState failure={{ status: 404, code: 'not_found' }} />
    </Screen>
  );
}
