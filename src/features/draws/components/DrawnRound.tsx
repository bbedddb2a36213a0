import {
  assessLineup,
  getTeamSize,
  resolveLineup,
  swapPlayers,
  type Draw,
  type Session,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { Swaps } from '../hooks/useSwaps';
import { AssignmentCard } from './AssignmentCard';
import { BalanceBanner } from './BalanceBanner';
import { DrawBoard } from './DrawBoard';
import { DrawSeat } from './DrawSeat';
import { SwapBoard } from './SwapBoard';

interface DrawnRoundProps {
  session: Session;
  draw: Draw;
  previous: Draw | undefined;
  /** Undefined for someone who cannot change the draw. */
  swaps: Swaps | undefined;
}

export function DrawnRound({ session, draw, previous, swaps }: DrawnRoundProps): ReactNode {
  const { t } = useTranslation();
  if (session.state === 'cancelled') {
    return <Banner tone="danger" message={t('errors.session_cancelled')} />;
  }
  const teamSize = getTeamSize(session.rules.maxPerCourt);
  const current = swaps?.pendingSwap ? swapPlayers(draw, swaps.pendingSwap) : draw;
  const lineup = resolveLineup(current, session);
  return (
    <>
      <AssignmentCard lineup={lineup} />
      <BalanceBanner
        balance={assessLineup(lineup, teamSize, previous)}
        round={draw.round}
        canRedraw={swaps !== undefined}
      />
      {swaps ? (
        <SwapBoard
          lineup={lineup}
          teamSize={teamSize}
          swaps={swaps}
          previewSwap={(swap) => resolveLineup(swapPlayers(current, swap), session)}
        />
      ) : (
        <DrawBoard
          lineup={lineup}
          teamSize={teamSize}
          renderSeat={(player) => <DrawSeat player={player} />}
        />
      )}
    </>
  );
}
