import {
  arrangeCourtPlaces,
  findSignup,
  getCapacity,
  getCourtPlaces,
  getOffers,
  getPlaceHolders,
  getStandbyQueue,
  hasEnded,
  isActive,
  type CourtPlaces,
  type Session,
  type Signup,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row, Text } from '@/components/ui';
import { useCachedDraw } from '@/features/draws/hooks/useLatestDraw';
import { useAccount } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { RADIUS, createStyles } from '@/theme';
import { formatCourtNeeds } from '../sessionText';
import { SignupCourt } from './SignupCourt';

/** One bar for each court, filled as far as the court is. */
function CourtMeter({ courts }: { courts: CourtPlaces<Signup>[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.meter}>
      {courts.map(({ courtNumber, signups, freeCount }) => (
        <View key={courtNumber} style={styles.track}>
          <View style={[styles.fill, { flex: signups.length / (signups.length + freeCount) }]} />
        </View>
      ))}
    </View>
  );
}

interface OpenPlacesProps {
  session: Session;
  courts: CourtPlaces<Signup>[];
}

function OpenPlaces({ session, courts }: OpenPlacesProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const needs = formatCourtNeeds(translator, courts);
  const offerCount = getOffers(session).length;
  const standbyCount = getStandbyQueue(session).length;
  const lines =
    offerCount > 0 ? [t('sessions.offerCount', { count: offerCount }), ...needs] : needs;
  return (
    <>
      {lines.map((line) => (
        <Text key={line} variant="label" color="warning">
          {line}
        </Text>
      ))}
      {lines.length === 0 && (
        <Text variant="label" color="success">
          {t('sessions.full')}
        </Text>
      )}
      {standbyCount > 0 && (
        <Text variant="caption" color="quiet">
          {t('sessions.standbyCount', { count: standbyCount })}
        </Text>
      )}
    </>
  );
}

/** The counts beside one court: the partly filled one, otherwise the caller's own. */
export function PlacesOverview({ session }: { session: Session }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { id: userId } = useAccount();
  const now = useNow();
  const draw = useCachedDraw(session.id);
  const courts = draw ? arrangeCourtPlaces(session, draw) : getCourtPlaces(session);
  const shownCourt =
    courts.find((court) => court.freeCount > 0 && court.signups.length > 0) ??
    courts.find((court) => findSignup(court, userId)) ??
    courts[0];
  return (
    <Row gap="md">
      <Column aria-hidden gap="xs" style={styles.drawing}>
        {shownCourt && <SignupCourt court={shownCourt} isCompact />}
        {courts.length > 1 && <CourtMeter courts={courts} />}
      </Column>
      <Column grow gap="none">
        <Text variant="strong">
          {t('sessions.places', {
            filled: getPlaceHolders(session).length,
            capacity: getCapacity(session),
          })}
        </Text>
        {isActive(session) && !hasEnded(session, now) && (
          <OpenPlaces session={session} courts={courts} />
        )}
      </Column>
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  drawing: { width: '46%', maxWidth: 180 },
  meter: { flexDirection: 'row', gap: 2 },
  track: {
    flex: 1,
    height: 5,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.border,
  },
  fill: { backgroundColor: palette.accent },
}));
