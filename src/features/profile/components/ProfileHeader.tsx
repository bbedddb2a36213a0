import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar, Column, IconButton, Row, Text } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useTranslation } from '@/i18n';

export function ProfileHeader(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const account = useAccount();
  return (
    <Row gap="md">
      <Avatar person={account} size={72} />
      <Column grow gap="none">
        <Text variant="heading">{account.displayName}</Text>
        <Text color="quiet">{t('profileForm.levelTitle', { level: account.level })}</Text>
      </Column>
      <IconButton
        icon="edit-2"
        label={t('profile.edit')}
        onPress={() => router.push('/profile/edit')}
      />
    </Row>
  );
}
