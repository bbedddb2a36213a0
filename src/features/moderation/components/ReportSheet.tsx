import type { Person } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { Card, ListItem, Sheet } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useToast } from '@/hooks/useToast';
import { formatPersonName, useTranslation } from '@/i18n';
import { ReportForm } from './ReportForm';

interface ReportSheetProps {
  person: Pick<Person, 'id' | 'displayName'>;
  /** The chat message by `person` that a report is about. */
  messageId?: string;
  onClose: () => void;
}

/** Offers to report or block another person. */
export function ReportSheet({ person, messageId, onClose }: ReportSheetProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const toast = useToast();
  const block = useApiCommand('blockPerson');
  const unblock = useApiCommand('unblockPerson');
  const [isReporting, setIsReporting] = useState(false);
  const name = formatPersonName(translator, person);
  const reportTitle = t(messageId ? 'moderation.reportMessage' : 'moderation.reportPerson');

  async function blockPerson(): Promise<void> {
    const input = { params: { id: person.id } };
    if (!(await block.sendWithToast(input)).ok) return;
    onClose();
    toast.showSuccess(t('moderation.blocked', { name }), {
      label: t('moderation.unblock'),
      onPress: () => unblock.sendWithToast(input, t('moderation.unblocked', { name })),
    });
  }

  return (
    <Sheet title={isReporting ? reportTitle : name} onClose={onClose}>
      {isReporting ? (
        <ReportForm personId={person.id} name={name} messageId={messageId} onSent={onClose} />
      ) : (
        <Card>
          <ListItem
            icon="flag"
            title={reportTitle}
            subtitle={t('moderation.reportHint')}
            onPress={() => setIsReporting(true)}
          />
          <ListItem
            isDestructive
            icon="slash"
            title={t('moderation.block')}
            subtitle={t('moderation.blockHint')}
            onPress={blockPerson}
          />
        </Card>
      )}
    </Sheet>
  );
}
