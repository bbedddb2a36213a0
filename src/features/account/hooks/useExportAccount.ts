import { ACCOUNT_EXPORT_FILE_NAME, endpoints } from '@arba/domain';
import { useState } from 'react';
import { useToast } from '@/hooks/useToast';
import { callApi } from '@/store/callApi';
import { useStores } from '@/store/useStores';

interface AccountExport {
  exportAccount: () => Promise<void>;
  isPending: boolean;
}

export function useExportAccount(): AccountExport {
  const stores = useStores();
  const toast = useToast();
  const [isPending, setIsPending] = useState(false);

  async function exportAccount(): Promise<void> {
    if (isPending) return;
    setIsPending(true);
    const result = await callApi(stores, 'exportMyData', {});
    setIsPending(false);
    if (!result.ok) return toast.showFailure(result.error);
    await stores.services.sharing.shareFile({
      name: ACCOUNT_EXPORT_FILE_NAME,
      mediaType: endpoints.exportMyData.produces,
      content: result.value,
    });
  }
  return { exportAccount, isPending };
}
