import { estimateProvisionalShareFils } from '@arba/domain';
import type { ReactNode } from 'react';
import { Card, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { formatPayee } from '../ledgerText';
import { AmountLine } from './AmountLine';
import type { SessionChargesProps } from './OwnChargesCard';

/** What a session will roughly cost each player, until it is finished. */
export function ProvisionalSplit({ session, charges }: SessionChargesProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const shareFils = estimateProvisionalShareFils(session);
  const payee = charges.people.find(({ id }) => id === charges.payeeId);
  return (
    <Card>
      <Text variant="title">{t('sessions.share', { shareFils })}</Text>
      <Text color="quiet">
        {t('split.provisional', { payee: formatPayee(translator, payee, session.club.name) })}
      </Text>
      <AmountLine label={t('split.courtCost')} amountFils={session.courtCostFils} />
    </Card>
  );
}
