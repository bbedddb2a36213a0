import { useState } from 'react';
import { useAccount } from '@/hooks/useAccount';

const draftsByKey = new Map<string, string>();

/** The account's unsent text in one chat. It is kept while the user looks at other screens. */
export function useMessageDraft(requestId: string): [string, (text: string) => void] {
  const key = `${useAccount().id}/${requestId}`;
  const [draft, setDraft] = useState(draftsByKey.get(key) ?? '');

  function saveDraft(text: string): void {
    draftsByKey.set(key, text);
    setDraft(text);
  }

  return [draft, saveDraft];
}
