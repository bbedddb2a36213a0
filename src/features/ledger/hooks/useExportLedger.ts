import { getLedgerFileName, type Group, type LedgerFilter } from '@arba/domain';
import { useFileExport } from '@/hooks/useFileExport';

interface LedgerExport {
  exportLedger: (filter: LedgerFilter) => Promise<void>;
  isPending: boolean;
}

/** Downloads a group's ledger as CSV and hands the file to the share sheet. */
export function useExportLedger(group: Group): LedgerExport {
  const { exportFile, isPending } = useFileExport('exportLedger');

  function exportLedger({ status, month }: LedgerFilter): Promise<void> {
    const query = { month, status: status === 'all' ? undefined : status };
    return exportFile(getLedgerFileName(group.name, month), { params: { id: group.id }, query });
  }

  return { exportLedger, isPending };
}
