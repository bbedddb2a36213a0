import {
  describeNotice,
  getNoticeDefinition,
  toGstTime,
  type EmailCategory,
  type Notice,
} from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Icon, Pill, Row, Text, type IconName } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useTranslation } from '@/i18n';
import { RADIUS, SPACING, usePalette, type Tone } from '@/theme';

const SYMBOLS: Record<EmailCategory | 'other', { icon: IconName; tone: Tone }> = {
  promotion: { icon: 'check-circle', tone: 'success' },
  offer: { icon: 'repeat', tone: 'warning' },
  change: { icon: 'calendar', tone: 'warning' },
  cancellation: { icon: 'x-circle', tone: 'danger' },
  money: { icon: 'credit-card', tone: 'info' },
  organising: { icon: 'clipboard', tone: 'info' },
  booking: { icon: 'message-circle', tone: 'info' },
  announcement: { icon: 'volume-2', tone: 'accent' },
  reminder: { icon: 'clock', tone: 'accent' },
  other: { icon: 'bell', tone: 'accent' },
};

/** Opens the notice's screen and marks the notice as read. */
export function NoticeRow({ notice }: { notice: Notice }): ReactNode {
  const { t, locale } = useTranslation();
  const router = useRouter();
  const markRead = useApiCommand('markNoticeRead');
  const { title, body, path } = describeNotice(notice, locale);
  const { icon, tone } = SYMBOLS[getNoticeDefinition(notice.kind).emailCategory ?? 'other'];
  const backgroundColor = usePalette().tones[tone].fill;
  const isUnread = notice.readAt === null;

  function openNotice(): void {
    if (isUnread) void markRead.send({ params: { id: notice.id } });
    router.navigate(path);
  }

  return (
    <Card onPress={openNotice}>
      <Row align="flex-start" gap="md">
        <View style={[styles.symbol, { backgroundColor }]}>
          <Icon name={icon} color={tone} />
        </View>
        <Column grow gap="xs">
          <Row align="flex-start">
            <Text grow variant={isUnread ? 'strong' : 'body'}>
              {title}
            </Text>
            {isUnread && <Pill tone="accent" label={t('inbox.unread')} />}
          </Row>
          <Text variant="caption" color={isUnread ? 'text' : 'quiet'} numberOfLines={5}>
            {body}
          </Text>
          <Text variant="caption" color="quiet" numberOfLines={1}>
            {notice.params.groupName
              ? t('inbox.timeAndGroup', {
                  time: toGstTime(notice.createdAt),
                  groupName: notice.params.groupName,
                })
              : toGstTime(notice.createdAt)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ symbol: { padding: SPACING.sm, borderRadius: RADIUS.field } });
