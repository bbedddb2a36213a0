import {
  getCheckInOpening,
  isBefore,
  isInCheckInWindow,
  toGstTime,
  toInterval,
  type DeskBooking,
} from '@arba/domain';
import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { Column, SEARCH_LIST_PROPS, Text } from '@/components/ui';
import { formatCourts } from '@/features/clubs/clubText';
import { useNow } from '@/hooks/useNow';
import { formatTimeRange, joinDetails, useTranslation } from '@/i18n';
import { SPACING } from '@/theme';
import { DeskPlayerRow } from './DeskPlayerRow';

function BookingHeading({ booking }: { booking: DeskBooking }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const now = useNow();
  const opensAt = getCheckInOpening(booking);
  const isCancelled = booking.status === 'cancelled';
  const hasPlayers = booking.players.length > 0;
  return (
    <Column gap="none" style={styles.heading}>
      <Text variant="heading" role="heading" aria-level={2}>
        {booking.partyName}
      </Text>
      <Text variant="caption" color="quiet">
        {joinDetails(
          !isCancelled && formatCourts(translator, booking.courtNumbers),
          formatTimeRange(translator, toInterval(booking)),
          !hasPlayers && t('desk.noPlayers'),
          !isCancelled &&
            isBefore(now, opensAt) &&
            t('desk.checkInOpens', { time: toGstTime(opensAt) }),
          hasPlayers && t(`desk.statuses.${booking.status}`),
        )}
      </Text>
    </Column>
  );
}

interface DeskListProps {
  bookings: DeskBooking[];
  header?: ReactElement;
  emptyState: ReactElement;
}

export function DeskList({ bookings, header, emptyState }: DeskListProps): ReactNode {
  const now = useNow();
  return (
    <SectionList
      {...SEARCH_LIST_PROPS}
      sections={bookings.map((booking) => ({ key: booking.id, data: booking.players, booking }))}
      keyExtractor={(player) => player.id}
      renderSectionHeader={({ section }) => <BookingHeading booking={section.booking} />}
      renderItem={({ item, section: { booking } }) => (
        <DeskPlayerRow
          requestId={booking.id}
          player={item}
          isCheckInOpen={booking.status === 'provisional' && isInCheckInWindow(booking, now)}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      initialNumToRender={16}
      windowSize={7}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingBottom: SPACING.lg },
  heading: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
