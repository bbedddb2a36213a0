import type { BookingEvent, BookingEventKind } from '@arba/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { RADIUS, SPACING, usePalette, type Tone } from '@/theme';
import { formatBookingTerms, formatBookingTime } from '../bookingText';

const EVENT_APPEARANCE: Record<BookingEventKind, { tone: Tone; hasTerms?: boolean }> = {
  requested: { tone: 'neutral', hasTerms: true },
  confirmed: { tone: 'success', hasTerms: true },
  suggested: { tone: 'info', hasTerms: true },
  accepted: { tone: 'success', hasTerms: true },
  moved: { tone: 'warning', hasTerms: true },
  changed: { tone: 'warning', hasTerms: true },
  refused: { tone: 'neutral' },
  expired: { tone: 'neutral' },
  withdrawn: { tone: 'neutral' },
  declined: { tone: 'danger' },
  cancelled: { tone: 'danger' },
  sessionCancelled: { tone: 'danger' },
};

export function SystemMessage({
  event,
  reason,
}: {
  event: BookingEvent;
  reason: string;
}): ReactNode {
  const translator = useTranslation();
  const { tone, hasTerms } = EVENT_APPEARANCE[event.kind];
  const backgroundColor = usePalette().tones[tone].fill;
  const detail = hasTerms
    ? `${formatBookingTime(translator, event)}\n${formatBookingTerms(translator, event)}`
    : reason;
  return (
    <Column accessible gap="none" style={[styles.message, { backgroundColor }]}>
      <Text variant="label" color={tone} align="center">
        {translator.t(`bookingChat.events.${event.kind}`)}
      </Text>
      {detail ? (
        <Text variant="caption" color={tone} align="center">
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: {
    maxWidth: '92%',
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
  },
});
