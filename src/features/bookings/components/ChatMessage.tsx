import { formatGstDayAndTime, toGstDate, toGstTime, type BookingMessage } from '@arba/domain';
import type { ReactNode } from 'react';
import { Button, Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { formatPersonName, useTranslation } from '@/i18n';
import { MIN_TARGET_SIZE, RADIUS, SPACING, createStyles } from '@/theme';
import type { OutgoingMessage, OutgoingMessages } from '../hooks/useOutgoingMessages';

export function ChatMessage({
  message,
  onReport,
}: {
  message: BookingMessage;
  onReport: () => void;
}): ReactNode {
  const styles = useStyles();
  const translator = useTranslation();
  const { t, locale } = translator;
  const isOwn = message.senderId === useAccount().id;
  const isToday = toGstDate(message.at) === toGstDate(useNow());
  const name = formatPersonName(translator, { displayName: message.senderName });
  return (
    <Row gap="none" justify={isOwn ? 'flex-end' : 'flex-start'}>
      <Column gap="none" style={[styles.bubble, isOwn ? styles.own : styles.received]}>
        {!isOwn && (
          <Text variant="label" color={message.isFromClub ? 'info' : 'accent'}>
            {message.isFromClub ? t('bookingChat.staffName', { name }) : name}
          </Text>
        )}
        <Text selectable>{message.text}</Text>
        <Text variant="micro" color={isOwn ? 'accent' : 'quiet'} align="end">
          {isToday ? toGstTime(message.at) : formatGstDayAndTime(message.at, locale)}
        </Text>
      </Column>
      {!isOwn && (
        <Touchable
          aria-label={t('moderation.reportOrBlock')}
          onPress={onReport}
          style={styles.menu}
        >
          <Icon name="more-horizontal" color="quiet" size={16} />
        </Touchable>
      )}
    </Row>
  );
}

interface UnconfirmedMessageProps {
  message: OutgoingMessage;
  outgoing: OutgoingMessages;
}

export function UnconfirmedMessage({ message, outgoing }: UnconfirmedMessageProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { text, hasFailed } = message;
  return (
    <Column gap="none" align="flex-end">
      <Column gap="none" style={[styles.bubble, styles.own, hasFailed && styles.failed]}>
        <Text selectable>{text}</Text>
        <Text variant="micro" color={hasFailed ? 'danger' : 'accent'} align="end">
          {t(hasFailed ? 'bookingChat.notSent' : 'bookingChat.sending')}
        </Text>
      </Column>
      {hasFailed && (
        <Row gap="none">
          <Button
            isCompact
            variant="plain"
            label={t('common.discard.confirm')}
            onPress={() => outgoing.removeMessage(message)}
          />
          <Button
            isCompact
            variant="plain"
            icon="refresh-cw"
            label={t('common.retry')}
            onPress={() => outgoing.retryMessage(message)}
          />
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles((palette) => ({
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: 12,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  received: {
    borderBottomStartRadius: SPACING.xs,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  own: { borderBottomEndRadius: SPACING.xs, backgroundColor: palette.tones.accent.fill },
  failed: { backgroundColor: palette.tones.danger.fill },
  menu: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
