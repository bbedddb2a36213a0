import { useState, type ReactNode } from 'react';
import { SwitchField } from '@/components/inputs';
import { Button, Card, Icon, Row, Sheet, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useDeleteAccount } from '../hooks/useDeleteAccount';

const CONSEQUENCES = [
  { name: 'profile', icon: 'user-x' },
  { name: 'places', icon: 'calendar' },
  { name: 'ownership', icon: 'users' },
  { name: 'charges', icon: 'file-text' },
] as const;

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { deleteAccount, isPending } = useDeleteAccount();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  return (
    <Sheet title={t('account.deleteTitle')} onClose={onClose}>
      <Card gap="md">
        {CONSEQUENCES.map(({ name, icon }) => (
          <Row key={name} align="flex-start">
            <Icon name={icon} color="quiet" />
            <Text grow>{t(`account.consequences.${name}`)}</Text>
          </Row>
        ))}
      </Card>
      <SwitchField
        label={t('account.acknowledgeDeletion')}
        value={isAcknowledged}
        onChange={setIsAcknowledged}
      />
      <Button
        variant="danger"
        label={t('account.confirmDeletion')}
        disabled={!isAcknowledged}
        isBusy={isPending}
        onPress={deleteAccount}
      />
    </Sheet>
  );
}
