import { endpoints, type InputOf } from '@arba/domain';
import { useState } from 'react';
import { callApi } from '@/store/callApi';
import { useStores } from '@/store/useStores';
import { useToast } from './useToast';

type ExportEndpointName = 'exportLedger' | 'exportMyData';

interface FileExport<Name extends ExportEndpointName> {
  exportFile: (fileName: string, input: InputOf<Name>) => Promise<void>;
  isPending: boolean;
}

/** Downloads a file from the endpoint `name` and hands it to the share sheet. */
export function useFileExport<Name extends ExportEndpointName>(name: Name): FileExport<Name> {
  const stores = useStores();
  const toast = useToast();
  const [isPending, setIsPending] = useState(false);

  async function exportFile(fileName: string, input: InputOf<Name>): Promise<void> {
    if (isPending) return;
    setIsPending(true);
    const result = await callApi(stores, name, input);
    setIsPending(false);
    if (!result.ok) return toast.showFailure(result.error);
    await stores.services.sharing.shareFile({
      name: fileName,
      mediaType: endpoints[name].produces,
      content: result.value,
    });
  }
  return { exportFile, isPending };
}
