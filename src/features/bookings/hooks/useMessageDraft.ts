import { useStore } from 'zustand';
import { useAccount } from '@/hooks/useAccount';
import { findChat, updateChat } from '@/store/chats';
import { useStores } from '@/store/useStores';

/** The account's unsent text in one chat. It is stored on the device. */
export function useMessageDraft(requestId: string): [string, (draft: string) => void] {
  const stores = useStores();
  const key = { userId: useAccount().id, requestId };
  const draft = useStore(stores.chats, (state) => findChat(state, key)?.draft ?? '');
  return [draft, (text) => updateChat(stores, key, () => ({ draft: text }))];
}
