import { getWeekday, toGstDate, toInstant } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { Card, EmptyState, FloatingButton, ListScreen } from '@/components/ui';
import { useWorkplace } from '@/features/clubs/hooks/useWorkplace';
import { useWorkspaceLayout } from '@/features/clubs/hooks/useWorkspaceLayout';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { DEFAULT_BLOCK_TIME, createBlockDraft } from '../blockForm';
import { BlockFormSheet } from '../components/BlockFormSheet';
import { BlockSheet } from '../components/BlockSheet';
import { BlockSummary } from '../components/BlockSummary';

export function BlocksScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasRail } = useWorkspaceLayout();
  const today = toGstDate(useNow());
  const blocks = usePagedQuery('listCourtBlocks', { params: { id: useWorkplace().id } });
  const [blockId, setBlockId] = useState<string | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <ListScreen
        title={t('blocks.title')}
        subtitle={t('blocks.subtitle')}
        parentHref={hasRail ? undefined : '/club/settings'}
        query={blocks}
        getKey={(block) => block.id}
        renderItem={(block) => (
          <Card onPress={() => setBlockId(block.id)}>
            <BlockSummary block={block} />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon="slash"
            title={t('blocks.emptyTitle')}
            message={t('blocks.emptyMessage')}
          />
        }
        floatingButton={
          <FloatingButton isExtended label={t('blocks.add')} onPress={() => setIsAdding(true)} />
        }
      />
      {blockId && <BlockSheet blockId={blockId} onClose={() => setBlockId(null)} />}
      {isAdding && (
        <BlockFormSheet
          block={createBlockDraft({
            court: 1,
            start: toInstant(today, DEFAULT_BLOCK_TIME),
            recurringWeekday: getWeekday(today),
          })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
