import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, ListItem, Screen, type IconName } from '@/components/ui';
import { useTranslation, type TranslationKey } from '@/i18n';
import { ClubDetailsCard } from '../components/ClubDetailsCard';
import { StaffSection } from '../components/StaffSection';
import { WorkplaceSection } from '../components/WorkplaceSection';
import { useWorkspaceLayout } from '../hooks/useWorkspaceLayout';

interface Link {
  icon: IconName;
  titleKey: TranslationKey;
  href: Href;
}

const RAIL_LINKS: Link[] = [
  { icon: 'slash', titleKey: 'blocks.title', href: '/club/blocks' },
  { icon: 'tag', titleKey: 'rates.title', href: '/club/rates' },
];

const ACCOUNT_LINKS: Link[] = [
  { icon: 'droplet', titleKey: 'clubs.appearance', href: '/settings/appearance' },
  { icon: 'mail', titleKey: 'clubs.emails', href: '/settings/notices' },
  { icon: 'shield', titleKey: 'clubs.account', href: '/settings/account' },
];

function LinkCard({ links }: { links: Link[] }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Card gap="none">
      {links.map(({ icon, titleKey, href }) => (
        <ListItem
          key={titleKey}
          icon={icon}
          title={t(titleKey)}
          onPress={() => router.navigate(href)}
        />
      ))}
    </Card>
  );
}

export function ClubSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasRail } = useWorkspaceLayout();
  return (
    <Screen title={t('clubs.title')}>
      <ClubDetailsCard />
      {!hasRail && <LinkCard links={RAIL_LINKS} />}
      <StaffSection />
      <WorkplaceSection />
      <LinkCard links={ACCOUNT_LINKS} />
    </Screen>
  );
}
