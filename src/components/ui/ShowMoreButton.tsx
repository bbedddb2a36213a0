import type { ReactNode } from 'react';
import type { PagedQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { Button } from './Button';

/** Loads the query's next page; renders nothing after the last one. */
export function ShowMoreButton({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="plain"
      label={t('common.showMore')}
      isBusy={query.isFetching}
      onPress={query.loadNextPage}
    />
  );
}
