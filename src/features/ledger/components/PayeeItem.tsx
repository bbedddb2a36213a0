import type { Person } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { RadioField } from '@/components/inputs';
import { ListItem, Sheet, Text } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useApiCommand } from '@/hooks/useApiCommand';
import { formatPersonName, useTranslation } from '@/i18n';
import { formatPayee } from '../ledgerText';
import { OtherPayeeItem } from './OtherPayeeItem';
import type { SessionChargesProps } from './OwnChargesCard';

/** For admins: shows and changes who is owed for the court. */
export function PayeeItem({ session, charges }: SessionChargesProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const account = useAccount();
  const [isChoosing, setIsChoosing] = useState(false);
  const setPayee = useApiCommand('setSessionPayee');
  const { payeeId, people } = charges;
  const payee = people.find(({ id }) => id === payeeId);
  const candidates: Person[] = [
    account,
    ...people.filter(({ id, kind }) => id !== account.id && kind !== 'guest'),
  ];

  async function choosePayee(id: string | null): Promise<void> {
    const input = { params: { id: session.id }, body: { payeeId: id } };
    if ((await setPayee.sendWithToast(input)).ok) setIsChoosing(false);
  }

  return (
    <>
      <ListItem
        icon="credit-card"
        title={t('split.payee.title')}
        subtitle={formatPayee(translator, payee, session.club.name)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={t('split.payee.title')} onClose={() => setIsChoosing(false)}>
          <Text color="quiet">{t('split.payee.message')}</Text>
          <RadioField
            label={t('split.payee.label')}
            value={payeeId}
            onChange={choosePayee}
            options={[
              { value: null, label: formatPayee(translator, null, session.club.name) },
              ...candidates.map((person) => ({
                value: person.id,
                label: formatPersonName(translator, person),
              })),
            ]}
          />
          <OtherPayeeItem sessionId={session.id} onSelect={choosePayee} />
        </Sheet>
      )}
    </>
  );
}
