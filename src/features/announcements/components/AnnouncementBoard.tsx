import { formatGstDayAndTime, type Announcement } from '@arba/domain';
import type { ReactNode } from 'react';
import { PersonItem } from '@/components/lists';
import { Card, EmptyState, ListScreen, Text } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import {
  ANNOUNCEMENT_AUDIENCES,
  getAudienceHref,
  type AnnouncementAudience,
} from '../announcementAudiences';
import { AnnouncementComposer } from './AnnouncementComposer';

function AnnouncementCard({ announcement }: { announcement: Announcement }): ReactNode {
  const { locale } = useTranslation();
  const { author, createdAt, text } = announcement;
  return (
    <Card>
      <PersonItem person={author} subtitle={formatGstDayAndTime(createdAt, locale)} />
      <Text selectable>{text}</Text>
    </Card>
  );
}

interface AnnouncementBoardProps {
  audience: AnnouncementAudience;
  subtitle: string;
  isAdmin: boolean;
}

export function AnnouncementBoard({
  audience,
  subtitle,
  isAdmin,
}: AnnouncementBoardProps): ReactNode {
  const { t } = useTranslation();
  const announcements = usePagedQuery(ANNOUNCEMENT_AUDIENCES[audience.type].list, {
    params: { id: audience.id },
  });
  return (
    <ListScreen
      title={t('announcements.title')}
      subtitle={subtitle}
      parentHref={getAudienceHref(audience)}
      query={announcements}
      getKey={(announcement) => announcement.id}
      renderItem={(announcement) => <AnnouncementCard announcement={announcement} />}
      emptyState={
        <EmptyState
          icon="volume-2"
          title={t('announcements.emptyTitle')}
          message={t(
            isAdmin ? `announcements.reach.${audience.type}` : 'announcements.emptyMessage',
          )}
        />
      }
      footer={isAdmin && <AnnouncementComposer audience={audience} />}
    />
  );
}
