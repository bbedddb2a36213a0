import { useRouter } from 'expo-router';
import { useAccount } from '@/hooks/useAccount';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';
import { clearAccount } from '@/store/account';
import { callApi } from '@/store/callApi';
import { countUnsentMessages } from '@/store/chats';
import { getUnsentEntries } from '@/store/outbox';
import { enqueueRevocation } from '@/store/tokenRevocation';
import { useStores } from '@/store/useStores';

/**
 * Returns a function that signs out and removes the account's data from this device, after asking
 * if anything is unsent. `here` works offline; `everywhere` needs the server's response.
 */
export function useSignOut(): (scope: 'here' | 'everywhere') => Promise<void> {
  const { t } = useTranslation();
  const { id: userId } = useAccount();
  const stores = useStores();
  const router = useRouter();
  const confirm = useConfirm();
  const toast = useToast();

  async function confirmLossOfUnsentData(): Promise<boolean> {
    const actionCount = getUnsentEntries(stores, userId).length;
    const messageCount = countUnsentMessages(stores, userId);
    const sentences = [
      actionCount > 0 && t('connection.unsent.actions', { count: actionCount }),
      messageCount > 0 && t('connection.unsent.messages', { count: messageCount }),
    ].filter(Boolean);
    if (sentences.length === 0) return true;
    return confirm({
      title: t('connection.unsent.title'),
      message: sentences.join(' '),
      confirmLabel: t('connection.unsent.confirm'),
      cancelLabel: t('connection.unsent.cancel'),
      isDestructive: true,
    });
  }

  return async (scope) => {
    if (!(await confirmLossOfUnsentData())) return;

    if (scope === 'everywhere') {
      const input = { body: { everywhere: true } };
      const result = await callApi(stores, 'signOut', input, stores.services.createUuid());
      if (!result.ok) return toast.showFailure(result.error);
    } else {
      enqueueRevocation(stores);
    }
    router.dismissTo('/');
    clearAccount(stores, userId);
  };
}
