import { isCancelledBooking, type CourtRequest } from '@arba/domain';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner, Card, Column, KeyboardAvoidingView, QueryView } from '@/components/ui';
import type { ApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { COLUMN_WIDTH, SPACING } from '@/theme';
import { BookingChat } from './BookingChat';
import { OrganiserActions } from './OrganiserActions';
import { RequestSummary } from './RequestSummary';
import { StaffActions } from './StaffActions';

function RequestOverview({ request }: { request: CourtRequest }): ReactNode {
  const { t } = useTranslation();
  if (isCancelledBooking(request)) {
    return (
      <Banner
        tone="danger"
        icon="x-circle"
        title={t('bookings.cancelledTitle')}
        message={t('bookings.cancelledMessage', { startAt: request.start })}
      />
    );
  }
  return (
    <Card>
      <RequestSummary request={request} />
      <StaffActions request={request} />
      <OrganiserActions request={request} />
    </Card>
  );
}

/** A request's state and actions above its chat. The composer stays above the keyboard. */
export function RequestThread({ query }: { query: ApiQuery<CourtRequest> }): ReactNode {
  const { t } = useTranslation();
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.thread}>
      <QueryView query={query}>
        {(request) => (
          <Column grow>
            <ScrollView keyboardShouldPersistTaps="handled" style={styles.overview}>
              <RequestOverview request={request} />
            </ScrollView>
            {request.role === 'viewer' ? (
              <Banner tone="neutral" icon="lock" message={t('bookingChat.playersOnly')} />
            ) : (
              <BookingChat request={request} />
            )}
          </Column>
        )}
      </QueryView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  thread: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
  },
  overview: { flexGrow: 0, flexShrink: 0, maxHeight: '55%' },
});
