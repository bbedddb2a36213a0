import { getFeeAtStakeFils, getStandbyQueue, type OfferAudience, type Session } from '@arba/domain';
import type { ReactNode } from 'react';
import { Banner, Button, Column, Sheet, Text } from '@/components/ui';
import { useTranslation, type Translator } from '@/i18n';

/** What an offer costs, depending on whether someone takes it. */
export function formatOfferTerms({ t }: Translator, session: Session): string {
  const params = { feeFils: getFeeAtStakeFils(session) };
  if (params.feeFils === 0) return t('sessions.offer.noFee');
  return session.rules.offerWaivesFee
    ? t('sessions.offer.feeIfUntaken', params)
    : t('sessions.offer.feeAlways', params);
}

interface OfferSheetProps {
  session: Session;
  onOffer: (audience: OfferAudience) => void;
  onClose: () => void;
}

export function OfferSheet({ session, onOffer, onClose }: OfferSheetProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const standbyCount = getStandbyQueue(session).length;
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
