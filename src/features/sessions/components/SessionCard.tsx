import {
  estimateFullShareFils,
  getPlayerActions,
  hasStarted,
  isActive,
  isPastCutoff,
  isSignupOpen,
  type Instant,
  type Session,
} from '@arba/domain';
import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Card, Column, Row, Text, Touchable } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { useSessionWithPending } from '@/hooks/useSession';
import { useTranslation, type Translator } from '@/i18n';
import { formatCutoffCountdown, formatOrganiser, formatSessionTitle } from '../sessionText';
import { CardShortcut } from './CardShortcut';
import { OwnPlaceButtons } from './OwnPlaceButtons';
import { PlacesOverview } from './PlacesOverview';
import { SessionStatus } from './SessionStatus';

/** The one fact that matters most for the card's main action. */
function formatHint(
  translator: Translator,
  session: Session,
  userId: string,
  now: Instant,
): string | null {
  const { t } = translator;
  if (!isActive(session) || hasStarted(session, now)) return null;
  if (session.opensAt && !isSignupOpen(session, now)) {
    return t('sessions.signupOpens', { opensAt: session.opensAt });
  }
  switch (getPlayerActions(session, userId, now)[0]) {
    case 'join':
      if (isPastCutoff(session, now)) return t('sessions.cutoffPassed');
      return t('sessions.shareWhenFull', { shareFils: estimateFullShareFils(session) });
    case 'joinStandby':
      return t('sessions.hints.joinStandby');
    case 'acceptOffer':
      return t('sessions.hints.acceptOffer');
    case 'takeFreePlace':
      return t('sessions.hints.takeFreePlace');
    case 'drop':
    case 'offer':
      return formatCutoffCountdown(translator, session, now);
    default:
      return null;
  }
}

/** A session in a list, with the caller's unsent actions applied and their next step as a button. */
export const SessionCard = memo(function SessionCard({
  session: snapshot,
}: {
  session: Session;
}): ReactNode {
  const translator = useTranslation();
  const router = useRouter();
  const now = useNow();
  const session = useSessionWithPending(snapshot);
  const hint = formatHint(translator, session, useAccount().id, now);
  return (
    <Card>
      <Touchable onPress={() => router.push(`/sessions/${session.id}`)}>
        <Column>
          <Column gap="none">
            <Row wrap justify="space-between" gap="xs">
              <Text variant="heading">{formatSessionTitle(translator, session, now)}</Text>
              <SessionStatus session={session} />
            </Row>
            <Text variant="caption" color="quiet" numberOfLines={2}>
              {translator.t('sessions.clubAndOrganiser', {
                club: session.club.name,
                organiser: formatOrganiser(translator, session),
              })}
            </Text>
          </Column>
          {session.state !== 'cancelled' && <PlacesOverview session={session} />}
        </Column>
      </Touchable>
      <OwnPlaceButtons session={session} hint={hint} isCompact />
      <CardShortcut session={session} />
    </Card>
  );
});
