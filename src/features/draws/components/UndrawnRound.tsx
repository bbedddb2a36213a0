import {
  countMissingPlayers,
  getPlaceHolders,
  isActive,
  type DrawRound,
  type Session,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui';
import { useTranslation } from '@/i18n';

export function UndrawnRound({
  session,
  round,
}: {
  session: Session;
  round: DrawRound;
}): ReactNode {
  const { t } = useTranslation();
  if (!isActive(session)) {
    return (
      <EmptyState
        icon="flag"
        title={t('draws.empty.closedTitle')}
        message={t('draws.empty.closed')}
      />
    );
  }
  const missingCount = countMissingPlayers(
    getPlaceHolders(session).length,
    session.rules.maxPerCourt,
  );
  if (missingCount > 0) {
    return (
      <EmptyState
        icon="users"
        title={t('draws.empty.tooFewTitle')}
        message={t('errors.too_few_players', { count: missingCount })}
      />
    );
  }
  const audience = session.role === 'admin' ? 'admin' : 'player';
  return (
    <EmptyState
      icon="shuffle"
      title={t(`draws.empty.round${round}.title`)}
      message={t(`draws.empty.round${round}.${audience}`)}
    />
  );
}
