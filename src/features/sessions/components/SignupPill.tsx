import { formatOrdinal, type Signup } from '@arba/domain';
import type { ReactNode } from 'react';
import { Pill } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useTranslation } from '@/i18n';

export function SignupPill({ signup }: { signup: Signup }): ReactNode {
  const { t, locale } = useTranslation();
  const isOwn = signup.userId === useAccount().id;
  switch (signup.status) {
    case 'confirmed':
      return signup.isCheckedIn ? (
        <Pill tone="success" icon="map-pin" label={t('sessions.status.checkedIn')} />
      ) : (
        <Pill
          tone="success"
          icon="check"
          label={t(isOwn ? 'sessions.status.ownConfirmed' : 'sessions.status.confirmed')}
        />
      );
    case 'standby': {
      const position = formatOrdinal(signup.position, locale);
      return <Pill tone="info" label={t('sessions.status.standby', { position })} />;
    }
    case 'offered':
      return <Pill tone="warning" label={t('sessions.status.offered')} />;
    case 'noShow':
      return <Pill tone="danger" label={t('sessions.status.noShow')} />;
    case 'dropped':
      return signup.isReplaced && <Pill label={t('sessions.status.replaced')} />;
  }
}
