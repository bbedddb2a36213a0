import { toGstTime, type DeskBooking, type DeskDay } from '@arba/domain';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ListItem, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';
import { DeskTotals } from './DeskTotals';

interface DeskOverviewProps {
  day: DeskDay;
  onSelect: (booking: DeskBooking) => void;
}

/** The day's totals, and how far each booking is with arrivals and payments. */
export function DeskOverview({ day, onSelect }: DeskOverviewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FlatList
      data={day.bookings}
      keyExtractor={(booking) => booking.id}
      ListHeaderComponent={<DeskTotals day={day} />}
      renderItem={({ item: booking }) => (
        <ListItem
          leading={
            <Text variant="strong" color="accent">
              {toGstTime(booking.start)}
            </Text>
          }
          title={booking.partyName}
          subtitle={t('desk.progress', {
            arrived: booking.players.filter((player) => player.checkInAt).length,
            paid: booking.players.filter((player) => player.receiptFils).length,
            total: booking.players.length,
          })}
          onPress={() => onSelect(booking)}
        />
      )}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm, padding: SPACING.md } });
