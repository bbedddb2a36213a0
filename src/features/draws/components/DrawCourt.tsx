import {
  createRange,
  getMatchupPlayers,
  sumLevels,
  type CourtMatchup,
  type DrawnSignup,
  type Matchup,
} from '@arba/domain';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Court, CourtSeat, Pill, Row, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';

export interface SeatingProps {
  teamSize: number;
  renderSeat: (player: DrawnSignup) => ReactNode;
}

interface DrawCourtProps extends SeatingProps {
  matchup: CourtMatchup<DrawnSignup>;
  /** The teams whose level sums are shown, if not those of `matchup`. */
  preview?: Matchup<DrawnSignup>;
}

function TeamSum({ team }: { team: DrawnSignup[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text grow variant="label" color="quiet" align="center">
      {t('draws.teamSum', { sum: sumLevels(team) })}
    </Text>
  );
}

export function DrawCourt({
  matchup,
  preview = matchup,
  teamSize,
  renderSeat,
}: DrawCourtProps): ReactNode {
  const { t } = useTranslation();
  const title = t('draws.court', { court: matchup.court });

  // Keyed by slot rather than by player, so that keyboard focus survives a swap.
  function renderTeam(team: DrawnSignup[]): ReactNode {
    return createRange(0, teamSize - 1).map((index) => {
      const player = team[index];
      return (
        <Fragment key={index}>{player ? renderSeat(player) : <CourtSeat person={null} />}</Fragment>
      );
    });
  }

  return (
    <View role="group" aria-label={title}>
      <Card>
        <Row wrap justify="space-between">
          <Text variant="strong" role="heading" aria-level={2}>
            {title}
          </Text>
          <Pill label={t('draws.courtSum', { sum: sumLevels(getMatchupPlayers(preview)) })} />
        </Row>
        <Court sideA={renderTeam(matchup.teamA)} sideB={renderTeam(matchup.teamB)} />
        {teamSize > 1 && (
          <Row>
            <TeamSum team={preview.teamA} />
            <TeamSum team={preview.teamB} />
          </Row>
        )}
      </Card>
    </View>
  );
}
