import { findSignup, type Draw, type DrawSwap, type Person, type Session } from '@arba/domain';
import { useState } from 'react';
import { useApiCommand } from '@/hooks/useApiCommand';
import { formatPersonName, useTranslation } from '@/i18n';

export interface Swaps {
  /** The first player of a swap by two taps. */
  selected: Person | undefined;
  /** A swap that the server has not confirmed yet, and that the screen already shows. */
  pendingSwap: DrawSwap | undefined;
  isPending: boolean;
  /** Selects `person`, or swaps them with the selected player. Selecting them again clears it. */
  selectPlayer: (person: Person) => void;
  clearSelection: () => void;
  sendSwap: (swap: DrawSwap) => Promise<void>;
  undoSwap: () => void;
}

/** An unfinished swap. It is ignored once the draw on screen is no longer that `version`. */
interface SwapProgress {
  version: string;
  selected?: Person;
  pendingSwap?: DrawSwap;
}

export function useSwaps(session: Session, draw: Draw | undefined): Swaps | undefined {
  const translator = useTranslation();
  const swapCommand = useApiCommand('swapDrawPlayers');
  const undoCommand = useApiCommand('undoDrawSwap');
  const [progress, setProgress] = useState<SwapProgress>();
  if (!draw) return undefined;

  const { round, version } = draw;
  const params = { id: session.id };
  const current = progress?.version === version ? progress : undefined;
  const isPending = swapCommand.isPending || undoCommand.isPending;

  function getName(userId: string): string {
    return formatPersonName(translator, findSignup(session, userId)?.user ?? { displayName: '' });
  }

  async function sendSwap(userIds: DrawSwap): Promise<void> {
    if (isPending) return;
    setProgress({ version, pendingSwap: userIds });
    await swapCommand.sendWithToast(
      { params, body: { round, version, userIds } },
      translator.t('draws.swap.done', { first: getName(userIds[0]), second: getName(userIds[1]) }),
    );
    setProgress(undefined);
  }

  function selectPlayer(person: Person): void {
    if (isPending) return;
    if (!current?.selected) setProgress({ version, selected: person });
    else if (current.selected.id === person.id) setProgress(undefined);
    else void sendSwap([current.selected.id, person.id]);
  }

  function undoSwap(): void {
    void undoCommand.sendWithToast(
      { params, body: { round, version } },
      translator.t('draws.swap.undone'),
    );
  }

  return {
    selected: current?.selected,
    pendingSwap: current?.pendingSwap,
    isPending,
    selectPlayer,
    clearSelection: () => setProgress(undefined),
    sendSwap,
    undoSwap,
  };
}
