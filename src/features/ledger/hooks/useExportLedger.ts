import { endpoints, getLedgerFileName, type Group, type LedgerFilter } from '@arba/domain';
import { useState } from 'react';
import { useToast } from '@/hooks/useToast';
import { callApi } from '@/store/callApi';
import { useStores } from '@/store/useStores';

interface LedgerExport {
  exportLedger: (filter: LedgerFilter) => Promise<void>;
  isPending: boolean;
}

/** Downloads a group's ledger as CSV and hands the file to the share sheet. */
export function useExportLedger(group: Group): LedgerExport {
  const stores = useStores();
  const toast = useToast();
  const [isPending, setIsPending] = useState(false);

  async function exportLedger({ status, month }: LedgerFilter): Promise<void> {
    setIsPending(true);
    const query = { month, status: status === 'all' ? undefined : status };
    const result = await callApi(stores, 'exportLedger', { params: { id: group.id }, query });
    setIsPending(false);
    if (!result.ok) return toast.showFailure(result.error);
    await stores.services.sharing.shareFile({
      name: getLedgerFileName(group.name, month),
      mediaType: endpoints.exportLedger.produces,
      content: result.value,
    });
  }

  return { exportLedger, isPending };
}
