import type { DrawnSignup, Lineup } from '@arba/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Column, Row, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { RADIUS, SPACING, createStyles } from '@/theme';
import { DrawCourt, type SeatingProps } from './DrawCourt';

interface DrawBoardProps extends SeatingProps {
  lineup: Lineup<DrawnSignup>;
  /** The result of a swap that is being dragged. Its level sums are shown instead of the lineup's. */
  preview?: Lineup<DrawnSignup>;
}

/** Every court of a round, then the players who rotate in. */
export function DrawBoard({ lineup, preview, teamSize, renderSeat }: DrawBoardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Column gap="md">
      {lineup.courts.map((matchup, index) => (
        <DrawCourt
          key={matchup.court}
          matchup={matchup}
          preview={preview?.courts[index]}
          teamSize={teamSize}
          renderSeat={renderSeat}
        />
      ))}
      {lineup.resting.length > 0 && (
        <View role="group" aria-label={t('draws.rotating')}>
          <Card>
            <Text variant="strong" role="heading" aria-level={2}>
              {t('draws.rotating')}
            </Text>
            <Row wrap align="flex-start" style={styles.restingArea}>
              {lineup.resting.map((player, index) => (
                <View key={index} style={styles.restingSeat}>
                  {renderSeat(player)}
                </View>
              ))}
            </Row>
          </Card>
        </View>
      )}
    </Column>
  );
}

const useStyles = createStyles((palette) => ({
  restingArea: {
    padding: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: palette.court.surface,
  },
  restingSeat: { width: '45%', flexGrow: 1 },
}));
