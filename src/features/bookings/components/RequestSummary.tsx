import type { CourtRequest } from '@arba/domain';
import type { ReactNode } from 'react';
import { Column, Row, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { formatBookingTerms, formatBookingTime } from '../bookingText';
import { RequestStatusPill } from './RequestPills';
import { SlotFit } from './SlotFit';

/** When, on which courts and at what price; for a suggestion, also what was asked for. */
export function RequestSummary({ request }: { request: CourtRequest }): ReactNode {
  const translator = useTranslation();
  const { start, suggestedStart, holdExpiresAt, durationMin, fit } = request;
  return (
    <Column gap="xs">
      <Text variant="strong">
        {formatBookingTime(translator, { start: suggestedStart ?? start, durationMin })}
      </Text>
      <Row wrap justify="space-between">
        <Text color="quiet">{formatBookingTerms(translator, request)}</Text>
        <RequestStatusPill request={request} />
      </Row>
      {holdExpiresAt && (
        <Text variant="caption" color="info">
          {translator.t('bookings.hold', { startAt: start, holdExpiresAt })}
        </Text>
      )}
      {fit && <SlotFit slot={fit} />}
    </Column>
  );
}
