import { formatGstDayAndTime } from '@arba/domain';
import type { ReactNode } from 'react';
import { SessionLoader } from '@/features/sessions/components/SessionLoader';
import { useTranslation } from '@/i18n';
import { AnnouncementBoard } from '../components/AnnouncementBoard';

export function SessionAnnouncementsScreen(): ReactNode {
  const { t, locale } = useTranslation();
  return (
    <SessionLoader title={t('announcements.title')}>
      {({ id, start, role }) => (
        <AnnouncementBoard
          audience={{ type: 'session', id }}
          subtitle={formatGstDayAndTime(start, locale)}
          isAdmin={role === 'admin'}
        />
      )}
    </SessionLoader>
  );
}
