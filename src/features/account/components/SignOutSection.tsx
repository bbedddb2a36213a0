import type { ReactNode } from 'react';
import { Card, ListItem, Section } from '@/components/ui';
import { useSignOut } from '@/features/auth/hooks/useSignOut';
import { useConfirm } from '@/hooks/useConfirm';
import { useTranslation } from '@/i18n';

export function SignOutSection(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const signOut = useSignOut();

  async function signOutEverywhere(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('account.signOutEverywhereTitle'),
      message: t('account.signOutEverywhereMessage'),
      confirmLabel: t('account.signOutEverywhere'),
    });
    if (isConfirmed) await signOut('everywhere');
  }

  return (
    <Section title={t('account.devicesTitle')}>
      <Card>
        <ListItem
          icon="log-out"
          title={t('account.signOut')}
          subtitle={t('account.signOutHint')}
          onPress={() => signOut('here')}
        />
        <ListItem
          icon="smartphone"
          title={t('account.signOutEverywhere')}
          subtitle={t('account.signOutEverywhereHint')}
          onPress={signOutEverywhere}
        />
      </Card>
    </Section>
  );
}
