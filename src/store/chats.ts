import { sumBy } from '@arba/domain';
import type { Stores } from './createStores';
import type { ChatsState, UnsentChat } from './state';

type ChatKey = Pick<UnsentChat, 'userId' | 'requestId'>;
type ChatUpdate = (chat: UnsentChat) => Partial<Pick<UnsentChat, 'draft' | 'messages'>>;

export function findChat({ chats }: ChatsState, key: ChatKey): UnsentChat | undefined {
  return chats.find((chat) => chat.userId === key.userId && chat.requestId === key.requestId);
}

/** A chat that is left with no draft and no messages is removed from the device. */
export function updateChat(stores: Stores, key: ChatKey, getChanges: ChatUpdate): void {
  stores.chats.setState((state) => {
    const previous = findChat(state, key) ?? { ...key, draft: '', messages: [] };
    const updated = { ...previous, ...getChanges(previous) };
    const others = state.chats.filter((chat) => chat !== previous);
    const isEmpty = updated.draft === '' && updated.messages.length === 0;
    return { chats: isEmpty ? others : [...others, updated] };
  });
}

/** Counts the drafts and the unconfirmed messages of the account `userId`. */
export function countUnsentMessages(stores: Stores, userId: string): number {
  return sumBy(
    stores.chats.getState().chats.filter((chat) => chat.userId === userId),
    ({ draft, messages }) => messages.length + (draft.trim() === '' ? 0 : 1),
  );
}

export function removeChats(stores: Stores, userId: string): void {
  stores.chats.setState(({ chats }) => ({ chats: chats.filter((chat) => chat.userId !== userId) }));
}
