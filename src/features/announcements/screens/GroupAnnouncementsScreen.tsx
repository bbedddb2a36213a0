import type { ReactNode } from 'react';
import { GroupLoader } from '@/features/groups/components/GroupLoader';
import { useTranslation } from '@/i18n';
import { AnnouncementBoard } from '../components/AnnouncementBoard';

export function GroupAnnouncementsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <GroupLoader title={t('announcements.title')}>
      {({ id, name, role }) => (
        <AnnouncementBoard
          audience={{ type: 'group', id }}
          subtitle={name}
          isAdmin={role === 'admin'}
        />
      )}
    </GroupLoader>
  );
}
