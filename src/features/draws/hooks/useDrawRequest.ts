import { isPresenceUncertain, type Draw, type DrawRound, type Session } from '@arba/domain';
import { useState } from 'react';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';

interface DrawRequest {
  /** Draws `round`, first asking about anything that would be lost and about who is present. */
  requestDraw: (round: DrawRound) => Promise<void>;
  sendDraw: (round: DrawRound, userIds?: string[]) => Promise<void>;
  pendingRound: DrawRound | undefined;
  isAskingPresence: boolean;
  dismissPresence: () => void;
}

export function useDrawRequest(
  session: Session,
  draws: Draw[],
  onDrawn: (round: DrawRound) => void,
): DrawRequest {
  const { t } = useTranslation();
  const now = useNow();
  const confirm = useConfirm();
  const createDraw = useApiCommand('createDraw');
  const [pendingRound, setPendingRound] = useState<DrawRound>();
  const [isAskingPresence, setIsAskingPresence] = useState(false);

  async function confirmLosses(round: DrawRound): Promise<boolean> {
    const losesLaterRound = draws.some((draw) => draw.round > round);
    const losesSwaps = draws.some((draw) => draw.round === round && draw.hasSwaps);
    if (!losesLaterRound && !losesSwaps) return true;
    return confirm({
      title: t('draws.redraw.title'),
      message: t(losesLaterRound ? 'draws.redraw.losesRound2' : 'draws.redraw.losesSwaps'),
      confirmLabel: t('draws.actions.redraw'),
      cancelLabel: t('draws.redraw.keep'),
      isDestructive: true,
    });
  }

  async function sendDraw(round: DrawRound, userIds?: string[]): Promise<void> {
    // The same players give the same draw, so without a message a redraw could look like no action.
    const isRedraw = draws.some((draw) => draw.round === round);
    setPendingRound(round);
    const result = await createDraw.sendWithToast(
      { params: { id: session.id }, body: { round, userIds } },
      isRedraw ? t('draws.redraw.done') : undefined,
    );
    setPendingRound(undefined);
    if (!result.ok) return;
    setIsAskingPresence(false);
    onDrawn(round);
  }

  async function requestDraw(round: DrawRound): Promise<void> {
    if (!(await confirmLosses(round))) return;
    if (round === 2 && isPresenceUncertain(session, now)) setIsAskingPresence(true);
    else await sendDraw(round);
  }

  const dismissPresence = (): void => setIsAskingPresence(false);
  return { requestDraw, sendDraw, pendingRound, isAskingPresence, dismissPresence };
}
