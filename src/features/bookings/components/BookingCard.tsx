import { hasEnded, isActive, type CourtRequest, type Session } from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, Icon, ListItem, Row, Text } from '@/components/ui';
import { formatCourts } from '@/features/clubs/clubText';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { formatBookingTerms } from '../bookingText';
import { RequestStatusPill, UnreadPill } from './RequestPills';

function RequestLink({ request }: { request: CourtRequest }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const router = useRouter();
  const { suggestedStart } = request;
  return (
    <Card onPress={() => router.push(`/requests/${request.id}`)}>
      <Row>
        <Text grow variant="strong">
          {t(request.role === 'viewer' ? 'bookings.title' : 'bookings.cardTitle')}
        </Text>
        <UnreadPill count={request.unreadCount} />
        <Icon name="chevron-right" color="quiet" />
      </Row>
      <Row wrap>
        <RequestStatusPill request={request} />
        <Text variant="caption" color="quiet">
          {suggestedStart
            ? t('bookings.suggestedStart', { startAt: suggestedStart })
            : formatBookingTerms(translator, request)}
        </Text>
      </Row>
    </Card>
  );
}

/** Says whether a session has courts, and leads to its chat or to booking them. */
export function BookingCard({ session }: { session: Session }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const router = useRouter();
  const now = useNow();
  const { id, club, courtNumbers } = session;
  const isConnected = club.bookingMode === 'app';
  const { data } = useApiQuery('getSessionRequest', { params: { id } }, { enabled: isConnected });
  if (isConnected && data?.request) return <RequestLink request={data.request} />;

  const canBook = session.role === 'admin' && isActive(session) && !hasEnded(session, now);
  if (!canBook || (isConnected && !data)) return null;
  return (
    <Card>
      <ListItem
        icon={courtNumbers ? 'check-circle' : 'calendar'}
        title={t(courtNumbers ? 'bookings.statuses.confirmed' : 'bookings.book')}
        subtitle={
          courtNumbers
            ? formatCourts(translator, courtNumbers)
            : t(`bookings.bookHints.${club.bookingMode}`)
        }
        onPress={() => router.push(`/sessions/${id}/booking`)}
      />
    </Card>
  );
}
