import { isActive, type Session } from '@arba/domain';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { formatPersonName, useTranslation } from '@/i18n';

/** Tells an admin which players may not know that they have a place. */
export function UnseenPromotions({ session }: { session: Session }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const isRelevant = session.role === 'admin' && isActive(session);
  const { data } = useApiQuery(
    'getUnseenPromotions',
    { params: { id: session.id } },
    { enabled: isRelevant },
  );
  const names = session.signups
    .filter((signup) => data?.userIds.includes(signup.userId))
    .map((signup) => formatPersonName(translator, signup.user));
  if (!isRelevant || names.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="eye-off"
      message={t('inbox.unseenPromotions', {
        count: names.length,
        names: names.join(t('common.listSeparator')),
      })}
    />
  );
}
