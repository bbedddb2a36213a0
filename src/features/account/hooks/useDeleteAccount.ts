import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';
import { clearAccount } from '@/store/account';
import { callApi } from '@/store/callApi';
import { useStores } from '@/store/useStores';

interface AccountDeletion {
  deleteAccount: () => Promise<void>;
  isPending: boolean;
}

/** Calls the API directly, because `useApiCommand` would refresh queries with the revoked token. */
export function useDeleteAccount(): AccountDeletion {
  const { t } = useTranslation();
  const { id: userId } = useAccount();
  const router = useRouter();
  const stores = useStores();
  const toast = useToast();
  const [isPending, setIsPending] = useState(false);

  async function deleteAccount(): Promise<void> {
    setIsPending(true);
    const result = await callApi(stores, 'deleteMe', {}, stores.services.createUuid());
    setIsPending(false);
    if (!result.ok) return toast.showFailure(result.error);
    router.dismissTo('/');
    clearAccount(stores, userId);
    toast.showSuccess(t('account.deleted'));
  }
  return { deleteAccount, isPending };
}
