import { formatGstDay, toGstDate, type CourtBlock, type Instant } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { Button, Card, Column, QueryView, Sheet } from '@/components/ui';
import { useWorkplace } from '@/features/clubs/hooks/useWorkplace';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useConfirm } from '@/hooks/useConfirm';
import { useTranslation } from '@/i18n';
import { BlockFormSheet } from './BlockFormSheet';
import { BlockSummary } from './BlockSummary';

interface BlockSheetProps {
  blockId: string;
  /** The occurrence that was tapped in the grid, which a weekly block can skip. */
  occurrenceStart?: Instant;
  onClose: () => void;
}

export function BlockSheet({ blockId, occurrenceStart, onClose }: BlockSheetProps): ReactNode {
  const { t, locale } = useTranslation();
  const confirm = useConfirm();
  const params = { id: useWorkplace().id, blockId };
  const updateBlock = useApiCommand('updateCourtBlock');
  const deleteBlock = useApiCommand('deleteCourtBlock');
  const query = useApiQuery('getCourtBlock', { params }, { enabled: !deleteBlock.isPending });
  const [isEditing, setIsEditing] = useState(false);

  async function skipOccurrence(block: CourtBlock, start: Instant): Promise<void> {
    const body = { ...block, skippedDates: [...block.skippedDates, toGstDate(start)] };
    if ((await updateBlock.sendWithToast({ params, body })).ok) onClose();
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('blocks.remove'),
      message: t('blocks.removeMessage'),
      confirmLabel: t('clubs.remove'),
      isDestructive: true,
    });
    if (isConfirmed && (await deleteBlock.sendWithToast({ params })).ok) onClose();
  }

  return (
    <Sheet title={t('blocks.detailTitle')} onClose={onClose}>
      <QueryView query={query}>
        {(block) => (
          <Column>
            <Card>
              <BlockSummary block={block} />
            </Card>
            {occurrenceStart && block.recurringWeekday ? (
              <Button
                label={t('blocks.skipDate', { day: formatGstDay(occurrenceStart, locale) })}
                isBusy={updateBlock.isPending}
                onPress={() => skipOccurrence(block, occurrenceStart)}
              />
            ) : null}
            <Button
              variant="outlined"
              label={t('blocks.edit')}
              onPress={() => setIsEditing(true)}
            />
            <Button
              variant="danger"
              label={t('blocks.remove')}
              isBusy={deleteBlock.isPending}
              onPress={confirmRemoval}
            />
            {isEditing && <BlockFormSheet block={block} onClose={() => setIsEditing(false)} />}
          </Column>
        )}
      </QueryView>
    </Sheet>
  );
}
