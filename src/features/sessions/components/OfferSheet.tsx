import { countReachableStandby, type OfferAudience, type Session } from '@arba/domain';
import type { ReactNode } from 'react';
import { Banner, Button, Column, Sheet, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { formatOfferTerms } from '../sessionText';

interface OfferSheetProps {
  session: Session;
  onOffer: (audience: OfferAudience) => void;
  onClose: () => void;
}

export function OfferSheet({ session, onOffer, onClose }: OfferSheetProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const standbyCount = countReachableStandby(session);
  return (
    <Sheet title={t('sessions.offer.title')} onClose={onClose}>
      <Banner
        tone="warning"
        title={t('sessions.cutoffPassed')}
        message={formatOfferTerms(translator, session)}
      />
      <Text color="quiet">
        {standbyCount > 0
          ? t('sessions.offer.withStandby', { count: standbyCount })
          : t('sessions.offer.withoutStandby')}
      </Text>
      <Column>
        {standbyCount > 0 && (
          <Button label={t('sessions.offer.toStandby')} onPress={() => onOffer('standby')} />
        )}
        <Button
          variant={standbyCount > 0 ? 'outlined' : 'solid'}
          label={t(session.groupId ? 'sessions.offer.toGroup' : 'sessions.offer.toInvitees')}
          onPress={() => onOffer('group')}
        />
      </Column>
    </Sheet>
  );
}
