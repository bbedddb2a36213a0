import type { ReactNode } from 'react';
import { SessionLoader } from '@/features/sessions/components/SessionLoader';
import { useTranslation } from '@/i18n';
import { MessageBookingView } from '../components/MessageBookingView';
import { NewRequestView } from '../components/NewRequestView';

export function SessionBookingScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SessionLoader isAdminOnly title={t('bookings.book')}>
      {(session) =>
        session.club.bookingMode === 'app' ? (
          <NewRequestView session={session} />
        ) : (
          <MessageBookingView key={session.clubId} session={session} />
        )
      }
    </SessionLoader>
  );
}
