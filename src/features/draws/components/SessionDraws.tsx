import { DRAW_ROUNDS, isActive, type Draw, type DrawRound, type Session } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { SegmentedTabs } from '@/components/inputs';
import { IconButton, Screen } from '@/components/ui';
import { formatSessionSubtitle } from '@/features/sessions/sessionText';
import { useShare } from '@/hooks/useShare';
import { useTranslation } from '@/i18n';
import { formatDrawText } from '../formatDrawText';
import { useSwaps } from '../hooks/useSwaps';
import { DrawActions } from './DrawActions';
import { DrawnRound } from './DrawnRound';
import { UndrawnRound } from './UndrawnRound';

export function SessionDraws({ session, draws }: { session: Session; draws: Draw[] }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { shareText } = useShare();
  const [chosenRound, setChosenRound] = useState<DrawRound>();
  const latestDraw = draws.at(-1);
  const round = latestDraw ? (chosenRound ?? latestDraw.round) : 1;
  const draw = draws.find((candidate) => candidate.round === round);
  const swaps = useSwaps(session, draw);
  const canEdit = session.role === 'admin' && isActive(session);

  return (
    <Screen
      title={t('draws.title')}
      subtitle={formatSessionSubtitle(translator, session)}
      parentHref={`/sessions/${session.id}`}
      actions={
        draw && (
          <IconButton
            icon="share-2"
            label={t('draws.actions.share')}
            onPress={() => shareText(formatDrawText(translator, session, draw))}
          />
        )
      }
      footer={
        canEdit && (
          <DrawActions
            session={session}
            draws={draws}
            draw={draw}
            swaps={swaps}
            onDrawn={setChosenRound}
          />
        )
      }
    >
      {latestDraw && (
        <SegmentedTabs
          label={t('draws.rounds')}
          options={DRAW_ROUNDS.map((value) => ({
            value,
            label: t('draws.round', { round: value }),
          }))}
          value={round}
          onChange={setChosenRound}
        />
      )}
      {draw ? (
        <DrawnRound
          session={session}
          draw={draw}
          previous={draws.find((candidate) => candidate.round === round - 1)}
          swaps={canEdit ? swaps : undefined}
        />
      ) : (
        <UndrawnRound session={session} round={round} />
      )}
    </Screen>
  );
}
