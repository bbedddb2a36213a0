import { useState, type ReactNode } from 'react';
import { Button, Card, Section } from '@/components/ui';
import { useTranslation } from '@/i18n';

const DEFAULT_PAGE_SIZE = 24;

interface PagedSectionProps<Item> {
  title: string;
  accessory?: ReactNode;
  items: Item[];
  pageSize?: number;
  renderItem: (item: Item) => ReactNode;
}

/** A titled card that shows its items a page at a time, and is absent while it has none. */
export function PagedSection<Item>({
  items,
  pageSize = DEFAULT_PAGE_SIZE,
  renderItem,
  ...section
}: PagedSectionProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [pageCount, setPageCount] = useState(1);
  const shownItems = items.slice(0, pageCount * pageSize);
  if (items.length === 0) return null;
  return (
    <Section {...section}>
      <Card gap="xs">
        {shownItems.map(renderItem)}
        {shownItems.length < items.length && (
          <Button
            variant="plain"
            label={t('common.showMore')}
            onPress={() => setPageCount(pageCount + 1)}
          />
        )}
      </Card>
    </Section>
  );
}
