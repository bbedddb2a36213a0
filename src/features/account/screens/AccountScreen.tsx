import { ACCOUNT_EXPORT_FILE_NAME } from '@arba/domain';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Card, ListItem, Screen, Section } from '@/components/ui';
import { BlockedPeopleSheet } from '@/features/moderation/components/BlockedPeopleSheet';
import { useAccount } from '@/hooks/useAccount';
import { useFileExport } from '@/hooks/useFileExport';
import { useTranslation } from '@/i18n';
import { DeleteAccountSheet } from '../components/DeleteAccountSheet';
import { SignOutSection } from '../components/SignOutSection';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { email } = useAccount();
  const { exportFile, isPending: isExporting } = useFileExport('exportMyData');
  const [openSheet, setOpenSheet] = useState<'blockedPeople' | 'deletion' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Screen title={t('account.title')} subtitle={email ?? undefined} parentHref="/profile">
      <Section title={t('account.dataTitle')}>
        <Card>
          <ListItem
            icon="shield"
            title={t('privacy.title')}
            subtitle={t('account.privacyHint')}
            onPress={() => router.push('/privacy')}
          />
          <ListItem
            icon="slash"
            title={t('moderation.blockedPeople')}
            onPress={() => setOpenSheet('blockedPeople')}
          />
          <ListItem
            icon="download"
            title={t('account.export')}
            subtitle={t(isExporting ? 'account.exporting' : 'account.exportHint')}
            onPress={() => exportFile(ACCOUNT_EXPORT_FILE_NAME, {})}
          />
        </Card>
      </Section>
      <SignOutSection />
      <Card>
        <ListItem
          isDestructive
          icon="trash-2"
          title={t('account.delete')}
          onPress={() => setOpenSheet('deletion')}
        />
      </Card>
      {openSheet === 'blockedPeople' && <BlockedPeopleSheet onClose={closeSheet} />}
      {openSheet === 'deletion' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}
