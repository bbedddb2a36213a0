import type { ReactNode } from 'react';
import { SearchField } from '@/components/inputs';
import { Column, QueryView, ShowMoreButton, Text } from '@/components/ui';
import type { PagedQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';

interface PeopleSearchProps<Item> {
  search: string;
  onSearchChange: (search: string) => void;
  query: PagedQuery<Item>;
  /** Shown when there is nobody to search among. */
  emptyMessage: string;
  renderPerson: (person: Item) => ReactNode;
  /** Shown between the field and the results. */
  children?: ReactNode;
}

export function PeopleSearch<Item>({
  search,
  onSearchChange,
  query,
  emptyMessage,
  renderPerson,
  children,
}: PeopleSearchProps<Item>): ReactNode {
  const { t } = useTranslation();
  return (
    <Column>
      <SearchField label={t('sessions.search.label')} value={search} onChange={onSearchChange} />
      {children}
      <QueryView query={query}>
        {(people) =>
          people.length > 0 ? (
            people.map(renderPerson)
          ) : (
            <Text color="quiet">{search ? t('sessions.search.noMatch') : emptyMessage}</Text>
          )
        }
      </QueryView>
      <ShowMoreButton query={query} />
    </Column>
  );
}
