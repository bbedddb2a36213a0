import { hasEnded, isActiveRequest, isBooked, type CourtRequest } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { Button, Row } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { ReasonSheet } from './ReasonSheet';
import { SlotSheet } from './SlotSheet';

export function StaffActions({ request }: { request: CourtRequest }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const confirmRequest = useApiCommand('confirmRequest');
  const [sheet, setSheet] = useState<'slot' | 'declineRequest' | 'cancelBooking' | null>(null);
  if (request.role !== 'staff' || !isActiveRequest(request) || hasEnded(request, now)) return null;

  const { id, start, fit, partyName } = request;
  const hasCourts = isBooked(request);
  const isFitting = fit?.availability === 'free';
  const closeSheet = (): void => setSheet(null);

  function confirmShownSlot(): void {
    void confirmRequest.sendWithToast(
      { params: { id }, body: { expectedStart: start, courtNumbers: fit?.courtNumbers } },
      t('requestInbox.confirmed', { name: partyName }),
    );
  }

  return (
    <Row wrap gap="xs">
      {isFitting && (
        <Button
          grow
          isCompact
          label={t('requestInbox.confirm')}
          isBusy={confirmRequest.isPending}
          onPress={confirmShownSlot}
        />
      )}
      <Button
        grow
        isCompact
        variant={fit && !isFitting ? 'solid' : 'outlined'}
        label={t(hasCourts ? 'requestInbox.move' : 'requestInbox.suggest')}
        onPress={() => setSheet('slot')}
      />
      <Button
        grow
        isCompact
        variant="danger"
        label={t(hasCourts ? 'requestInbox.cancel' : 'requestInbox.decline')}
        onPress={() => setSheet(hasCourts ? 'cancelBooking' : 'declineRequest')}
      />
      {sheet === 'slot' ? (
        <SlotSheet request={request} onClose={closeSheet} />
      ) : (
        sheet && <ReasonSheet request={request} action={sheet} onClose={closeSheet} />
      )}
    </Row>
  );
}
