import {
  arrangeCourtPlaces,
  findSignup,
  getCapacity,
  getCourtPlaces,
  getPlaceHolders,
  isActive,
  type Session,
} from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { Button, Column, Section, Text } from '@/components/ui';
import { useLatestDraw } from '@/features/draws/hooks/useLatestDraw';
import { useAccount } from '@/hooks/useAccount';
import { useTranslation } from '@/i18n';
import { SignupCourt } from './SignupCourt';

/** A session with more courts starts with only the first, the caller's and the next to fill. */
const MAX_EXPANDED_COURTS = 3;

export function SessionCourts({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const { id: userId } = useAccount();
  const draw = useLatestDraw(session.id);
  const [isExpanded, setIsExpanded] = useState(false);
  if (session.state === 'cancelled') return null;

  const courts = draw ? arrangeCourtPlaces(session, draw) : getCourtPlaces(session);
  const nextToFill = courts.find((court) => court.freeCount > 0);
  const shownCourts =
    isExpanded || courts.length <= MAX_EXPANDED_COURTS
      ? courts
      : courts.filter(
          (court, index) => index === 0 || court === nextToFill || findSignup(court, userId),
        );
  const filled = getPlaceHolders(session).length;
  return (
    <Section
      title={t(isActive(session) ? 'sessions.playing' : 'sessions.played')}
      accessory={
        <Text variant="label" color="quiet">
          {t('sessions.places', { filled, capacity: getCapacity(session) })}
        </Text>
      }
    >
      {shownCourts.map((court) => {
        const isShort = isActive(session) && court.freeCount > 0;
        return (
          <Column key={court.courtNumber} gap="xs">
            <Text variant="strong" color={isShort ? 'warning' : 'text'}>
              {isShort
                ? t('sessions.courtNeeds', { court: court.courtNumber, count: court.freeCount })
                : t('sessions.court', { court: court.courtNumber })}
            </Text>
            <SignupCourt court={isActive(session) ? court : { ...court, freeCount: 0 }} />
          </Column>
        );
      })}
      {shownCourts.length < courts.length && (
        <Button
          variant="plain"
          label={t('sessions.showAllCourts', { total: courts.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
