import { isActiveRequest, type Club, type Session } from '@arba/domain';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner, Button, Card, ListItem, QueryView, Screen } from '@/components/ui';
import { formatOpeningHours } from '@/features/clubs/clubText';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { formatBookingTime } from '../bookingText';
import { ChangeClubButton } from './ChangeClubButton';

function RequestPreview({ session, club }: { session: Session; club: Club }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { rateFils } = club;
  return (
    <Card gap="xs">
      <ListItem
        icon="calendar"
        title={formatBookingTime(translator, session)}
        subtitle={t('clubs.courtCount', { count: session.courts })}
      />
      <ListItem icon="map-pin" title={club.name} subtitle={club.contactEmail ?? undefined} />
      <ListItem
        icon="clock"
        title={t('clubs.openingHours')}
        subtitle={formatOpeningHours(translator, club)}
      />
      {rateFils !== null && (
        <ListItem
          icon="tag"
          title={t('rates.standard')}
          subtitle={t('rates.perHour', { rateFils })}
        />
      )}
    </Card>
  );
}

/** Asks a connected club for courts. Once there is an active request, leads to its chat instead. */
export function NewRequestView({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const params = { id: session.id };
  const club = useApiQuery('getClub', { params: { id: session.clubId } });
  const latest = useApiQuery('getSessionRequest', { params });
  const requestCourts = useApiCommand('requestCourts');
  const request = latest.data?.request;
  if (request && isActiveRequest(request) && !latest.isFetching) {
    return <Redirect href={`/requests/${request.id}`} />;
  }
  return (
    <Screen
      title={t('bookings.book')}
      parentHref={`/sessions/${session.id}`}
      footer={
        <Button
          icon="send"
          label={t('bookings.request')}
          isBusy={requestCourts.isPending}
          onPress={() => requestCourts.sendWithToast({ params })}
        />
      }
    >
      <QueryView query={club}>
        {(data) => <RequestPreview session={session} club={data} />}
      </QueryView>
      {request?.state === 'declined' ? (
        <Banner tone="warning" message={t('bookings.declinedHint')} />
      ) : (
        <Banner tone="info" message={t('bookings.requestHint')} />
      )}
      <ChangeClubButton session={session} />
    </Screen>
  );
}
