import { formatFils, toGstTime, type DeskBooking, type DeskDay } from '@arba/domain';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Card, ListItem, Row, Text, type TextColor } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';

interface AmountRowProps {
  label: string;
  amountFils: number;
  color?: TextColor;
}

function AmountRow({ label, amountFils, color }: AmountRowProps): ReactNode {
  return (
    <Row accessible>
      <Text grow color="quiet">
        {label}
      </Text>
      <Text variant="strong" color={color}>
        {formatFils(amountFils)}
      </Text>
    </Row>
  );
}

export function DeskTotals({ day: { collectedFils, dueFils } }: { day: DeskDay }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap="xs">
      <AmountRow label={t('desk.collected')} amountFils={collectedFils} color="success" />
      <AmountRow label={t('desk.toCollect')} amountFils={dueFils} />
      <AmountRow label={t('desk.total')} amountFils={collectedFils + dueFils} />
    </Card>
  );
}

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
