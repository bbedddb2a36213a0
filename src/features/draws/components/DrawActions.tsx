import {
  DRAW_ROUNDS,
  countMissingPlayers,
  getPlaceHolders,
  type Draw,
  type DrawRound,
  type Session,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { Button, Row } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useDrawRequest } from '../hooks/useDrawRequest';
import type { Swaps } from '../hooks/useSwaps';
import { PresenceSheet } from './PresenceSheet';
import { SwapPrompt } from './SwapPrompt';

interface DrawActionsProps {
  session: Session;
  draws: Draw[];
  /** The draw on screen, and the swaps on it. */
  draw: Draw | undefined;
  swaps: Swaps | undefined;
  onDrawn: (round: DrawRound) => void;
}

export function DrawActions({ session, draws, draw, swaps, onDrawn }: DrawActionsProps): ReactNode {
  const { t } = useTranslation();
  const drawRequest = useDrawRequest(session, draws, onDrawn);
  if (swaps?.selected)
    return <SwapPrompt person={swaps.selected} onCancel={swaps.clearSelection} />;

  const nextRound = DRAW_ROUNDS.at(draws.length);
  const hasTooFewPlayers =
    countMissingPlayers(getPlaceHolders(session).length, session.rules.maxPerCourt) > 0;
  return (
    <>
      {draw && swaps && (
        <Row wrap>
          <Button
            grow
            isCompact
            variant="outlined"
            icon="refresh-cw"
            label={t('draws.actions.redraw')}
            isBusy={drawRequest.pendingRound === draw.round}
            disabled={swaps.isPending}
            onPress={() => drawRequest.requestDraw(draw.round)}
          />
          {draw.canUndoSwap && (
            <Button
              grow
              isCompact
              variant="outlined"
              icon="corner-up-left"
              label={t('draws.actions.undo')}
              isBusy={swaps.isPending}
              onPress={swaps.undoSwap}
            />
          )}
        </Row>
      )}
      {nextRound && (
        <Button
          icon="shuffle"
          label={t(`draws.actions.round${nextRound}`)}
          isBusy={drawRequest.pendingRound === nextRound}
          disabled={hasTooFewPlayers}
          onPress={() => drawRequest.requestDraw(nextRound)}
        />
      )}
      {drawRequest.isAskingPresence && (
        <PresenceSheet
          session={session}
          reshuffle={draws.find(({ round }) => round === 2)}
          isBusy={drawRequest.pendingRound === 2}
          onConfirm={(userIds) => drawRequest.sendDraw(2, userIds)}
          onClose={drawRequest.dismissPresence}
        />
      )}
    </>
  );
}
