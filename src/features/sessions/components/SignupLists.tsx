import { formatOrdinal, getStandbyQueue, isActive, type Session } from '@arba/domain';
import type { ReactNode } from 'react';
import { PagedSection, PersonItem } from '@/components/lists';
import { Pill } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useTranslation } from '@/i18n';
import { formatSponsor } from '../sessionText';

export function StandbyList({ session }: { session: Session }): ReactNode {
  const translator = useTranslation();
  const { id: userId } = useAccount();
  if (!isActive(session)) return null;
  return (
    <PagedSection
      title={translator.t('sessions.standby')}
      items={getStandbyQueue(session)}
      renderItem={(signup) => (
        <PersonItem
          key={signup.userId}
          person={signup.user}
          subtitle={formatSponsor(translator, session, signup)}
          detail={
            <Pill
              tone={signup.userId === userId ? 'info' : 'neutral'}
              label={formatOrdinal(signup.position, translator.locale)}
            />
          }
        />
      )}
    />
  );
}

export function NoShowList({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  if (session.state === 'cancelled') return null;
  return (
    <PagedSection
      title={t('sessions.noShows')}
      items={session.signups.filter((signup) => signup.status === 'noShow')}
      renderItem={(signup) => <PersonItem key={signup.userId} person={signup.user} />}
    />
  );
}
