import { useRouter } from 'expo-router';
import { useAccount } from '@/hooks/useAccount';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';
import { clearAccount } from '@/store/account';
import { callApi } from '@/store/callApi';
import { getUnsentEntries } from '@/store/outbox';
import { useStores } from '@/store/useStores';

/**
 * Returns a function that signs out and removes the account's data from this device, after asking
 * if any action is unsent. `here` works offline; `everywhere` needs the server's response.
 */
export function useSignOut(): (scope: 'here' | 'everywhere') => Promise<void> {
  const { t } = useTranslation();
  const { id: userId } = useAccount();
  const stores = useStores();
  const router = useRouter();
  const confirm = useConfirm();
  const toast = useToast();

  async function confirmLossOfUnsentActions(): Promise<boolean> {
    const count = getUnsentEntries(stores, userId).length;
    if (count === 0) return true;
    return confirm({
      title: t('connection.unsent.title'),
      message: t('connection.unsent.message', { count }),
      confirmLabel: t('connection.unsent.confirm'),
      cancelLabel: t('connection.unsent.cancel'),
      isDestructive: true,
    });
  }

  return async (scope) => {
    if (!(await confirmLossOfUnsentActions())) return;

    const everywhere = scope === 'everywhere';
    const revocation = callApi(
      stores,
      'signOut',
      { body: { everywhere } },
      stores.services.createUuid(),
    );
    if (everywhere) {
      const result = await revocation;
      if (!result.ok) return toast.showFailure(result.error);
    }
    router.dismissTo('/');
    clearAccount(stores, userId);
  };
}
