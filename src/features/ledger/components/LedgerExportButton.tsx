import type { Group, LedgerFilter } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { Button, IconButton, Sheet, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useExportLedger } from '../hooks/useExportLedger';
import { formatLedgerFilter } from '../ledgerText';

interface LedgerExportButtonProps {
  group: Group;
  filter: LedgerFilter;
}

export function LedgerExportButton({ group, filter }: LedgerExportButtonProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const [isOpen, setIsOpen] = useState(false);
  const fullExport = useExportLedger(group);
  const filteredExport = useExportLedger(group);
  return (
    <>
      <IconButton
        icon="download"
        label={t('ledger.export.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('ledger.export.title')} onClose={() => setIsOpen(false)}>
          <Text color="quiet">{t('ledger.export.message')}</Text>
          <Button
            label={t('ledger.export.everything')}
            isBusy={fullExport.isPending}
            onPress={() => fullExport.exportLedger({ status: 'all' })}
          />
          <Button
            variant="outlined"
            label={t('ledger.export.filtered', { filter: formatLedgerFilter(translator, filter) })}
            isBusy={filteredExport.isPending}
            onPress={() => filteredExport.exportLedger(filter)}
          />
        </Sheet>
      )}
    </>
  );
}
