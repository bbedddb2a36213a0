import type { CourtRequest } from '@arba/domain';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { ScreenFrame, getUsableData } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRouteId } from '@/hooks/useRouteId';
import { useTranslation } from '@/i18n';
import { RequestThread } from '../components/RequestThread';

/** Each side sees the other's name as the title. */
function getHeader({ role, partyName, clubName, sessionId }: CourtRequest): {
  title: string;
  subtitle: string;
  parentHref: Href;
} {
  return role === 'staff'
    ? { title: partyName, subtitle: clubName, parentHref: '/club/requests' }
    : { title: clubName, subtitle: partyName, parentHref: `/sessions/${sessionId}` };
}

export function RequestScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery('getRequest', { params: { id: useRouteId() } });
  const request = getUsableData(query);
  return (
    <ScreenFrame title={t('bookings.title')} parentHref="/" {...(request && getHeader(request))}>
      <RequestThread query={query} />
    </ScreenFrame>
  );
}
