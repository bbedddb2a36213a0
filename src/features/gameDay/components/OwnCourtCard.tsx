import { findSignup, getCourtPlaces, isActive, type Session } from '@arba/domain';
import type { ReactNode } from 'react';
import { Card, Text } from '@/components/ui';
import { DrawCard } from '@/features/draws/components/DrawCard';
import { useAccount } from '@/hooks/useAccount';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';

/** The player's court and partner from the draw or, before it, their court by sign-up order. */
export function OwnCourtCard({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const { id: userId } = useAccount();
  const draws = useApiQuery('listDraws', { params: { id: session.id } }).data?.items;
  const court = getCourtPlaces(session).find((places) => findSignup(places, userId));

  if (!draws || !court || !isActive(session)) return null;
  if (draws.length > 0) return <DrawCard session={session} />;
  return (
    <Card gap="xs">
      <Text variant="heading">{t('draws.assignment.court', { court: court.courtNumber })}</Text>
      <Text variant="caption" color="quiet">
        {t(session.courts > 1 ? 'gameDay.courtBeforeDraw' : 'gameDay.partnerBeforeDraw')}
      </Text>
    </Card>
  );
}
