import {
  countNeededCourts,
  getCapacity,
  getCourtChanges,
  type RosterOutcome,
  type Session,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { Banner, Button, Card, Text } from '@/components/ui';
import { useChangeCourts } from '@/features/sessions/hooks/useChangeCourts';
import { joinDetails, useTranslation } from '@/i18n';
import type { RosterReviewState } from '../hooks/useRosterReview';

/** Offers the courts that `playerCount` players need, when the session has fewer. */
function OverflowBanner({
  session,
  playerCount,
}: {
  session: Session;
  playerCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const { changeCourts, isPending } = useChangeCourts(session);
  const overflowCount = playerCount - getCapacity(session);
  if (overflowCount <= 0) return null;

  const courts = countNeededCourts(session, playerCount);
  const costFils = getCourtChanges(session, courts).courtCostFils;
  return (
    <Banner tone="warning" message={t('rosters.review.overflow', { count: overflowCount })}>
      {courts > session.courts && (
        <Button
          isCompact
          variant="outlined"
          label={t('rosters.review.useCourts', { count: courts, costFils })}
          isBusy={isPending}
          onPress={() => changeCourts(courts)}
        />
      )}
    </Banner>
  );
}

interface ReviewSummaryProps {
  session: Session;
  review: RosterReviewState;
  outcome: RosterOutcome;
}

/** How the session will stand, and where it cannot follow the pasted list. */
export function ReviewSummary({ session, review, outcome }: ReviewSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { players, removed } = outcome;
  const playingCount = players.filter(({ section }) => section === 'playing').length;
  const standbyCount = players.length - playingCount;
  const isUnchanged = removed.length === 0 && players.every(({ change }) => change === 'none');
  const hasRefusedGuests =
    !session.rules.allowGuests && review.list.rows.some((row) => row.guests > 0);
  if (review.list.rows.length === 0) {
    return <Banner tone="warning" message={t('rosters.review.noNames')} />;
  }

  return (
    <>
      <Card gap="xs">
        <Text variant="heading">
          {joinDetails(
            t('rosters.review.playing', { playingCount, capacity: getCapacity(session) }),
            standbyCount > 0 && t('rosters.review.standby', { standbyCount }),
          )}
        </Text>
        <Text variant="caption" color="quiet">
          {t(isUnchanged ? 'rosters.review.noChanges' : 'rosters.review.hint')}
        </Text>
      </Card>
      <OverflowBanner
        session={session}
        playerCount={review.players.filter(({ section }) => section === 'playing').length}
      />
      {hasRefusedGuests && <Banner tone="warning" message={t('rosters.review.noGuests')} />}
    </>
  );
}
