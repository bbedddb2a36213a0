import type { CourtSlot } from '@arba/domain';
import type { ReactNode } from 'react';
import { Icon, Row, Text } from '@/components/ui';
import { useTranslation, type Translator } from '@/i18n';
import { formatBookingTerms } from '../bookingText';

function describeSlot(translator: Translator, slot: CourtSlot): string {
  const { t } = translator;
  switch (slot.availability) {
    case 'free':
      return t('requestInbox.fits', {
        terms: formatBookingTerms(translator, { ...slot, courts: slot.courtNumbers.length }),
      });
    case 'full':
      return t('requestInbox.full', { count: slot.freeCourts.length });
    case 'closed':
      return t('requestInbox.closed');
  }
}

export function SlotFit({ slot }: { slot: CourtSlot }): ReactNode {
  const translator = useTranslation();
  const isFree = slot.availability === 'free';
  const color = isFree ? 'success' : 'danger';
  return (
    <Row>
      <Icon name={isFree ? 'check-circle' : 'alert-circle'} color={color} size={16} />
      <Text grow variant="label" color={color}>
        {describeSlot(translator, slot)}
      </Text>
    </Row>
  );
}
