import { findCourtAssignment, type DrawnSignup, type DrawRound, type Lineup } from '@arba/domain';
import type { ReactNode } from 'react';
import { Avatar, Card, Column, Icon, Pill, Row, Text } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { formatPersonName, useTranslation } from '@/i18n';

function PlayerList({ label, players }: { label: string; players: DrawnSignup[] }): ReactNode {
  const translator = useTranslation();
  if (players.length === 0) return null;
  return (
    <Column grow gap="xs">
      <Text variant="caption" color="quiet">
        {label}
      </Text>
      {players.map(({ user }) => (
        <Row key={user.id}>
          <Avatar person={user} size={28} />
          <Text grow variant="strong" numberOfLines={2}>
            {formatPersonName(translator, user)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

interface AssignmentCardProps {
  lineup: Lineup<DrawnSignup>;
  /** Named on the card where the screen around it does not say which round it is. */
  round?: DrawRound;
  onPress?: () => void;
}

/** The signed-in player's court, partner and opponents. Renders nothing if they are not drawn. */
export function AssignmentCard({ lineup, round, onPress }: AssignmentCardProps): ReactNode {
  const { t } = useTranslation();
  const assignment = findCourtAssignment(lineup, useAccount().id);
  if (!assignment) return null;

  const isResting = assignment === 'resting';
  return (
    <Card onPress={onPress}>
      <Row>
        <Text grow variant="heading">
          {isResting
            ? t('draws.assignment.resting')
            : t('draws.assignment.court', { court: assignment.court })}
        </Text>
        {round && <Pill tone="accent" label={t('draws.round', { round })} />}
        {onPress && <Icon name="chevron-right" color="quiet" />}
      </Row>
      {isResting ? (
        <Text color="quiet">{t('draws.assignment.restingHint')}</Text>
      ) : (
        <Row align="flex-start">
          <PlayerList
            label={t('draws.assignment.partner')}
            players={assignment.partner ? [assignment.partner] : []}
          />
          <PlayerList label={t('draws.assignment.opponents')} players={assignment.opponents} />
        </Row>
      )}
    </Card>
  );
}
