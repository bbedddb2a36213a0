import { getMinutesBetween } from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, Icon, Row, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNow } from '@/hooks/useNow';
import { formatPersonName, useTranslation } from '@/i18n';
import {
  ANNOUNCEMENT_AUDIENCES,
  getAudienceHref,
  type AnnouncementAudience,
} from '../announcementAudiences';

const MAX_AGE_MIN = 7 * 24 * 60;

/** The start of the newest announcement, for a week after it was sent. */
export function LatestAnnouncement({ audience }: { audience: AnnouncementAudience }): ReactNode {
  const translator = useTranslation();
  const router = useRouter();
  const now = useNow();
  const announcement = useApiQuery(ANNOUNCEMENT_AUDIENCES[audience.type].list, {
    params: { id: audience.id },
    query: { limit: 1 },
  }).data?.items[0];

  if (!announcement || getMinutesBetween(announcement.createdAt, now) > MAX_AGE_MIN) return null;
  const { author, createdAt, text } = announcement;
  const name = formatPersonName(translator, author);
  return (
    <Card gap="xs" onPress={() => router.push(`${getAudienceHref(audience)}/announcements`)}>
      <Row>
        <Icon name="volume-2" color="info" size={16} />
        <Text grow variant="label" color="info">
          {translator.t('announcements.byline', { name, createdAt })}
        </Text>
        <Icon name="chevron-right" color="quiet" />
      </Row>
      <Text numberOfLines={3}>{text}</Text>
    </Card>
  );
}
