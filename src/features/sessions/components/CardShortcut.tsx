import {
  addMinutesTo,
  findSignup,
  hasEnded,
  isActive,
  isBefore,
  isExpectedToAttend,
  isFinished,
  type Session,
} from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { SplitButton } from './SplitButton';

/** Long enough to plan a dawn session's trip on the evening before. */
const GAME_DAY_LEAD_MIN = 12 * 60;

/** A card's link to the screen that the caller needs around the time of play. */
export function CardShortcut({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow();
  const signup = findSignup(session, useAccount().id);
  if (isFinished(session) && signup && isExpectedToAttend(signup)) {
    return <SplitButton session={session} isCompact />;
  }
  if (!isActive(session)) return null;

  if (hasEnded(session, now)) {
    return (
      session.role === 'admin' && (
        <Button
          isCompact
          variant="outlined"
          icon="check-square"
          label={t('sessions.admin.rollCall')}
          onPress={() => router.push(`/sessions/${session.id}/roll-call`)}
        />
      )
    );
  }
  const isExpectedSoon =
    signup?.status === 'confirmed' && isBefore(session.start, addMinutesTo(now, GAME_DAY_LEAD_MIN));
  return (
    isExpectedSoon && (
      <Button
        isCompact
        variant="plain"
        icon="navigation"
        label={t('sessions.links.gameDay')}
        onPress={() => router.push(`/sessions/${session.id}/game-day`)}
      />
    )
  );
}
