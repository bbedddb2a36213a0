import {
  hasEnded,
  isActiveRequest,
  isBooked,
  toBookingEvent,
  type CourtRequest,
} from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Row } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';

function SuggestionButtons({ request }: { request: CourtRequest }): ReactNode {
  const { t } = useTranslation();
  const accept = useApiCommand('acceptSuggestion');
  const refuse = useApiCommand('refuseSuggestion');
  const params = { id: request.id };
  const body = { expectedStart: request.suggestedStart ?? undefined };
  return (
    <>
      <Button
        grow
        isCompact
        label={t('bookings.accept')}
        isBusy={accept.isPending}
        onPress={() => accept.sendWithToast({ params, body })}
      />
      <Button
        grow
        isCompact
        variant="outlined"
        label={t('bookings.refuse')}
        isBusy={refuse.isPending}
        onPress={() => refuse.sendWithToast({ params })}
      />
    </>
  );
}

function WithdrawButton({ request }: { request: CourtRequest }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const withdraw = useApiCommand('withdrawRequest');
  const label = t(isBooked(request) ? 'bookings.release' : 'bookings.withdraw');

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('bookings.withdrawTitle'),
      message: t('bookings.withdrawMessage'),
      confirmLabel: label,
      isDestructive: true,
    });
    if (isConfirmed) await withdraw.sendWithToast({ params: { id: request.id } });
  }

  return (
    <Button
      grow
      isCompact
      variant="plain"
      label={label}
      isBusy={withdraw.isPending}
      onPress={confirmWithdrawal}
    />
  );
}

export function OrganiserActions({ request }: { request: CourtRequest }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow();
  if (request.role !== 'organiser' || hasEnded(toBookingEvent(request), now)) return null;

  if (request.lastEvent === 'declined' || request.lastEvent === 'withdrawn') {
    return (
      <Button
        isCompact
        label={t('bookings.findCourts')}
        onPress={() => router.replace(`/sessions/${request.sessionId}/booking`)}
      />
    );
  }
  return (
    isActiveRequest(request) && (
      <Row wrap>
        {request.state === 'suggested' && <SuggestionButtons request={request} />}
        <WithdrawButton request={request} />
      </Row>
    )
  );
}
