import {
  MAX_LEVEL,
  MIN_LEVEL,
  getMatchedPerson,
  getNameKey,
  type PlannedPlayer,
  type ReviewRow,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { Avatar, IconButton, ListItem, Row } from '@/components/ui';
import { joinDetails, useTranslation } from '@/i18n';
import type { RosterReviewState } from '../hooks/useRosterReview';

interface PlannedPlayerItemProps {
  review: RosterReviewState;
  player: PlannedPlayer;
  /** The row that names the player or, for a "+1", their sponsor. */
  row: ReviewRow;
  onPress: () => void;
}

function LevelButtons({ review, row }: Pick<PlannedPlayerItemProps, 'review' | 'row'>): ReactNode {
  const { t } = useTranslation();
  const { key, name, level } = row;
  const label = t('rosters.row.levelOf', { name });
  return (
    <Row gap="xs">
      <IconButton
        icon="minus"
        color="accent"
        label={t('common.decrease', { label })}
        disabled={level === MIN_LEVEL}
        onPress={() => review.updateRow(key, { level: level - 1 })}
      />
      <IconButton
        icon="plus"
        color="accent"
        label={t('common.increase', { label })}
        disabled={level === MAX_LEVEL}
        onPress={() => review.updateRow(key, { level: level + 1 })}
      />
    </Row>
  );
}

export function PlannedPlayerItem({
  review,
  player,
  row,
  onPress,
}: PlannedPlayerItemProps): ReactNode {
  const { t } = useTranslation();
  const { id, person, displayName, level, section, sponsorId } = player;
  const sponsor = review.players.find((other) => other.id === sponsorId);
  const isNewRowPlayer = id === row.key;
  const isRenamed =
    id === getMatchedPerson(row)?.id && getNameKey(displayName) !== getNameKey(row.name);

  return (
    <ListItem
      leading={<Avatar person={person ?? { id, displayName, avatarId: null, photoUrl: null }} />}
      title={displayName}
      subtitle={joinDetails(
        section === 'standby' && t('rosters.sections.standby'),
        sponsor
          ? t('rosters.row.billedTo', { name: sponsor.displayName })
          : !person && t('rosters.row.isNew'),
        isRenamed ? t('rosters.row.writtenAs', { name: row.name }) : t('sessions.level', { level }),
      )}
      action={isNewRowPlayer && <LevelButtons review={review} row={row} />}
      onPress={onPress}
    />
  );
}
